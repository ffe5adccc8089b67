import { eq, sql } from 'drizzle-orm'
import { newKey, seal, unseal, type VersionedKey } from '../crypto/cipher'
import { unwrapWithMasterKey } from '../crypto/master-keys'
import { wrapWithActiveMasterKey } from './master-key'
import { families } from './schema/families'
import { only, prepared, prepareUpdate, sealText, type FamilyStore, type Store } from './store'

type FamilyRow = typeof families.$inferSelect

export type Family = Omit<FamilyRow, 'name' | 'wrappedKey'> & { name: string }

/** Spread over a `Store`, this makes a `FamilyStore`. */
export interface OpenFamily {
  family: Family
  familyId: string
  familyKey: VersionedKey
}

export function openFamily(store: Store, { wrappedKey, ...row }: FamilyRow): OpenFamily {
  const familyKey = unwrapWithMasterKey(store.keys, wrappedKey)
  return {
    familyId: row.id,
    familyKey,
    family: { ...row, name: unseal(familyKey, row.name).toString() },
  }
}

export async function insertFamily(
  store: Store,
  family: Pick<
    Family,
    'name' | 'currency' | 'timeZone' | 'ownerParentId' | 'nextDayAt' | 'createdAt'
  >,
): Promise<OpenFamily> {
  const key = newKey()
  const values = {
    ...family,
    name: seal(key, family.name),
    wrappedKey: await wrapWithActiveMasterKey(store, key),
  }
  return openFamily(store, only(await store.db.insert(families).values(values).returning()))
}

const lockedFamily = prepared((db) =>
  db
    .select()
    .from(families)
    .where(eq(families.id, sql.placeholder('familyId')))
    .for('no key update'),
)

export async function lockFamily(store: Store, familyId: string): Promise<OpenFamily | undefined> {
  const [row] = await lockedFamily(store).execute({ familyId })
  return row && openFamily(store, row)
}

const familyUpdate = prepareUpdate(families, eq(families.id, sql.placeholder('familyId')))

export function updateFamily(store: FamilyStore, patch: Partial<Family>): Promise<void> {
  return familyUpdate(store, {}, { ...patch, name: sealText(store, patch.name) })
}
