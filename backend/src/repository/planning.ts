import { shiftDay, type Day } from '@tidyjar/dates'
import { and, eq, gt, gte, inArray, lte, or, sql } from 'drizzle-orm'
import type { NewOccurrence, PlannedOccurrence } from '../domain/plan'
import type { Deadline } from '../domain/zone-move'
import { isOpen } from './occurrences'
import { children } from './schema/children'
import { families } from './schema/families'
import { occurrences } from './schema/occurrences'
import { tasks } from './schema/tasks'
import { sealText, type FamilyStore, type Store } from './store'

/** A change of zone can leave a task open for this many days after its own. */
const ZONE_SPAN_DAYS = 2
const UNDECIDED = { decidedBy: null, decidedAt: null, beforeDecision: null }

/** What planning must know of: all from today on, any still to do, and all of a one-off's. */
export function listPlanned(
  store: FamilyStore,
  taskIds: string[],
  today: Day,
): Promise<PlannedOccurrence[]> {
  const { id, taskId, childId, dueDate, status, excuseCause, rewardCents, proofType, postponedAt } =
    occurrences
  const isOnce = eq(tasks.recurrence, 'once')
  const firstDay = sql`least(case when ${isOnce} then ${tasks.recurrenceSince} end, ${today}::date)`
  return store.db
    .select({
      id,
      taskId,
      childId,
      dueDate,
      status,
      excuseCause,
      rewardCents,
      proofType,
      postponedAt,
    })
    .from(tasks)
    .innerJoin(
      occurrences,
      and(
        eq(taskId, tasks.id),
        gte(dueDate, sql`${firstDay} - ${ZONE_SPAN_DAYS}::int`),
        or(gte(dueDate, firstDay), eq(status, 'todo')),
      ),
    )
    .where(and(eq(tasks.familyId, store.familyId), inArray(tasks.id, taskIds)))
    .orderBy(occurrences.dueDate)
}

export function listChildStates(store: FamilyStore): Promise<{ id: string; active: boolean }[]> {
  return store.db
    .select({ id: children.id, active: children.active })
    .from(children)
    .where(eq(children.familyId, store.familyId))
}

/** Decided ones too, since an undo can open them again. */
export function listUnexpired(store: FamilyStore, today: Day, now: Date): Promise<Deadline[]> {
  const { id, status, dueDate, expiresAt, decidedAt } = occurrences
  const isRecent = gte(dueDate, shiftDay(today, -ZONE_SPAN_DAYS))
  return store.db
    .select({ id, status, dueDate, expiresAt, decidedAt })
    .from(children)
    .innerJoin(occurrences, eq(occurrences.childId, children.id))
    .where(
      and(
        eq(children.familyId, store.familyId),
        or(isRecent, and(eq(occurrences.familyId, store.familyId), isOpen)),
        gt(expiresAt, now),
      ),
    )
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
    .set({ ...UNDECIDED, status: 'missed', closedAt: now })
    .where(and(eq(occurrences.familyId, store.familyId), isOpen, lte(occurrences.expiresAt, now)))
    .returning({ childId: occurrences.childId, dueDate: occurrences.dueDate })
}

/** Excuses all that a child still had to do, and gives the days that this changed. */
export async function excuseOpen(store: FamilyStore, childId: string, now: Date): Promise<Day[]> {
  const rows = await store.db
    .update(occurrences)
    .set({
      ...UNDECIDED,
      status: 'excused',
      excuseCause: 'edit',
      closedAt: now,
      rejectReason: null,
    })
    .where(and(eq(occurrences.familyId, store.familyId), isOpen, eq(occurrences.childId, childId)))
    .returning({ dueDate: occurrences.dueDate })
  return rows.map((row) => row.dueDate)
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
