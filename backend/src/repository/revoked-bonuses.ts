import type { Day } from '@tidyjar/dates'
import type { JarSplit } from '@tidyjar/money'
import { and, asc, eq, gte, inArray } from 'drizzle-orm'
import type { StreakRule } from '../domain/bonus'
import { revokedBonuses } from './schema/streaks'
import type { FamilyStore } from './store'

export async function insertRevokedBonus(
  store: FamilyStore,
  bonus: Omit<typeof revokedBonuses.$inferInsert, 'familyId'>,
): Promise<void> {
  await store.db.insert(revokedBonuses).values({ ...bonus, familyId: store.familyId })
}

/**
 * Deletes the revoked bonus that a payment for `day` restores, and returns its split. Returns
 * undefined if there is none, or if `rule.bonusCents` has changed since.
 */
export async function takeRevokedSplit(
  { db, familyId }: FamilyStore,
  childId: string,
  rule: StreakRule,
  day: Day,
): Promise<JarSplit | undefined> {
  const earliest = db
    .select({ id: revokedBonuses.id })
    .from(revokedBonuses)
    .where(
      and(
        eq(revokedBonuses.familyId, familyId),
        eq(revokedBonuses.ruleId, rule.id),
        eq(revokedBonuses.childId, childId),
        gte(revokedBonuses.day, day),
      ),
    )
    .orderBy(asc(revokedBonuses.day))
    .limit(1)
  const [bonus] = await db
    .delete(revokedBonuses)
    .where(inArray(revokedBonuses.id, earliest))
    .returning()
  return bonus?.amountCents === rule.bonusCents ? bonus : undefined
}
