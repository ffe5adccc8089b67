import { and, eq, lte, sql } from 'drizzle-orm'
import { allowances } from './schema/allowances'
import { only, prepared, type FamilyStore, type Store } from './store'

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

export async function saveAllowance(
  store: FamilyStore,
  allowance: Omit<Allowance, 'id' | 'familyId'>,
): Promise<Allowance> {
  return only(
    await store.db
      .insert(allowances)
      .values({ ...allowance, familyId: store.familyId })
      .onConflictDoUpdate({ target: [allowances.familyId, allowances.childId], set: allowance })
      .returning(),
  )
}

export async function listFamiliesOwingAllowance(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .selectDistinct({ familyId: allowances.familyId })
    .from(allowances)
    .where(lte(allowances.nextRunAt, now))
  return rows.map((row) => row.familyId)
}
