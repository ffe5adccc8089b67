import type { ReactNode } from 'react'
import { useAccountLanguageSync } from '@/entities/account'
import { LanguagePicker } from '@/features/choose-language'
import { t } from '@/shared/i18n'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'

export function LanguageSection(): ReactNode {
  useAccountLanguageSync()
  return (
    <Section title={t('settings.language.title')}>
      <LanguagePicker />
      <Text variant="caption">{t('settings.language.hint')}</Text>
    </Section>
  )
}
