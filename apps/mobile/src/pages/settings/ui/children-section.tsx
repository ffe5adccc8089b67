import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Section } from '@/shared/ui/section'

function devicesText(count: number): string {
  return count > 0 ? t('settings.devices', { count }) : t('settings.noDevice')
}

export function ChildrenSection(): ReactNode {
  return (
    <Section title={t('settings.children')}>
      <Card>
        {useFamily().children.map((child) => (
          <Row
            key={child.id}
            title={child.displayName}
            caption={child.active ? devicesText(child.deviceIds.length) : t('settings.stopped')}
            leading={<Avatar person={child} size={44} />}
            onPress={() => router.push(`/children/${child.id}/settings`)}
          />
        ))}
        <Row
          title={t('settings.addChild')}
          tone="primary"
          leading={<IconTile name="add" />}
          onPress={() => router.push('/children/new')}
        />
      </Card>
    </Section>
  )
}
