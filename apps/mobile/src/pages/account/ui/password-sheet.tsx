import { passwordChangeInput } from '@tidyjar/api/inputs/auth'
import type { ReactNode } from 'react'
import { useChangePassword } from '@/entities/account'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const change = useChangePassword()
  const { form, submit } = useZodForm({
    schema: passwordChangeInput,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(passwords) {
      await change.mutateAsync(passwords)
      showToast({ message: t('account.password.changed') })
      onClose()
    },
  })
  const { control, setFocus } = form
  return (
    <Sheet
      title={t('account.password.title')}
      caption={t('account.password.effect')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="password"
        label={t('account.password.current')}
        {...KEYBOARDS.password}
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <TextField
        control={control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('auth.signUp.passwordHint')}
        {...KEYBOARDS.newPassword}
        onSubmitEditing={submit}
      />
      <SubmitButton control={control} label={t('common.save')} onPress={submit} />
    </Sheet>
  )
}
