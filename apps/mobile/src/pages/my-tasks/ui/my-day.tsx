import type { ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { useMyOccurrences, useMyPausedDays } from '@/entities/occurrence'
import { RefusedSubmissions, useQueuedSubmissions } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useNow } from '@/shared/lib/use-now'
import { QueryState } from '@/shared/ui/query-state'
import { Text } from '@/shared/ui/text'
import { buildDayList } from '../model/day-list'
import { useStatusAnnouncements } from '../model/use-status-announcements'
import { MoneyCard } from './money-card'
import { StreakNote } from './streak-note'
import { TaskSections } from './task-sections'

export function MyDay({ child }: { child: Child }): ReactNode {
  const query = useMyOccurrences(child.id)
  useStatusAnnouncements(query.data)
  const format = useFormat()
  const isPaused = useMyPausedDays(child.id).includes(format.today)
  const list = buildDayList(
    query.data ?? [],
    useQueuedSubmissions(query.data),
    useNow(5000),
    format,
  )
  const toEarnCents = list.toDo.reduce((sum, { rewardCents }) => sum + rewardCents, 0)
  return (
    <>
      <MoneyCard balanceCents={child.balanceCents} toEarnCents={toEarnCents} />
      <RefusedSubmissions />
      <QueryState query={query}>
        {() => (
          <>
            <StreakNote openDay={child.streakOpenDay} list={list} />
            <TaskSections list={list} isPaused={isPaused} />
          </>
        )}
      </QueryState>
      <Text variant="caption" className="text-center">
        {t('myTasks.parentsSee')}
      </Text>
    </>
  )
}
