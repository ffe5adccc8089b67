import { useMember, useSignOut } from '@/entities/session'
import { unsentCount } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { confirm } from '@/shared/ui/dialog'
import { showError } from '@/shared/ui/toast'

/** Asks first, and says so if signing out would delete work that hasn't been sent. */
export function useConfirmSignOut(): () => void {
  const role = useMember()?.role ?? 'parent'
  const signOut = useSignOut()
  return async () => {
    const count = unsentCount()
    const question =
      count > 0
        ? {
            title: t('uploads.signOut.title', { count }),
            message: t('uploads.signOut.message', { count }),
            label: t('uploads.signOut.confirm'),
            cancelLabel: t('uploads.signOut.cancel'),
          }
        : {
            title: t('auth.signOut.title'),
            message: t(`auth.signOut.${role}`),
            label: t('auth.signOut.action'),
          }
    if (await confirm({ ...question, variant: 'danger' }))
      signOut.mutate(undefined, { onError: showError })
  }
}
