import type { OccurrenceStatus } from '@tidyjar/api/inputs/occurrence'
import type { Day } from '@tidyjar/dates'
import { and, asc, between, count, eq, sql } from 'drizzle-orm'
import { children } from './schema/children'
import { occurrences } from './schema/occurrences'
import { prepared, type FamilyStore } from './store'

export interface StatusCount {
  childId: string
  /** With `status`, null in the single row of a child who has no occurrences in the range. */
  day: Day | null
  status: OccurrenceStatus | null
  count: number
}

// An extra job that lapsed is not held against the child.
const status = sql<OccurrenceStatus | null>`case when ${occurrences.assignment} = 'claim' and ${occurrences.status} = 'missed' then 'excused' else ${occurrences.status} end`

const statusCounts = prepared((db) =>
  db
    .select({
      childId: children.id,
      day: occurrences.dueDate,
      status,
      count: count(occurrences.id),
    })
    .from(children)
    .leftJoin(
      occurrences,
      and(
        eq(occurrences.childId, children.id),
        between(occurrences.dueDate, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .where(eq(children.familyId, sql.placeholder('familyId')))
    .groupBy(children.id, occurrences.dueDate, status)
    .orderBy(asc(children.position)),
)

/** Counts each child's occurrences by due date and status, from `from` to `to` inclusive. */
export function countByDayAndStatus(
  store: FamilyStore,
  from: Day,
  to: Day,
): Promise<StatusCount[]> {
  return statusCounts(store).execute({ familyId: store.familyId, from, to })
}
