import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useActivity } from '@/entities/activity'
import { t } from '@/shared/i18n'
import { DayList } from '@/shared/ui/day-list'
import { EmptyState } from '@/shared/ui/empty-state'
import { Screen } from '@/shared/ui/screen'
import { ActivityRow } from './activity-row'
import { ChildFilter } from './child-filter'

export function ActivityScreen(): ReactNode {
  const [childId, setChildId] = useState<string>()
  return (
    <Screen scroll={false} exit="back" title={t('activity.title')}>
      <DayList
        query={useActivity(childId)}
        header={<ChildFilter childId={childId} onChange={setChildId} />}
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
