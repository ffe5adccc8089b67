import { shiftDay, type Day, type PausePeriod } from '@tidyjar/dates'
import { expiresDuringPause, type UnfinishedOccurrence } from '../domain/pause'
import {
  listMissingOccurrences,
  type PlannedOccurrence,
  type PlanningContext,
} from '../domain/plan'
import { reviseOccurrences } from '../domain/plan-revision'
import type { Task } from '../domain/schedule'
import { listPauses } from '../repository/pauses'
import {
  applyRevisions,
  excuseForPause,
  excuseOpen,
  insertOccurrences,
  listChildStates,
  listPlanned,
  listPlannedSlots,
  ZONE_SPAN_DAYS,
} from '../repository/planning'
import { listCurrentTasks } from '../repository/tasks'
import { settleStreak } from './streaks'
import { touchChild, type Change } from './transaction'

/** Nothing is planned for a child whose parents stopped collecting. */
export function omitInactiveChildren(
  tasks: Task[],
  children: { id: string; active: boolean }[],
): Task[] {
  const activeIds = new Set(children.filter((child) => child.active).map((child) => child.id))
  return tasks.map((task) => ({
    ...task,
    childIds: task.childIds.filter((id) => activeIds.has(id)),
  }))
}

export async function loadPlanningContext(change: Change, firstDay: Day): Promise<PlanningContext> {
  const { now, calendar, family } = change
  const pauses = await listPauses(change, shiftDay(firstDay, -ZONE_SPAN_DAYS))
  return { now, calendar, timeZone: family.timeZone, pauses }
}

export async function planAhead(
  change: Change,
  tasks: Task[],
  context: PlanningContext,
): Promise<void> {
  const existing = await listPlannedSlots(change, tasks, change.calendar.today)
  await insertOccurrences(
    change,
    tasks.flatMap((task) => listMissingOccurrences(task, existing.get(task.id) ?? [], context)),
  )
}

function getEarliestDay(occurrences: { dueDate: Day }[], latestDay: Day): Day {
  return occurrences.reduce((day, { dueDate }) => (dueDate < day ? dueDate : day), latestDay)
}

/** Recounts each child's streak from their earliest changed occurrence, or else from `firstDay`. */
export async function settleStreaks(
  change: Change,
  childIds: string[],
  changed: { childId: string | null; dueDate: Day }[] = [],
  firstDay: Day = change.calendar.today,
): Promise<void> {
  for (const childId of new Set(childIds)) {
    const ownChanged = changed.filter((occurrence) => occurrence.childId === childId)
    await settleStreak(change, childId, getEarliestDay(ownChanged, firstDay))
  }
}

/** Excuses and returns those of `unfinished` whose deadline is on a paused day. */
export async function excusePaused(
  change: Change,
  unfinished: UnfinishedOccurrence[],
  pauses: PausePeriod[],
): Promise<UnfinishedOccurrence[]> {
  if (pauses.length === 0) return []
  const paused = unfinished.filter((occurrence) =>
    expiresDuringPause(occurrence, pauses, change.family.timeZone),
  )
  await excuseForPause(
    change,
    paused.map((occurrence) => occurrence.id),
    change.now,
  )
  return paused
}

/** For an occurrence that an undo or a take-back just left `missed`. */
export async function excuseIfPaused(
  change: Change,
  occurrence: UnfinishedOccurrence,
): Promise<void> {
  const pauses = await listPauses(change, occurrence.dueDate)
  await excusePaused(change, [occurrence], pauses)
}

export interface PlanChange {
  /** The children who had, or now have, an occurrence of the tasks. */
  childIds: string[]
  /** The occurrences that were updated or deleted, as they were before. */
  revised: PlannedOccurrence[]
}

/** Updates the tasks' occurrences. The caller settles the streaks. */
export async function revisePlan(change: Change, saved: Task[]): Promise<PlanChange> {
  const { today } = change.calendar
  const tasks = omitInactiveChildren(saved, await listChildStates(change))
  const existing = await listPlanned(change, tasks, today)
  const previous = [...existing.values()].flat()
  const firstDay = getEarliestDay(previous, today)
  const context = await loadPlanningContext(change, firstDay)
  const revisions = tasks.flatMap((task) =>
    reviseOccurrences(task, existing.get(task.id) ?? [], context),
  )
  await applyRevisions(change, revisions)
  await planAhead(change, tasks, context)
  const previousChildIds = previous.flatMap(({ childId }) => childId ?? [])
  const revisedIds = new Set(revisions.map(({ id }) => id))
  return {
    childIds: [...tasks.flatMap((task) => task.childIds), ...previousChildIds],
    revised: previous.filter(({ id }) => revisedIds.has(id)),
  }
}

/** Updates occurrences and streaks after a change to the tasks, their children or the pauses. */
export async function replanTasks(change: Change, saved: Task[]): Promise<void> {
  const { childIds, revised } = await revisePlan(change, saved)
  await settleStreaks(change, childIds, revised)
}

/** Updates a child's occurrences after collecting was stopped or resumed. */
export async function replanChild(change: Change, childId: string): Promise<void> {
  const tasks = await listCurrentTasks(change, change.calendar.today)
  await replanTasks(
    change,
    tasks.filter((task) => task.childIds.includes(childId)),
  )
  if ((await touchChild(change, childId)).active) return
  await settleStreaks(change, [childId], await excuseOpen(change, childId, change.now))
}
