import { consentInput } from '@tidyjar/api/inputs/family'
import type { ReactNode } from 'react'
import { useGiveConsent, useResendConsentCode } from '@/entities/family'
import { PrivacyNotice } from '@/entities/server'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { Button } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { showError, showToast } from '@/shared/ui/toast'

export function ConsentStep(): ReactNode {
  const resend = useResendConsentCode()
  const { form, submit } = useZodForm({
    schema: consentInput,
    defaultValues: { code: '' },
    onSubmit: useGiveConsent().mutateAsync,
  })

  function handleResend(): void {
    resend.mutateAsync().then(() => showToast({ message: t('privacy.consent.resent') }), showError)
  }

  const footer = (
    <>
      <TextField
        large
        control={form.control}
        name="code"
        label={t('privacy.consent.code')}
        {...KEYBOARDS.digits}
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('privacy.consent.submit')} onPress={submit} />
    </>
  )
  return (
    <Screen exit="close" title={t('privacy.consent.title')} footer={footer}>
      <Text tone="soft">{t('privacy.consent.intro')}</Text>
      <PrivacyNotice />
      <Button
        variant="plain"
        label={t('privacy.consent.resend')}
        loading={resend.isPending}
        onPress={handleResend}
      />
    </Screen>
  )
}
