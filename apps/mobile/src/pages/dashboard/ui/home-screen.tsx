import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Columns } from '@/shared/ui/columns'
import { EmptyState } from '@/shared/ui/empty-state'
import { Screen } from '@/shared/ui/screen'
import { PayoutRequests } from '@/widgets/payout-requests'
import { ChildCard } from './child-card'
import { WaitingCard } from './waiting-card'

export function HomeScreen(): ReactNode {
  const family = useFamily()
  const format = useFormat()
  const handleAddChild = (): void => router.push('/children/new')
  return (
    <Screen
      wide
      eyebrow={format.day(format.today, 'full')}
      title={family.name}
      pageTitle={t('common.tabs.home')}
      action={
        family.children.length > 0 && (
          <Button
            variant="plain"
            icon="grid"
            label={t('dashboard.week')}
            className="gap-1.5 px-0.5"
            onPress={() => router.push('/week')}
          />
        )
      }
    >
      {family.children.length === 0 ? (
        <EmptyState
          icon="people"
          title={t('dashboard.empty.title')}
          message={t('dashboard.empty.message')}
          action={{
            label: t('dashboard.empty.action'),
            icon: 'person-add',
            onPress: handleAddChild,
          }}
        />
      ) : (
        <>
          <WaitingCard />
          <PayoutRequests />
          <Columns>
            {family.children.map((child) => (
              <ChildCard key={child.id} child={child} />
            ))}
          </Columns>
          <View className="flex-row flex-wrap justify-around">
            <Button
              variant="plain"
              icon="calendar"
              label={t('dashboard.allowance')}
              className="gap-1.5 px-0.5"
              onPress={() => router.push('/allowance')}
            />
            <Button
              variant="plain"
              icon="pulse"
              label={t('dashboard.activity')}
              className="gap-1.5 px-0.5"
              onPress={() => router.push('/activity')}
            />
            <Button
              variant="plain"
              icon="person-add"
              label={t('dashboard.addChild')}
              className="gap-1.5 px-0.5"
              onPress={handleAddChild}
            />
          </View>
        </>
      )}
    </Screen>
  )
}
