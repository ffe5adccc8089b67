import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { zonePlace } from '@/features/family-details'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'

export function FamilySection(): ReactNode {
  const { name, currency, timeZone } = useFamily()
  return (
    <Section title={t('settings.family')}>
      <Card>
        <Row
          title={name}
          caption={t('settings.familyCaption', { currency, place: zonePlace(timeZone) })}
          leading={<IconTile name="home" />}
          onPress={() => router.push('/family')}
        />
        <Row
          title={t('coParent.title')}
          caption={t('settings.coParentCaption')}
          leading={<IconTile name="people" />}
          onPress={() => router.push('/co-parent')}
        />
        <Row
          title={t('pauses.title')}
          caption={t('pauses.caption')}
          leading={<IconTile name="pause-circle" />}
          onPress={() => router.push('/pauses')}
        />
      </Card>
    </Section>
  )
}
