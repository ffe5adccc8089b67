import type { Day } from '@tidyjar/dates'
import { and, eq, gte, inArray, lte, sql } from 'drizzle-orm'
import type { NewOccurrence, PlannedOccurrence } from '../domain/plan'
import { isOpen } from './occurrences'
import { families } from './schema/families'
import { occurrences } from './schema/occurrences'
import { tasks } from './schema/tasks'
import { sealText, type FamilyStore, type Store } from './store'

/** The occurrences that planning must know of: those from today on, and all of a one-off's. */
export function listPlanned(
  store: FamilyStore,
  taskIds: string[],
  today: Day,
): Promise<PlannedOccurrence[]> {
  const { id, taskId, childId, dueDate, status, excuseCause, rewardCents, proofType } = occurrences
  const firstDay = sql`case when ${tasks.recurrence} = 'once' then least(${tasks.recurrenceSince}, ${today}::date) else ${today}::date end`
  return store.db
    .select({ id, taskId, childId, dueDate, status, excuseCause, rewardCents, proofType })
    .from(tasks)
    .innerJoin(
      occurrences,
      and(eq(occurrences.taskId, tasks.id), gte(occurrences.dueDate, firstDay)),
    )
    .where(and(eq(tasks.familyId, store.familyId), inArray(tasks.id, taskIds)))
    .orderBy(occurrences.dueDate)
}

export async function insertOccurrences(
  store: FamilyStore,
  planned: NewOccurrence[],
): Promise<void> {
  // A statement takes at most 65,535 parameters.
  const BATCH = 1000
  for (let start = 0; start < planned.length; start += BATCH) {
    const rows = planned
      .slice(start, start + BATCH)
      .map((row) => ({ ...row, familyId: store.familyId, title: sealText(store, row.title) }))
    await store.db.insert(occurrences).values(rows)
  }
}

/** Marks as missed whatever ran out of time. The rejection of such a one no longer stands. */
export function missExpired(
  store: FamilyStore,
  now: Date,
): Promise<{ childId: string; dueDate: Day }[]> {
  return store.db
    .update(occurrences)
    .set({
      status: 'missed',
      closedAt: now,
      decidedBy: null,
      decidedAt: null,
      beforeDecision: null,
    })
    .where(and(eq(occurrences.familyId, store.familyId), isOpen, lte(occurrences.expiresAt, now)))
    .returning({ childId: occurrences.childId, dueDate: occurrences.dueDate })
}

/** The families past their midnight. After a change of zone, a task can also expire between two. */
export async function listFamiliesDue(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .select({ id: families.id })
    .from(families)
    .where(lte(families.nextDayAt, now))
    .union(
      store.db
        .select({ id: occurrences.familyId })
        .from(occurrences)
        .where(and(isOpen, lte(occurrences.expiresAt, now))),
    )
  return rows.map((row) => row.id)
}
