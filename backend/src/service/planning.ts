import { dayAt } from '@tidyjar/dates'
import { missingOccurrences, reviseOccurrences } from '../domain/plan'
import type { Task } from '../domain/schedule'
import { updateFamily } from '../repository/families'
import { deleteOccurrences, updateOccurrence } from '../repository/occurrences'
import {
  insertOccurrences,
  listFamiliesDue,
  listPlanned,
  missExpired,
} from '../repository/planning'
import { listTasks } from '../repository/tasks'
import type { Context } from './context'
import { settleStreak } from './streaks'
import { changeEachFamily, type Change } from './transaction'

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
export async function replanTask(change: Change, task: Task): Promise<void> {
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

/** Closes what ran out of time and plans the days ahead. Running it again changes nothing. */
export async function startDay(change: Change): Promise<void> {
  const { calendar, family } = change
  const missed = await missExpired(change, change.now)
  const tasks = await listTasks(change, false)
  await planAhead(change, tasks)

  const firstNewDay = dayAt(family.nextDayAt, family.timeZone)
  for (const childId of new Set([
    ...tasks.flatMap((task) => task.childIds),
    ...missed.map((row) => row.childId),
  ])) {
    const missedDays = missed.filter((row) => row.childId === childId).map((row) => row.dueDate)
    const firstChanged = [firstNewDay, ...missedDays].reduce(
      (a, b) => (a < b ? a : b),
      calendar.today,
    )
    await settleStreak(change, childId, firstChanged)
  }
  await updateFamily(change, { nextDayAt: calendar.endsAt })
}

export async function startDueDays(context: Context): Promise<void> {
  await changeEachFamily(context, await listFamiliesDue(context, context.now), startDay)
}
