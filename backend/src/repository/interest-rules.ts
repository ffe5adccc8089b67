import { eq, lte } from 'drizzle-orm'
import { interestRules } from './schema/interest-rules'
import { only, type FamilyStore, type Store } from './store'

export type InterestRule = typeof interestRules.$inferSelect

export function listInterestRules(store: FamilyStore): Promise<InterestRule[]> {
  return store.db.select().from(interestRules).where(eq(interestRules.familyId, store.familyId))
}

export async function saveInterestRule(
  store: FamilyStore,
  rule: Omit<InterestRule, 'id' | 'familyId'>,
): Promise<InterestRule> {
  const rows = await store.db
    .insert(interestRules)
    .values({ ...rule, familyId: store.familyId })
    .onConflictDoUpdate({ target: [interestRules.familyId, interestRules.childId], set: rule })
    .returning()
  return only(rows)
}

export async function listFamiliesOwingInterest(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .selectDistinct({ familyId: interestRules.familyId })
    .from(interestRules)
    .where(lte(interestRules.nextRunAt, now))
  return rows.map((row) => row.familyId)
}
