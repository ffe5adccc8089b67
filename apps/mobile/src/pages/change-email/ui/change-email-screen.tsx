import { emailChangeInput } from '@tidyjar/api/inputs/auth'
import { useState, type ReactNode } from 'react'
import { useParentAccount, useChangeEmail } from '@/entities/account'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { goBack } from '@/shared/lib/go-back'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { showToast } from '@/shared/ui/toast'
import { ConfirmStep } from './confirm-step'

function finish({ email }: { email: string }): void {
  showToast({ message: t('account.email.changed', { email }) })
  goBack()
}

export function ChangeEmailScreen(): ReactNode {
  const account = useParentAccount().data
  const change = useChangeEmail()
  const [needsCode, setNeedsCode] = useState(false)
  const { form, submit } = useZodForm({
    schema: emailChangeInput,
    defaultValues: { email: '', password: '' },
    async onSubmit(request) {
      const changed = await change.mutateAsync(request)
      if (changed.email === request.email) finish(changed)
      else setNeedsCode(true)
    },
  })
  if (needsCode && change.variables)
    return (
      <ConfirmStep request={change.variables} onDone={finish} onEdit={() => setNeedsCode(false)} />
    )

  const { control, setFocus } = form
  return (
    <Screen
      exit="back"
      title={t('account.email.title')}
      footer={<SubmitButton control={control} label={t('account.email.submit')} onPress={submit} />}
    >
      {account && <Text tone="soft">{t('account.email.present', { email: account.email })}</Text>}
      <TextField
        autoFocus
        control={control}
        name="email"
        label={t('account.email.new')}
        {...KEYBOARDS.email}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        {...KEYBOARDS.password}
        onSubmitEditing={submit}
      />
    </Screen>
  )
}
