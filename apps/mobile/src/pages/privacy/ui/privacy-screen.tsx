import type { ReactNode } from 'react'
import { PrivacyNotice } from '@/entities/server'
import { t } from '@/shared/i18n'
import { Screen } from '@/shared/ui/screen'

export function PrivacyScreen(): ReactNode {
  return (
    <Screen exit="back" title={t('privacy.title')}>
      <PrivacyNotice />
    </Screen>
  )
}
