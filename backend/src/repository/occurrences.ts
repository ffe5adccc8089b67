import { after, DAY_MS, type Day } from '@tidyjar/dates'
import {
  and,
  asc,
  between,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm'
import { DAYS_AHEAD, type Calendar } from '../domain/calendar'
import type { EarlierState, Occurrence } from '../domain/occurrence'
import type { PlanningFields } from '../domain/plan'
import { selectAsJson } from './json-row'
import { pageOf, readCursor, type Page } from './paging'
import { occurrences } from './schema/occurrences'
import { taskChildren, tasks } from './schema/tasks'
import {
  createOpaquePlaceholder,
  createTextOpener,
  only,
  openText,
  prepared,
  prepareUpdate,
  sealText,
  type FamilyStore,
} from './store'
import { openChecklist } from './tasks'

const DAYS_PAGE_SIZE = 500
const REVIEWS_PAGE_SIZE = 50

const { placeholder } = sql
const {
  familyId: _familyId,
  beforeDecision: _beforeDecision,
  isSubstitute: _isSubstitute,
  position: _position,
  earlyDays: _earlyDays,
  ...ownColumns
} = getTableColumns(occurrences)

// Literal text, since a partial index can't serve a status that arrives as a parameter.
export const isOpen = sql`${occurrences.status} in ('todo', 'rejected')`
const isSubmitted = sql`${occurrences.status} = 'submitted'`
const inFamily = eq(occurrences.familyId, placeholder('familyId'))
const ofChild = eq(occurrences.childId, placeholder('childId'))
const includesChild = sql`exists (select from ${taskChildren} where ${taskChildren.taskId} = ${occurrences.taskId} and ${taskChildren.childId} = ${placeholder('childId')})`
const isOffered = sql`(${occurrences.childId} is null and ${occurrences.status} = 'todo' and ${includesChild})`
// An unclaimed job is presented to each of its children as their own.
const viewedChildId = sql<string>`coalesce(${occurrences.childId}, ${placeholder('childId')})`

const occurrenceJson = selectAsJson({
  ...ownColumns,
  childId: viewedChildId,
  availableFrom: sql<Day>`${occurrences.dueDate} - ${occurrences.earlyDays}`,
  icon: tasks.icon,
  notes: tasks.notes,
  checklist: tasks.checklist,
  autoApprove: tasks.autoApprove,
})

interface Listed {
  position: number
  occurrence: Occurrence
}

function occurrenceQuery(
  condition: SQL | undefined,
  order: typeof occurrences.dueDate | typeof occurrences.submittedAt = occurrences.dueDate,
): (store: FamilyStore, values: Record<string, unknown>, limit?: number) => Promise<Listed[]> {
  const statement = prepared((db) =>
    db
      .select({ position: occurrences.position, row: occurrenceJson })
      .from(occurrences)
      .innerJoin(tasks, eq(tasks.id, occurrences.taskId))
      .where(and(inFamily, condition))
      .orderBy(asc(order), asc(occurrences.position))
      .limit(placeholder('limit')),
  )
  return async (store, values, limit) => {
    const rows = await statement(store).execute({
      childId: null,
      ...values,
      familyId: store.familyId,
      limit: limit ?? null,
    })
    // The occurrences of one task share its sealed title and notes.
    const openSharedText = createTextOpener(store)
    return rows.map(({ position, row }) => ({
      position,
      occurrence: {
        ...row,
        title: openSharedText(row.title),
        notes: row.notes ? openSharedText(row.notes) : '',
        checklist: openChecklist(store, row.checklist),
        rejectReason: openText(store, row.rejectReason),
        praise: openText(store, row.praise),
      },
    }))
  }
}

const byId = occurrenceQuery(
  and(eq(occurrences.id, placeholder('id')), or(isNotNull(occurrences.childId), includesChild)),
)

/** Finds an unclaimed job only if `viewerId` is one of its task's children. */
export async function findOccurrence(
  store: FamilyStore,
  id: string,
  viewerId: string | null = null,
): Promise<Occurrence | undefined> {
  return (await byId(store, { id, childId: viewerId }))[0]?.occurrence
}

const todayDate = sql`${placeholder('today')}::date`
// No index serves this operator. With `=`, the planner may also scan the child's whole history.
const filterByChild = sql`${occurrences.childId} is not distinct from ${placeholder('childId')}`
const isAvailableSoon = sql`${occurrences.dueDate} - ${occurrences.earlyDays} <= ${todayDate} + ${placeholder('daysAhead')}::int`

// Each alternative is a bounded range of one index.
const shownToday = occurrenceQuery(
  or(
    and(
      ofChild,
      between(occurrences.dueDate, todayDate, sql`${todayDate} + ${DAYS_AHEAD}::int`),
      isAvailableSoon,
    ),
    and(filterByChild, isOpen, lt(occurrences.dueDate, todayDate)),
    and(ofChild, gte(occurrences.submittedAt, placeholder('startsAt'))),
    and(isOffered, isAvailableSoon),
    and(
      ofChild,
      isNotNull(occurrences.praise),
      gte(occurrences.decidedAt, placeholder('praisedSince')),
    ),
    and(
      filterByChild,
      isSubmitted,
      isNotNull(occurrences.proofId),
      gte(occurrences.submittedAt, placeholder('waitingSince')),
    ),
  ),
)

/**
 * What is available today or within `daysAhead` days, including unclaimed jobs, with what an
 * earlier day left open, what was submitted today and what was praised since yesterday. It also
 * looks `daysAhead` days back for proofs that await review, which the child can still take back.
 */
export async function listToday(
  store: FamilyStore,
  childId: string,
  { today, startsAt }: Calendar,
  daysAhead: number,
): Promise<Occurrence[]> {
  const rows = await shownToday(store, {
    childId,
    today,
    startsAt,
    daysAhead,
    praisedSince: after(startsAt, -DAY_MS),
    waitingSince: after(startsAt, -daysAhead * DAY_MS),
  })
  return rows.map((row) => row.occurrence)
}

const dueBetween = occurrenceQuery(
  and(
    or(ofChild, isOffered),
    between(occurrences.dueDate, placeholder('from'), placeholder('to')),
    sql`(${occurrences.dueDate}, ${occurrences.position}) > (${placeholder('afterDay')}, ${placeholder('afterPosition')})`,
  ),
)

export async function listDueBetween(
  store: FamilyStore,
  childId: string,
  from: Day,
  to: Day,
  cursor?: string,
): Promise<Page<Occurrence>> {
  const place = readCursor(cursor)
  const start = { afterDay: place?.at.toISOString() ?? from, afterPosition: place?.position ?? 0 }
  const rows = await dueBetween(store, { childId, from, to, ...start }, DAYS_PAGE_SIZE + 1)
  return pageOf(
    rows,
    DAYS_PAGE_SIZE,
    ({ occurrence, position }) => ({ at: new Date(occurrence.dueDate), position }),
    (row) => row.occurrence,
  )
}

const awaitingReview = occurrenceQuery(
  and(
    isSubmitted,
    sql`(${occurrences.submittedAt}, ${occurrences.position}) > (${placeholder('at')}, ${placeholder('position')})`,
  ),
  occurrences.submittedAt,
)

export async function listSubmitted(
  store: FamilyStore,
  cursor?: string,
): Promise<Page<Occurrence> & { total: number }> {
  const beginning = { at: new Date(0), position: 0 }
  const rows = await awaitingReview(
    store,
    { ...(readCursor(cursor) ?? beginning) },
    REVIEWS_PAGE_SIZE + 1,
  )
  const page = pageOf(
    rows,
    REVIEWS_PAGE_SIZE,
    ({ occurrence, position }) => ({ at: occurrence.submittedAt ?? beginning.at, position }),
    (row) => row.occurrence,
  )
  const isWholeQueue = !cursor && !page.nextCursor
  const total = isWholeQueue
    ? page.items.length
    : await store.db.$count(occurrences, and(eq(occurrences.familyId, store.familyId), isSubmitted))
  return { ...page, total }
}

function isOccurrence(store: FamilyStore, ids: string[]): SQL | undefined {
  return and(eq(occurrences.familyId, store.familyId), inArray(occurrences.id, ids))
}

type DerivedField = 'icon' | 'notes' | 'checklist' | 'autoApprove' | 'availableFrom'

export type OccurrencePatch = Partial<
  Omit<Occurrence, 'id' | 'childId' | DerivedField> &
    PlanningFields & { beforeDecision: EarlierState | null }
>

const occurrenceUpdate = prepareUpdate(
  occurrences,
  and(inFamily, sql`${occurrences.id} = any(${createOpaquePlaceholder('ids', 'uuid[]')})`),
)

export async function updateOccurrences(
  store: FamilyStore,
  ids: string[],
  patch: OccurrencePatch,
): Promise<void> {
  if (ids.length === 0) return
  await occurrenceUpdate(
    store,
    { ids },
    {
      ...patch,
      title: sealText(store, patch.title),
      rejectReason: sealText(store, patch.rejectReason),
      praise: sealText(store, patch.praise),
    },
  )
}

export function updateOccurrence(
  store: FamilyStore,
  id: string,
  patch: OccurrencePatch,
): Promise<void> {
  return updateOccurrences(store, [id], patch)
}

export async function deleteOccurrences(store: FamilyStore, ids: string[]): Promise<void> {
  if (ids.length > 0) await store.db.delete(occurrences).where(isOccurrence(store, ids))
}

export async function readEarlierState(
  store: FamilyStore,
  id: string,
): Promise<EarlierState | null> {
  return only(
    await store.db
      .select({ state: occurrences.beforeDecision })
      .from(occurrences)
      .where(isOccurrence(store, [id])),
  ).state
}
