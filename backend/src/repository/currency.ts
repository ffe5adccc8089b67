import { decimalsOf, getGoalLimitCents, limitCentsOf } from '@tidyjar/money'
import { and, eq, gt, sql, type SQL } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import { activity } from './schema/activity'
import { allowances } from './schema/allowances'
import { goals } from './schema/goals'
import { interestRules } from './schema/interest-rules'
import { occurrences } from './schema/occurrences'
import { streakRules } from './schema/streaks'
import { tasks } from './schema/tasks'
import type { FamilyStore } from './store'

/**
 * Keeps each amount at the number that was typed, so 2.00 dollars become 2 yen or 2.000 dinars. It
 * is rounded to the new currency's decimals and capped at its limit, and never falls to nothing.
 */
export async function restateAmounts(store: FamilyStore, from: string, to: string): Promise<void> {
  const shift = decimalsOf(to) - decimalsOf(from)
  const restated = (cents: PgColumn, limitCents: number): SQL =>
    sql`least(greatest(round(${cents} * 10.0 ^ ${shift}::int), 1), ${limitCents})`

  async function restate<Field extends string>(
    table: PgTable & Record<NoInfer<Field> | 'familyId', PgColumn>,
    field: Field,
    limitCents = limitCentsOf(to),
  ): Promise<void> {
    await store.db
      .update<PgTable>(table)
      .set({ [field]: restated(table[field], limitCents) })
      .where(and(eq(table.familyId, store.familyId), gt(table[field], 0)))
  }

  await restate(tasks, 'rewardCents')
  await restate(occurrences, 'rewardCents')
  await restate(allowances, 'amountCents')
  await restate(interestRules, 'capCents')
  await restate(goals, 'priceCents', getGoalLimitCents(to))
  await restate(streakRules, 'bonusCents')
  await restate(activity, 'amountCents')
}
