import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { ExportButton } from '@/entities/family-data'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'
import { DeletionCard } from './deletion-card'
import { RetentionCard } from './retention-card'

export function YourDataScreen(): ReactNode {
  const { consentedAt } = useFamily()
  const format = useFormat()
  const isOnline = useOnline()
  return (
    <Screen exit="back" title={t('privacy.data.title')}>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      <Card>
        <Row
          leading={<IconTile name="shield-checkmark" tone="success" />}
          title={t('privacy.title')}
          caption={
            consentedAt
              ? t('privacy.data.consented', { when: format.relativeDay(format.dayOf(consentedAt)) })
              : t('privacy.data.noticeHint')
          }
          onPress={() => router.push('/privacy')}
        />
      </Card>
      <Section title={t('privacy.retention.title')}>
        <RetentionCard />
      </Section>
      <Section title={t('dataExport.section')}>
        <Card>
          <Row
            leading={<IconTile name="archive" />}
            title={t('dataExport.title')}
            caption={t('dataExport.hint')}
          />
          <ExportButton label={t('dataExport.action')} />
        </Card>
      </Section>
      <Section title={t('deletion.section')}>
        <DeletionCard />
      </Section>
    </Screen>
  )
}
