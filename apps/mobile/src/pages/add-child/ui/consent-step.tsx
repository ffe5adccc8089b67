import { consentInput } from '@tidyjar/api/inputs/family'
import type { ReactNode } from 'react'
import { useGiveConsent } from '@/entities/family'
import { PrivacyNotice } from '@/entities/server'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { MailedCodeCard } from './mailed-code-card'

export function ConsentStep(): ReactNode {
  const { form, submit } = useZodForm({
    schema: consentInput,
    defaultValues: { code: '' },
    onSubmit: useGiveConsent().mutateAsync,
  })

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
      <MailedCodeCard />
      <PrivacyNotice />
    </Screen>
  )
}
