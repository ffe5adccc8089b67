import { UNFINISHED } from '@tidyjar/api/inputs/decision'
import { after, shiftDay, type Day } from '@tidyjar/dates'
import { and, eq, gt, gte, inArray, lte, or, sql } from 'drizzle-orm'
import type { UnfinishedOccurrence } from '../domain/pause'
import type { NewOccurrence, PlannedOccurrence } from '../domain/plan'
import type { Revision } from '../domain/plan-revision'
import { LATE_ARRIVAL_MS } from '../domain/submission'
import type { Deadline } from '../domain/zone-move'
import { selectAsJsonArray, type JsonFields, type JsonResult } from './json-row'
import { deleteOccurrences, isOpen, updateOccurrences } from './occurrences'
import { children } from './schema/children'
import { families } from './schema/families'
import { occurrences } from './schema/occurrences'
import { tasks } from './schema/tasks'
import { createOpaquePlaceholder, prepared, type FamilyStore, type Store } from './store'

/** A change of zone can leave a task open for this many days after its own. */
export const ZONE_SPAN_DAYS = 2
/** How far back a change of zone reaches for occurrences that can still be reopened. */
const ZONE_CHANGE_LOOKBACK_DAYS = 60
const UNDECIDED = { decidedBy: null, decidedAt: null, beforeDecision: null }

const { placeholder } = sql

const unfinishedColumns = {
  id: occurrences.id,
  childId: occurrences.childId,
  dueDate: occurrences.dueDate,
  expiresAt: occurrences.expiresAt,
  submittedAt: occurrences.submittedAt,
  takenBackAt: occurrences.takenBackAt,
}

type ListByTask<Row> = (
  store: FamilyStore,
  plannedTasks: { id: string }[],
  today: Day,
) => Promise<Map<string, Row[]>>

/** By task id: all occurrences from today on, any still to do, and all of a one-off's. */
function createPlannedQuery<Selection extends JsonFields>(
  fields: Selection,
): ListByTask<JsonResult<Selection>> {
  const { taskId, dueDate, status } = occurrences
  const firstDay = sql`least(case when ${tasks.recurrence} = 'once' then ${tasks.recurrenceSince} end, ${placeholder('today')}::date)`
  // A zone change, or taking back a resubmission, leaves an earlier day to do.
  const firstOpenDay = sql`(select min(${dueDate}) from ${occurrences} where ${occurrences.familyId} = ${placeholder('familyId')} and ${isOpen})`
  const isPlanned = and(
    eq(taskId, tasks.id),
    gte(dueDate, sql`least(${firstDay}, ${firstOpenDay})`),
    or(gte(dueDate, firstDay), eq(status, 'todo')),
  )
  const statement = prepared((db) =>
    db
      .select({
        id: tasks.id,
        planned: selectAsJsonArray(
          fields,
          sql`from ${occurrences} where ${isPlanned} order by ${dueDate}`,
        ),
      })
      .from(tasks)
      .where(
        and(
          eq(tasks.familyId, placeholder('familyId')),
          sql`${tasks.id} = any(${placeholder('taskIds')})`,
        ),
      ),
  )
  return async (store, plannedTasks, today) => {
    const taskIds = plannedTasks.map((task) => task.id)
    const rows = await statement(store).execute({ familyId: store.familyId, taskIds, today })
    return new Map(rows.map(({ id, planned }) => [id, planned]))
  }
}

const slotColumns = {
  childId: occurrences.childId,
  dueDate: occurrences.dueDate,
  excuseCause: occurrences.excuseCause,
}

/** Only the columns that tell which occurrences are missing, since midnight reads them all. */
export const listPlannedSlots = createPlannedQuery(slotColumns)

export const listPlanned: ListByTask<PlannedOccurrence> = createPlannedQuery({
  ...slotColumns,
  id: occurrences.id,
  taskId: occurrences.taskId,
  assignment: occurrences.assignment,
  isSubstitute: occurrences.isSubstitute,
  earlyDays: occurrences.earlyDays,
  status: occurrences.status,
  rewardCents: occurrences.rewardCents,
  proofType: occurrences.proofType,
  postponedAt: occurrences.postponedAt,
  submittedAt: occurrences.submittedAt,
})

const childStates = prepared((db) =>
  db
    .select({ id: children.id, active: children.active })
    .from(children)
    .where(eq(children.familyId, placeholder('familyId'))),
)

export function listChildStates(store: FamilyStore): Promise<{ id: string; active: boolean }[]> {
  return childStates(store).execute({ familyId: store.familyId })
}

/** The occurrences that a change of zone affects: unexpired at `now`, or open to a late arrival. */
export function listDeadlines(store: FamilyStore, today: Day, now: Date): Promise<Deadline[]> {
  const { id, status, dueDate, earlyDays, expiresAt, decidedAt, closedAt } = occurrences
  const isRecent = gte(dueDate, shiftDay(today, -ZONE_CHANGE_LOOKBACK_DAYS))
  return store.db
    .select({ id, status, dueDate, earlyDays, expiresAt, decidedAt })
    .from(tasks)
    .innerJoin(occurrences, eq(occurrences.taskId, tasks.id))
    .where(
      and(
        eq(tasks.familyId, store.familyId),
        or(isRecent, and(eq(occurrences.familyId, store.familyId), isOpen)),
        or(gt(expiresAt, now), gte(closedAt, after(now, -LATE_ARRIVAL_MS))),
      ),
    )
}

/** One statement, however many rows there are. It copies each title from the stored task, sealed. */
export async function insertOccurrences(
  store: FamilyStore,
  planned: NewOccurrence[],
): Promise<void> {
  if (planned.length === 0) return
  // The plain title must not reach PostgreSQL, whose logs can quote parameters.
  const rows = planned.map((row) => ({ ...row, title: undefined }))
  await store.db.execute(sql`
    insert into ${occurrences} (
      family_id, task_id, child_id, assignment, is_substitute, due_date, early_days, due_time,
      title, reward_cents, proof_type, status, excuse_cause, expires_at, closed_at
    )
    select
      ${store.familyId}::uuid, "taskId", "childId", assignment, "isSubstitute", "dueDate",
      "earlyDays", "dueTime", (select title from ${tasks} where id = "taskId"), "rewardCents",
      "proofType", status, "excuseCause", "expiresAt", "closedAt"
    from json_to_recordset(${JSON.stringify(rows)}) as planned (
      "taskId" uuid, "childId" uuid, assignment text, "isSubstitute" boolean, "dueDate" date,
      "earlyDays" integer, "dueTime" text, "rewardCents" bigint, "proofType" text,
      status text, "excuseCause" text, "expiresAt" timestamptz, "closedAt" timestamptz
    )`)
}

/** Runs one statement per distinct patch. */
export async function applyRevisions(store: FamilyStore, revisions: Revision[]): Promise<void> {
  const batches = new Map<string, { patch: Revision['patch']; ids: string[] }>()
  for (const { id, patch } of revisions) {
    const key = JSON.stringify(patch)
    const batch = batches.get(key) ?? { patch, ids: [] }
    batch.ids.push(id)
    batches.set(key, batch)
  }
  for (const { patch, ids } of batches.values()) {
    await (patch ? updateOccurrences(store, ids, patch) : deleteOccurrences(store, ids))
  }
}

const expiry = prepared((db) =>
  db
    .update(occurrences)
    .set({ ...UNDECIDED, status: 'missed', closedAt: sql`${placeholder('now')}` })
    .where(
      and(
        eq(occurrences.familyId, placeholder('familyId')),
        isOpen,
        lte(occurrences.expiresAt, createOpaquePlaceholder('now', 'timestamptz')),
      ),
    )
    .returning(unfinishedColumns),
)

/** Marks as missed whatever ran out of time. The rejection of such a one no longer stands. */
export function missExpired(store: FamilyStore, now: Date): Promise<UnfinishedOccurrence[]> {
  return expiry(store).execute({ familyId: store.familyId, now })
}

/** The children's `todo`, `rejected` and `missed` occurrences with `expiresAt` in (`start`, `end`]. */
export function listUnfinished(
  store: FamilyStore,
  childIds: string[],
  start: Date,
  end: Date,
): Promise<UnfinishedOccurrence[]> {
  return store.db
    .select(unfinishedColumns)
    .from(occurrences)
    .where(
      and(
        eq(occurrences.familyId, store.familyId),
        inArray(occurrences.childId, childIds),
        inArray(occurrences.status, UNFINISHED),
        gt(occurrences.expiresAt, start),
        lte(occurrences.expiresAt, end),
      ),
    )
}

export function excuseForPause(store: FamilyStore, ids: string[], now: Date): Promise<void> {
  return updateOccurrences(store, ids, {
    ...UNDECIDED,
    status: 'excused',
    excuseCause: 'pause',
    closedAt: now,
  })
}

/** Excuses and returns all that a child still had to do. */
export function excuseOpen(
  store: FamilyStore,
  childId: string,
  now: Date,
): Promise<UnfinishedOccurrence[]> {
  return store.db
    .update(occurrences)
    .set({
      ...UNDECIDED,
      status: 'excused',
      excuseCause: 'edit',
      closedAt: now,
      rejectReason: null,
    })
    .where(and(eq(occurrences.familyId, store.familyId), isOpen, eq(occurrences.childId, childId)))
    .returning(unfinishedColumns)
}

export async function listFamiliesPastMidnight(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .select({ id: families.id })
    .from(families)
    .where(lte(families.nextDayAt, now))
  return rows.map((row) => row.id)
}

export async function listFamiliesWithExpired(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .selectDistinct({ id: occurrences.familyId })
    .from(occurrences)
    .where(and(isOpen, lte(occurrences.expiresAt, now)))
  return rows.map((row) => row.id)
}
