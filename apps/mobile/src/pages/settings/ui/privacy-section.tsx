import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'

export function PrivacySection(): ReactNode {
  return (
    <Section title={t('settings.privacy')}>
      <Card>
        <Row
          title={t('settings.yourData')}
          caption={t('settings.yourDataCaption')}
          leading={<IconTile name="shield-checkmark" tone="success" />}
          onPress={() => router.push('/your-data')}
        />
        <Row
          title={t('auth.welcome.privacy')}
          caption={t('auth.welcome.promise')}
          leading={<IconTile name="document-text" tone="success" />}
          onPress={() => router.push('/privacy')}
        />
      </Card>
    </Section>
  )
}
