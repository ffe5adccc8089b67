import type { Day } from '@tidyjar/dates'
import { and, asc, between, desc, eq, gt, gte, lt, ne, sql } from 'drizzle-orm'
import type { BonusRule, PaidBonus } from '../domain/bonus'
import type { DayResult, StreakDay } from '../domain/streak'
import { occurrences } from './schema/occurrences'
import { paidBonuses, streakDays, streakRules } from './schema/streaks'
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
    })
    .from(occurrences)
    .where(
      and(
        eq(occurrences.familyId, familyId),
        eq(occurrences.childId, childId),
        between(occurrences.dueDate, from, sql.placeholder('to')),
        ne(occurrences.status, 'excused'),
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

const rulesWithPayments = prepared((db) => {
  const settledThrough = sql.placeholder('settledThrough')
  const runStart = sql.placeholder('runStart')
  const counted = and(
    eq(paidBonuses.ruleId, streakRules.id),
    eq(paidBonuses.childId, childId),
    gte(paidBonuses.day, streakRules.countsFrom),
  )
  const lengthBeforeRule = db
    .select({ length: streakDays.length })
    .from(streakDays)
    .where(
      and(
        ofChild,
        between(streakDays.day, runStart, settledThrough),
        lt(streakDays.day, streakRules.countsFrom),
      ),
    )
    .orderBy(desc(streakDays.day))
    .limit(1)
  const paidLater = db
    .select({
      bonus: sql`json_build_object('id', ${paidBonuses.id}, 'day', ${paidBonuses.day}, 'amountCents', ${paidBonuses.amountCents})`,
    })
    .from(paidBonuses)
    .where(and(counted, gt(paidBonuses.day, settledThrough)))
    .orderBy(asc(paidBonuses.day))
  return db
    .select({
      id: streakRules.id,
      days: streakRules.days,
      bonusCents: streakRules.bonusCents,
      repeatable: streakRules.repeatable,
      countsFrom: streakRules.countsFrom,
      lengthBeforeRule: sql<number>`coalesce(${lengthBeforeRule}, 0)`,
      paidEarlier: db.$count(
        paidBonuses,
        and(counted, between(paidBonuses.day, runStart, settledThrough)),
      ),
      paidLater: sql<PaidBonus[]>`array${paidLater}`,
    })
    .from(streakRules)
    .where(eq(streakRules.familyId, familyId))
    .orderBy(asc(streakRules.days))
})

/** Each rule, with what it has paid this child up to the unchanged day and after it. */
export function listBonusRules(
  store: FamilyStore,
  child: string,
  unchanged: StreakDay,
): Promise<BonusRule[]> {
  return rulesWithPayments(store).execute({
    familyId: store.familyId,
    childId: child,
    runStart: unchanged.runStart,
    settledThrough: unchanged.day,
  })
}

export async function insertPaidBonus(
  store: FamilyStore,
  bonus: Omit<typeof paidBonuses.$inferInsert, 'familyId'>,
): Promise<void> {
  await store.db.insert(paidBonuses).values({ ...bonus, familyId: store.familyId })
}

export async function deletePaidBonus(store: FamilyStore, id: string): Promise<void> {
  await store.db
    .delete(paidBonuses)
    .where(and(eq(paidBonuses.familyId, store.familyId), eq(paidBonuses.id, id)))
}
