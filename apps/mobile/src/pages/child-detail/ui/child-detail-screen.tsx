import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { LedgerList } from '@/entities/ledger'
import { AllowanceCard } from '@/features/edit-allowance'
import { HandOverRow } from '@/features/hand-over'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Card } from '@/shared/ui/card'
import { IconButton } from '@/shared/ui/icon-button'
import { IconTile } from '@/shared/ui/icon-tile'
import { NotFoundScreen } from '@/shared/ui/not-found'
import { Row } from '@/shared/ui/row'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'
import { PayoutRequests } from '@/widgets/payout-requests'
import { BalanceCard } from './balance-card'
import { TasksByDay } from './tasks-by-day'

export function ChildDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const child = useFamily().children.find((other) => other.id === id)
  if (!child) return <NotFoundScreen />

  const name = child.displayName
  const hasDevice = child.deviceIds.length > 0
  const handleSettings = (): void => router.push(`/children/${id}/settings`)
  return (
    <Screen
      scroll={false}
      exit="back"
      title={name}
      pageTitle={t('childDetail.balance')}
      leading={<Avatar person={child} size={40} />}
      action={
        <IconButton
          icon="settings-outline"
          label={t('childDetail.settings', { name })}
          className="-mr-2.5"
          onPress={handleSettings}
        />
      }
    >
      <LedgerList
        childId={id}
        header={
          <View className="gap-4">
            {child.active && !hasDevice && (
              <Card>
                <Row
                  title={t('childDetail.noDevice.title')}
                  caption={t('childDetail.noDevice.message', { name })}
                  leading={<IconTile name="phone-portrait" tone="onPrimary" />}
                  onPress={handleSettings}
                />
                <HandOverRow child={child} />
              </Card>
            )}
            <BalanceCard child={child} />
            <PayoutRequests childId={id} />
            <TasksByDay child={child} />
            <AllowanceCard child={child} />
            <Card>
              {hasDevice && <HandOverRow child={child} />}
              <Row
                title={t('savings.link')}
                caption={t('savings.linkCaption')}
                leading={<IconTile name="flag" tone="success" />}
                onPress={() => router.push(`/children/${id}/savings`)}
              />
              <Row
                title={t('pauses.title')}
                caption={t('pauses.caption')}
                leading={<IconTile name="pause-circle" tone="warning" />}
                onPress={() => router.push(`/pauses?childId=${id}`)}
              />
            </Card>
            <Section title={t('childDetail.history')} />
          </View>
        }
      />
    </Screen>
  )
}
