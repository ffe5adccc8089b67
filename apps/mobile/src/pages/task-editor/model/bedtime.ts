import { isDueOn } from '@tidyjar/api/inputs/task'
import type { Day, WallTime } from '@tidyjar/dates'
import type { Child } from '@/entities/child'
import type { Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import { ask } from '@/shared/ui/dialog'
import type { TaskDraft } from './schema'

const BEDTIME = '19:00'

/** The children who would have one more thing to do today. */
export function newlyDue(
  children: Child[],
  draft: TaskDraft,
  before: Task | undefined,
  today: Day,
): Child[] {
  if (!isDueOn(draft, today)) return []
  const dueAlready = before && isDueOn(before, today) ? before.childIds : []
  return children.filter(({ id }) => draft.childIds.includes(id) && !dueAlready.includes(id))
}

/** Planning at bedtime must not cost a streak, so it asks then. Undefined means "don't save". */
export async function chooseStart(
  children: Child[],
  { dueTime }: TaskDraft,
  time: WallTime,
): Promise<'today' | 'tomorrow' | undefined> {
  const isLate = time >= BEDTIME || (dueTime !== null && time >= dueTime)
  // A streak whose first day awaits review still has the length 0.
  const atRisk = children.filter((child) => child.currentStreak > 0 || child.pendingReviews > 0)
  if (!isLate || atRisk.length === 0) return 'today'
  return ask<'today' | 'tomorrow'>({
    title: t('tasks.bedtime.title'),
    message: t('tasks.bedtime.message', {
      count: atRisk.length,
      names: atRisk.map((child) => child.displayName).join(', '),
    }),
    choices: [
      { value: 'tomorrow', label: t('tasks.bedtime.tomorrow') },
      { value: 'today', label: t('tasks.bedtime.today'), variant: 'secondary' },
    ],
  })
}
