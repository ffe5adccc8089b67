import type { Day } from '@tidyjar/dates'
import { and, asc, between, desc, eq, gte, lt, ne, sql } from 'drizzle-orm'
import type { DayResult, StreakDay } from '../domain/streak'
import { occurrences } from './schema/occurrences'
import { streakDays } from './schema/streaks'
import { prepared, type FamilyStore } from './store'

const familyId = sql.placeholder('familyId')
const childId = sql.placeholder('childId')
const from = sql.placeholder('from')

const results = prepared((db) =>
  db
    .select({
      day: occurrences.dueDate,
      anyMissed: sql<boolean>`bool_or(${occurrences.status} = 'missed')`,
      allApproved: sql<boolean>`bool_and(${occurrences.status} = 'approved')`,
      allSent: sql<boolean>`bool_and(${occurrences.status} in ('submitted', 'approved'))`,
    })
    .from(occurrences)
    .where(
      and(
        eq(occurrences.familyId, familyId),
        eq(occurrences.childId, childId),
        between(occurrences.dueDate, from, sql.placeholder('to')),
        ne(occurrences.status, 'excused'),
        ne(occurrences.assignment, 'claim'),
      ),
    )
    .groupBy(occurrences.dueDate)
    .orderBy(asc(occurrences.dueDate)),
)

export function listDayResults(
  store: FamilyStore,
  child: string,
  firstDay: Day,
  to: Day,
): Promise<DayResult[]> {
  return results(store).execute({ familyId: store.familyId, childId: child, from: firstDay, to })
}

const ofChild = and(eq(streakDays.familyId, familyId), eq(streakDays.childId, childId))

const standings = prepared((db) => {
  const { day, state, runStart, openDay, length, best } = streakDays
  const dayBefore = db
    .select({ day })
    .from(streakDays)
    .where(and(ofChild, lt(day, from)))
    .orderBy(desc(day))
    .limit(1)
  return db
    .select({ day, state, runStart, openDay, length, best })
    .from(streakDays)
    .where(and(ofChild, gte(day, sql`coalesce(${dayBefore}, ${from})`)))
    .orderBy(asc(day))
})

/** The stored days from `firstDay` on, led by the last one before it. */
export function listStreakDays(
  store: FamilyStore,
  child: string,
  firstDay: Day,
): Promise<StreakDay[]> {
  return standings(store).execute({ familyId: store.familyId, childId: child, from: firstDay })
}

export async function replaceStreakDays(
  store: FamilyStore,
  child: string,
  firstDay: Day,
  days: StreakDay[],
): Promise<void> {
  await store.db
    .delete(streakDays)
    .where(
      and(
        eq(streakDays.familyId, store.familyId),
        eq(streakDays.childId, child),
        gte(streakDays.day, firstDay),
      ),
    )
  if (days.length === 0) return
  await store.db
    .insert(streakDays)
    .values(days.map((day) => ({ ...day, familyId: store.familyId, childId: child })))
}
