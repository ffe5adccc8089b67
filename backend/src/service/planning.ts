import { dayAt, type Day } from '@tidyjar/dates'
import { missingOccurrences, reviseOccurrences } from '../domain/plan'
import type { Task } from '../domain/schedule'
import { updateFamily } from '../repository/families'
import { deleteOccurrences, updateOccurrence } from '../repository/occurrences'
import {
  excuseOpen,
  insertOccurrences,
  listChildStates,
  listFamiliesDue,
  listPlanned,
  missExpired,
} from '../repository/planning'
import { listCurrentTasks } from '../repository/tasks'
import type { Context } from './context'
import { settleStreak } from './streaks'
import { changeEachFamily, touchChild, type Change } from './transaction'

/** Nothing is planned for a child whose parents stopped collecting. */
function forActive(task: Task, children: { id: string; active: boolean }[]): Task {
  const isActive = (id: string): boolean =>
    children.some((child) => child.id === id && child.active)
  return { ...task, childIds: task.childIds.filter(isActive) }
}

function earliest(first: Day, others: Day[]): Day {
  return others.reduce((a, b) => (a < b ? a : b), first)
}

async function planAhead(change: Change, tasks: Task[]): Promise<void> {
  const existing = await listPlanned(
    change,
    tasks.map((task) => task.id),
    change.calendar.today,
  )
  const missing = tasks.flatMap((task) =>
    missingOccurrences(
      task,
      existing.filter((other) => other.taskId === task.id),
      change.calendar,
    ),
  )
  await insertOccurrences(change, missing)
}

/** Brings a task's occurrences into line with it, after it was saved. */
export async function replanTask(change: Change, saved: Task): Promise<void> {
  const task = forActive(saved, await listChildStates(change))
  const { calendar, now, family } = change
  const existing = await listPlanned(change, [task.id], calendar.today)
  const revisions = reviseOccurrences(task, existing, { now, calendar, timeZone: family.timeZone })
  await deleteOccurrences(
    change,
    revisions.filter(({ patch }) => !patch).map(({ occurrence }) => occurrence.id),
  )
  for (const { occurrence, patch } of revisions) {
    if (patch) await updateOccurrence(change, occurrence.id, patch)
  }
  await planAhead(change, [task])
  for (const childId of new Set([...task.childIds, ...existing.map((other) => other.childId)])) {
    await settleStreak(change, childId, calendar.today)
  }
}

/** Brings a child's occurrences into line, after collecting was stopped or resumed. */
export async function replanChild(change: Change, childId: string): Promise<void> {
  const { today } = change.calendar
  await catchUpDay(change)
  for (const task of await listCurrentTasks(change, today)) {
    if (task.childIds.includes(childId)) await replanTask(change, task)
  }
  if ((await touchChild(change, childId)).active) return
  await settleStreak(
    change,
    childId,
    earliest(today, await excuseOpen(change, childId, change.now)),
  )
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
  const missed = await missExpired(change, change.now)
  const children = await listChildStates(change)
  const tasks = await listCurrentTasks(change, today)
  await planAhead(
    change,
    tasks.map((task) => forActive(task, children)),
  )
  for (const { id: childId } of children) {
    const missedDays = missed.filter((row) => row.childId === childId).map((row) => row.dueDate)
    await settleStreak(change, childId, earliest(today, [firstNewDay, ...missedDays]))
  }
  await updateFamily(change, { nextDayAt: endsAt })
}

/** Just after midnight, a change must see yesterday as the sweep is about to leave it. */
export async function catchUpDay(change: Change): Promise<void> {
  if (change.family.nextDayAt <= change.now) await startDay(change)
}

export async function startDueDays(context: Context): Promise<void> {
  await changeEachFamily(context, await listFamiliesDue(context, context.now), startDay)
}
