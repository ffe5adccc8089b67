import type { Day } from '@tidyjar/dates'
import type { JarSplit } from '@tidyjar/money'
import {
  and,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  lt,
  lte,
  sql,
} from 'drizzle-orm'
import type { BonusRule, LostBonuses, StreakRule } from '../domain/bonus'
import type { StreakDay } from '../domain/streak'
import { paidBonuses, revokedBonuses, streakDays, streakRules } from './schema/streaks'
import { prepared, type FamilyStore } from './store'

export interface BonusRuleState extends BonusRule {
  /** Whether an undo revoked a payment that this run or a later one could restore. */
  hasRevoked: boolean
}

export interface BonusPayment extends JarSplit {
  day: Day
  amountCents: number
}

const rulesWithPayments = prepared((db) => {
  const childId = sql.placeholder('childId')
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
        eq(streakDays.childId, childId),
        between(streakDays.day, runStart, settledThrough),
        lt(streakDays.day, streakRules.countsFrom),
      ),
    )
    .orderBy(desc(streakDays.day))
    .limit(1)
  const paidLater = db
    .select({ day: sql`${paidBonuses.day}::text` })
    .from(paidBonuses)
    .where(and(counted, gt(paidBonuses.day, settledThrough)))
  const revoked = db
    .select({ id: revokedBonuses.id })
    .from(revokedBonuses)
    .where(
      and(
        eq(revokedBonuses.ruleId, streakRules.id),
        eq(revokedBonuses.childId, childId),
        gte(revokedBonuses.day, runStart),
      ),
    )
  return db
    .select({
      ...getTableColumns(streakRules),
      hasRevoked: sql<boolean>`exists ${revoked}`,
      lengthBeforeRule: sql<number>`coalesce(${lengthBeforeRule}, 0)`,
      paidEarlier: db.$count(
        paidBonuses,
        and(counted, between(paidBonuses.day, runStart, settledThrough)),
      ),
      paidLater: sql<Day[]>`array${paidLater}`,
    })
    .from(streakRules)
    .where(eq(streakRules.familyId, sql.placeholder('familyId')))
    .orderBy(asc(streakRules.days), asc(streakRules.startedAt))
})

/** Each rule, with what it has paid this child up to the unchanged day and after it. */
export function listBonusRules(
  store: FamilyStore,
  childId: string,
  unchanged: StreakDay,
): Promise<BonusRuleState[]> {
  return rulesWithPayments(store).execute({
    familyId: store.familyId,
    childId,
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

/** Returns the deleted payments, oldest first. */
export async function deletePaidBonuses(
  { db, familyId }: FamilyStore,
  childId: string,
  ruleId: string,
  { nextRun, count, lostMarks }: LostBonuses,
): Promise<BonusPayment[]> {
  const lost = db
    .select({ id: paidBonuses.id })
    .from(paidBonuses)
    .where(
      and(
        eq(paidBonuses.familyId, familyId),
        eq(paidBonuses.ruleId, ruleId),
        eq(paidBonuses.childId, childId),
        nextRun ? lt(paidBonuses.day, nextRun) : undefined,
      ),
    )
    .orderBy(
      desc(sql`${paidBonuses.day} = any(${sql.param(lostMarks)})`),
      desc(paidBonuses.day),
      desc(paidBonuses.position),
    )
    .limit(count)
  const rows = await db.delete(paidBonuses).where(inArray(paidBonuses.id, lost)).returning()
  return rows
    .map(({ day, amountCents, saveCents, giveCents }) => ({
      day,
      amountCents,
      saveCents,
      giveCents,
    }))
    .toSorted((first, second) => first.day.localeCompare(second.day))
}

/** Parts a rule from its payments for `firstDay` and later, which a rule that starts now could repeat. */
export async function releasePaidBonuses(
  { db, familyId }: FamilyStore,
  ruleId: string,
  firstDay: Day,
  releasedAt: Date,
): Promise<void> {
  await db
    .update(paidBonuses)
    .set({ ruleId: null, releasedAt })
    .where(
      and(
        eq(paidBonuses.familyId, familyId),
        eq(paidBonuses.ruleId, ruleId),
        gte(paidBonuses.day, firstDay),
      ),
    )
}

/** Hands a rule the payment that a forerunner made for this day, if there is one. */
export async function inheritPaidBonus(
  { db, familyId }: FamilyStore,
  childId: string,
  rule: StreakRule,
  day: Day,
): Promise<boolean> {
  const released = db
    .select({ id: paidBonuses.id })
    .from(paidBonuses)
    .where(
      and(
        eq(paidBonuses.familyId, familyId),
        eq(paidBonuses.childId, childId),
        eq(paidBonuses.day, day),
        lte(paidBonuses.releasedAt, rule.startedAt),
      ),
    )
    .orderBy(desc(paidBonuses.releasedAt))
    .limit(1)
  const { rowCount } = await db
    .update(paidBonuses)
    .set({ ruleId: rule.id, releasedAt: null })
    .where(inArray(paidBonuses.id, released))
  return rowCount === 1
}
