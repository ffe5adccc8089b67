import { resetInput } from '@tidyjar/api/inputs/auth'
import type { ReactNode } from 'react'
import { useRequestReset, useResetPassword } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { MailedNote } from '@/shared/ui/mailed-note'
import { Screen } from '@/shared/ui/screen'
import { showToast } from '@/shared/ui/toast'

export function ResetStep({ email, onEdit }: { email: string; onEdit: () => void }): ReactNode {
  const request = useRequestReset()
  const reset = useResetPassword()
  const { form, submit } = useZodForm({
    schema: resetInput,
    defaultValues: { email, code: '', newPassword: '' },
    async onSubmit(typed) {
      await reset.mutateAsync(typed)
      showToast({ message: t('account.password.changed') })
    },
  })
  const { control, setFocus } = form
  return (
    <Screen
      exit="close"
      title={t('account.code.title')}
      footer={<SubmitButton control={control} label={t('account.reset.submit')} onPress={submit} />}
    >
      <MailedNote
        message={t('account.reset.sent', { email })}
        onResend={() => request.mutateAsync({ email })}
        onEdit={onEdit}
      />
      <TextField
        large
        autoFocus
        control={control}
        name="code"
        label={t('account.reset.code')}
        {...KEYBOARDS.code}
        autoComplete="one-time-code"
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
    </Screen>
  )
}
