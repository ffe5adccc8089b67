import type { Day } from '@tidyjar/dates'
import { and, asc, between, desc, eq, gte, lt, ne, notInArray, sql } from 'drizzle-orm'
import type { DayResult, StreakDay } from '../domain/streak'
import type { ChildRecord } from './children'
import { children } from './schema/children'
import { occurrences } from './schema/occurrences'
import { streakDays } from './schema/streaks'
import { createPlaceholders, prepared, type FamilyStore } from './store'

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

const streakUpdate = prepared((db) => {
  const newDays = sql`json_to_recordset(${sql.placeholder('days')})
    as new_days(day date, state text, "runStart" date, "openDay" date, length int, best int)`
  const removal = db
    .$with('removal')
    .as(
      db
        .delete(streakDays)
        .where(
          and(
            ofChild,
            gte(streakDays.day, from),
            notInArray(streakDays.day, sql`(select day from ${newDays})`),
          ),
        ),
    )
  const childUpdate = db.$with('child_update').as(
    db
      .update(children)
      .set(createPlaceholders(['currentStreak', 'bestStreak', 'streakOpenDay']))
      .where(and(eq(children.familyId, familyId), eq(children.id, childId))),
  )
  return db
    .with(removal, childUpdate)
    .insert(streakDays)
    .select(sql`select ${familyId}, ${childId}, new_days.* from ${newDays}`)
    .onConflictDoUpdate({
      target: [streakDays.childId, streakDays.day],
      set: {
        state: sql`excluded.state`,
        runStart: sql`excluded.run_start`,
        openDay: sql`excluded.open_day`,
        length: sql`excluded.length`,
        best: sql`excluded.best`,
      },
    })
})

/** Replaces the stored days from `firstDay` on, and writes `summary` to the child's row. */
export async function saveStreak(
  store: FamilyStore,
  child: string,
  firstDay: Day,
  days: StreakDay[],
  summary: Pick<ChildRecord, 'currentStreak' | 'bestStreak' | 'streakOpenDay'>,
): Promise<void> {
  await streakUpdate(store).execute({
    familyId: store.familyId,
    childId: child,
    from: firstDay,
    days: JSON.stringify(days),
    ...summary,
  })
}
