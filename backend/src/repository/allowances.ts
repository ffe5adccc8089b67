import { and, eq, lte, sql } from 'drizzle-orm'
import { allowances } from './schema/allowances'
import { createPlaceholders, only, prepared, type FamilyStore, type Store } from './store'

export type Allowance = typeof allowances.$inferSelect

const ofFamily = prepared((db) =>
  db
    .select()
    .from(allowances)
    .where(
      and(
        eq(allowances.familyId, sql.placeholder('familyId')),
        eq(allowances.childId, sql`coalesce(${sql.placeholder('childId')}, ${allowances.childId})`),
      ),
    ),
)

/** Every child's, or only that of the one named. */
export function listAllowances(
  store: FamilyStore,
  childId: string | null = null,
): Promise<Allowance[]> {
  return ofFamily(store).execute({ familyId: store.familyId, childId })
}

const allowanceUpsert = prepared((db) => {
  const terms = createPlaceholders([
    'amountCents',
    'frequency',
    'dayOfPeriod',
    'lastPaidDay',
    'nextDay',
    'nextRunAt',
  ])
  return db
    .insert(allowances)
    .values({ ...createPlaceholders(['familyId', 'childId']), ...terms })
    .onConflictDoUpdate({ target: [allowances.familyId, allowances.childId], set: terms })
    .returning()
})

export async function saveAllowance(
  store: FamilyStore,
  allowance: Omit<Allowance, 'id' | 'familyId'>,
): Promise<Allowance> {
  return only(await allowanceUpsert(store).execute({ ...allowance, familyId: store.familyId }))
}

export async function listFamiliesOwingAllowance(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .selectDistinct({ familyId: allowances.familyId })
    .from(allowances)
    .where(lte(allowances.nextRunAt, now))
  return rows.map((row) => row.familyId)
}
