import { and, eq, lte } from 'drizzle-orm'
import type { Attempts } from '../domain/lockout'
import { joinAttempts, joinCodes } from './schema/sessions'
import { only, type FamilyStore, type Store } from './store'

export type JoinCode = typeof joinCodes.$inferSelect

/** Ends the child's earlier code. Says no if another child happens to hold the same one. */
export async function replaceJoinCode(
  store: FamilyStore,
  childId: string,
  code: string,
  expiresAt: Date,
): Promise<boolean> {
  await deleteJoinCode(store, childId)
  const inserted = await store.db
    .insert(joinCodes)
    .values({
      familyId: store.familyId,
      childId,
      codeHash: store.keys.hash('join-code', code),
      failedAttempts: 0,
      expiresAt,
    })
    .onConflictDoNothing()
  return inserted.rowCount === 1
}

export async function findJoinCode(store: Store, code: string): Promise<JoinCode | undefined> {
  const [row] = await store.db
    .select()
    .from(joinCodes)
    .where(eq(joinCodes.codeHash, store.keys.hash('join-code', code)))
  return row
}

export async function updateJoinCode(
  store: FamilyStore,
  childId: string,
  patch: Partial<JoinCode>,
): Promise<void> {
  await store.db
    .update(joinCodes)
    .set(patch)
    .where(and(eq(joinCodes.familyId, store.familyId), eq(joinCodes.childId, childId)))
}

export async function deleteJoinCode(store: FamilyStore, childId: string): Promise<void> {
  await store.db
    .delete(joinCodes)
    .where(and(eq(joinCodes.familyId, store.familyId), eq(joinCodes.childId, childId)))
}

/** The lock makes one device's simultaneous guesses count one by one. */
export async function lockDeviceAttempts(
  store: Store,
  deviceId: string,
  now: Date,
): Promise<Attempts> {
  const rows = await store.db
    .insert(joinAttempts)
    .values({ deviceHash: store.keys.hash('device', deviceId), triedAt: now })
    .onConflictDoUpdate({ target: joinAttempts.deviceHash, set: { triedAt: now } })
    .returning()
  return only(rows)
}

export async function saveDeviceAttempts(
  store: Store,
  deviceId: string,
  attempts: Attempts,
): Promise<void> {
  await store.db
    .update(joinAttempts)
    .set(attempts)
    .where(eq(joinAttempts.deviceHash, store.keys.hash('device', deviceId)))
}

export async function deleteDeviceAttempts(store: Store, deviceId: string): Promise<void> {
  await store.db
    .delete(joinAttempts)
    .where(eq(joinAttempts.deviceHash, store.keys.hash('device', deviceId)))
}

export async function deleteAttemptsBefore(store: Store, instant: Date): Promise<void> {
  await store.db.delete(joinAttempts).where(lte(joinAttempts.triedAt, instant))
}
