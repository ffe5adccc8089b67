import type { OccurrenceStatus } from '@tidyjar/api/inputs/occurrence'
import type { Day } from '@tidyjar/dates'
import { and, asc, between, count, eq, sql } from 'drizzle-orm'
import { children } from './schema/children'
import { occurrences } from './schema/occurrences'
import { prepared, type FamilyStore } from './store'

export interface StatusCount {
  day: Day
  status: OccurrenceStatus
  count: number
}

// An extra job that lapsed is not held against the child.
const status = sql`case when ${occurrences.assignment} = 'claim' and ${occurrences.status} = 'missed' then 'excused' else ${occurrences.status} end`

const statusCounts = prepared((db) => {
  const counts = db
    .select({
      day: sql`${occurrences.dueDate}`.as('day'),
      status: status.as('status'),
      count: count().as('count'),
    })
    .from(occurrences)
    .where(
      and(
        eq(occurrences.childId, children.id),
        between(occurrences.dueDate, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .groupBy(occurrences.dueDate, status)
  return db
    .select({
      childId: children.id,
      counts: sql<
        StatusCount[]
      >`(select coalesce(json_agg(counts), '[]') from ${counts} as counts)`,
    })
    .from(children)
    .where(eq(children.familyId, sql.placeholder('familyId')))
    .orderBy(asc(children.position))
})

/** Counts each child's occurrences by due date and status, from `from` to `to` inclusive. */
export function countByDayAndStatus(
  store: FamilyStore,
  from: Day,
  to: Day,
): Promise<{ childId: string; counts: StatusCount[] }[]> {
  return statusCounts(store).execute({ familyId: store.familyId, from, to })
}
