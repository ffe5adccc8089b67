import { emailCodeInput, type EmailChangeInput } from '@tidyjar/api/inputs/auth'
import type { ReactNode } from 'react'
import { useChangeEmail, useConfirmEmail } from '@/entities/account'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { MailedNote } from '@/shared/ui/mailed-note'
import { Screen } from '@/shared/ui/screen'

interface Props {
  request: EmailChangeInput
  onDone: (account: { email: string }) => void
  onEdit: () => void
}

export function ConfirmStep({ request, onDone, onEdit }: Props): ReactNode {
  const resend = useChangeEmail()
  const confirm = useConfirmEmail()
  const { form, submit } = useZodForm({
    schema: emailCodeInput,
    defaultValues: { code: '' },
    onSubmit: (typed) => confirm.mutateAsync(typed).then(onDone),
  })
  return (
    <Screen
      exit="close"
      title={t('account.code.title')}
      footer={
        <SubmitButton control={form.control} label={t('account.email.confirm')} onPress={submit} />
      }
    >
      <MailedNote
        message={t('account.email.sent', { email: request.email })}
        onResend={() => resend.mutateAsync(request)}
        onEdit={onEdit}
      />
      <TextField
        large
        autoFocus
        control={form.control}
        name="code"
        label={t('account.email.code')}
        {...KEYBOARDS.digits}
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
    </Screen>
  )
}
