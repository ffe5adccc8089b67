import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useActivity } from '@/entities/activity'
import { ChildOrAllPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { DayList } from '@/shared/ui/day-list'
import { EmptyState } from '@/shared/ui/empty-state'
import { Screen } from '@/shared/ui/screen'
import { ActivityRow } from './activity-row'

export function ActivityScreen(): ReactNode {
  const [childId, setChildId] = useState<string | null>(null)
  const { children } = useFamily()
  return (
    <Screen scroll={false} exit="back" title={t('activity.title')}>
      <DayList
        query={useActivity(childId ?? undefined)}
        header={
          <ChildOrAllPicker
            label={t('activity.filter')}
            allLabel={t('activity.everyone')}
            options={children}
            value={childId}
            onChange={setChildId}
          />
        }
        empty={
          <EmptyState
            icon="pulse"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
          />
        }
        moreLabel={t('activity.loadOlder')}
        renderItem={(activity) => (
          <View className="px-5 py-1.5">
            <ActivityRow activity={activity} />
          </View>
        )}
      />
    </Screen>
  )
}
