import { eq, sql } from 'drizzle-orm'
import { consentCodes } from './schema/families'
import type { FamilyStore } from './store'

function hashCode(store: FamilyStore, code: string): Buffer {
  return store.keys.hash('consent-code', store.familyId + code)
}

export async function replaceConsentCode(
  store: FamilyStore,
  code: string,
  expiresAt: Date,
): Promise<void> {
  const fresh = { codeHash: hashCode(store, code), failedAttempts: 0, expiresAt }
  await store.db
    .insert(consentCodes)
    .values({ familyId: store.familyId, ...fresh })
    .onConflictDoUpdate({ target: consentCodes.familyId, set: fresh })
}

export async function compareConsentCode(
  store: FamilyStore,
  code: string,
): Promise<{ matches: boolean; failedAttempts: number; expiresAt: Date } | undefined> {
  const [row] = await store.db
    .select()
    .from(consentCodes)
    .where(eq(consentCodes.familyId, store.familyId))
  return row && { ...row, matches: row.codeHash.equals(hashCode(store, code)) }
}

export async function countConsentFailure(store: FamilyStore): Promise<void> {
  await store.db
    .update(consentCodes)
    .set({ failedAttempts: sql`${consentCodes.failedAttempts} + 1` })
    .where(eq(consentCodes.familyId, store.familyId))
}

export async function deleteConsentCode(store: FamilyStore): Promise<void> {
  await store.db.delete(consentCodes).where(eq(consentCodes.familyId, store.familyId))
}
