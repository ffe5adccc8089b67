import type { Day } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import type { DayList } from '../model/day-list'

/** Says why the streak stands still while an earlier day is open. */
export function StreakNote({ openDay, list }: { openDay: Day | null; list: DayList }): ReactNode {
  const { today } = useFormat()
  // What expired offline is about to end the streak, so nothing may be promised.
  if (!openDay || openDay >= today || list.expired.length > 0) return null
  const isUpToChild = list.toDo.some(
    ({ dueDate, assignment }) => dueDate < today && assignment !== 'claim',
  )
  return (
    <Banner
      icon="flame"
      tone="warning"
      message={t(isUpToChild ? 'myTasks.streak.finish' : 'myTasks.streak.waiting')}
    />
  )
}
