import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { DeleteChildSheet } from '@/features/delete-child'
import { JoinCodeCard } from '@/features/share-join-code'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Avatar } from '@/shared/ui/avatar'
import { Banner } from '@/shared/ui/banner'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { NotFoundScreen } from '@/shared/ui/not-found'
import { Row } from '@/shared/ui/row'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'
import { CollectingRow } from './collecting-row'
import { DeviceList } from './device-list'
import { PinSheet } from './pin-sheet'
import { ProfileSheet } from './profile-sheet'

export function ChildSettingsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const child = useFamily().children.find((candidate) => candidate.id === id)
  const isOnline = useOnline()
  const [sheet, setSheet] = useState<'profile' | 'pin' | 'delete'>()
  const handleClose = (): void => setSheet(undefined)
  // A child deleted here leaves the family a moment before this screen closes.
  if (!child)
    return sheet === 'delete' ? (
      <Screen exit="back" title="">
        {null}
      </Screen>
    ) : (
      <NotFoundScreen />
    )

  const name = child.displayName
  return (
    <Screen
      exit="back"
      eyebrow={t('children.settings.eyebrow')}
      title={name}
      pageTitle={t('children.settings.eyebrow')}
    >
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      {!child.active && (
        <Banner
          tone="warning"
          icon="hand-left"
          message={t('children.collecting.stopped', { name })}
        />
      )}
      <Card>
        <Row
          leading={<Avatar person={child} size={44} />}
          title={t('children.settings.profile')}
          caption={name}
          onPress={() => setSheet('profile')}
        />
        <Row
          leading={<IconTile name={child.hasPin ? 'lock-closed' : 'lock-open'} />}
          title={t('children.pinSheet.label')}
          caption={t(child.hasPin ? 'children.pinSheet.on' : 'children.pinSheet.off')}
          onPress={() => setSheet('pin')}
        />
      </Card>
      {child.active && (
        <Section title={t('children.devices.title')}>
          <DeviceList child={child} />
          <JoinCodeCard child={child} />
        </Section>
      )}
      <Section title={t('children.collecting.title')}>
        <Card>
          <CollectingRow child={child} />
          <Row
            tone="danger"
            leading={<IconTile name="trash" tone="danger" />}
            title={t('deletion.child.action', { name })}
            caption={t('deletion.child.hint')}
            onPress={() => setSheet('delete')}
          />
        </Card>
      </Section>
      {sheet === 'profile' && <ProfileSheet child={child} onClose={handleClose} />}
      {sheet === 'pin' && <PinSheet child={child} onClose={handleClose} />}
      {sheet === 'delete' && (
        <DeleteChildSheet
          child={child}
          onClose={handleClose}
          onDeleted={() => router.dismissTo('/home')}
        />
      )}
    </Screen>
  )
}
