import { dayAt, type Day } from '@tidyjar/dates'
import type { UnfinishedOccurrence } from '../domain/pause'
import { updateFamily } from '../repository/families'
import {
  excuseForPause,
  listChildStates,
  listFamiliesPastMidnight,
  listFamiliesWithExpired,
  missExpired,
} from '../repository/planning'
import { listCurrentTasks } from '../repository/tasks'
import type { Context } from './context'
import {
  excusePaused,
  loadPlanningContext,
  omitInactiveChildren,
  planAhead,
  settleStreaks,
} from './planning'
import { changeEachFamily } from './sweep-batches'
import type { Change } from './transaction'

/** An inactive child cannot resubmit, so a rejection that expires is excused as in a pause. */
function excuseInactive(
  change: Change,
  expired: UnfinishedOccurrence[],
  children: { id: string; active: boolean }[],
): Promise<void> {
  const occurrenceIds = expired
    .filter(({ childId }) => children.some((child) => child.id === childId && !child.active))
    .map((occurrence) => occurrence.id)
  return excuseForPause(change, occurrenceIds, change.now)
}

/**
 * Closes what ran out of time, plans the days ahead, and recounts the streaks from the first day
 * that they have not seen. Running it again changes nothing.
 */
export async function startDay(
  change: Change,
  firstNewDay: Day = dayAt(change.family.nextDayAt, change.family.timeZone),
): Promise<void> {
  const { today, endsAt } = change.calendar
  const firstDay = firstNewDay < today ? firstNewDay : today
  const context = await loadPlanningContext(change, firstDay)
  const expired = await missExpired(change, change.now)
  const children = await listChildStates(change)
  await excusePaused(change, expired, context.pauses)
  await excuseInactive(change, expired, children)

  const tasks = omitInactiveChildren(await listCurrentTasks(change, today), children)
  await planAhead(change, tasks, context)
  await settleStreaks(
    change,
    children.map((child) => child.id),
    expired,
    firstDay,
  )
  await updateFamily(change, { nextDayAt: endsAt })
}

/** Just after midnight, a change must see yesterday as the sweep is about to leave it. */
export async function catchUpDay(change: Change): Promise<void> {
  if (change.family.nextDayAt <= change.now) await startDay(change)
}

export async function startDueDays(context: Context): Promise<void> {
  // `catchUpDay` skips a family that an overlapping sweep has reached first.
  await changeEachFamily(context, await listFamiliesPastMidnight(context, context.now), catchUpDay)
  // After a change of zone, a task can also expire between two midnights.
  await changeEachFamily(context, await listFamiliesWithExpired(context, context.now), startDay)
}
