import { resetRequestInput } from '@tidyjar/api/inputs/auth'
import { useState, type ReactNode } from 'react'
import { typedEmail, useRequestReset } from '@/entities/session'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { ResetStep } from './reset-step'

export function ForgotPasswordScreen(): ReactNode {
  const request = useRequestReset()
  const [sentTo, setSentTo] = useState<string>()
  const { form, submit } = useZodForm({
    schema: resetRequestInput,
    defaultValues: { email: typedEmail.get() },
    onSubmit: ({ email }) => request.mutateAsync({ email }).then(() => setSentTo(email)),
  })
  if (sentTo) return <ResetStep email={sentTo} onEdit={() => setSentTo(undefined)} />

  const footer = (
    <>
      <SubmitButton control={form.control} label={t('account.reset.request')} onPress={submit} />
      <Button
        variant="plain"
        label={t('account.reset.haveCode')}
        onPress={form.handleSubmit(({ email }) => setSentTo(email))}
      />
    </>
  )
  return (
    <Screen exit="back" title={t('account.reset.title')} footer={footer}>
      <Text tone="soft">{t('account.reset.intro')}</Text>
      <TextField
        autoFocus
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...KEYBOARDS.email}
        onSubmitEditing={submit}
      />
    </Screen>
  )
}
