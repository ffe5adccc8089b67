import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm'
import { mediaFiles } from './schema/proofs'
import type { Store } from './store'

export async function holdFiles(store: Store, storageKey: string, heldUntil: Date): Promise<void> {
  await store.db.insert(mediaFiles).values({ storageKey, heldUntil })
}

/** Fails if the hold has lapsed, since the sweep may then have removed the files. */
export async function attachFiles(
  store: Store,
  storageKey: string,
  proofId: string,
): Promise<boolean> {
  const { rowCount } = await store.db
    .update(mediaFiles)
    .set({ proofId, heldUntil: null })
    .where(and(eq(mediaFiles.storageKey, storageKey), isNotNull(mediaFiles.heldUntil)))
  return rowCount === 1
}

export async function endLapsedHolds(store: Store, now: Date): Promise<void> {
  await store.db
    .update(mediaFiles)
    .set({ heldUntil: null })
    .where(and(isNull(mediaFiles.proofId), lte(mediaFiles.heldUntil, now)))
}

const isDiscarded = and(isNull(mediaFiles.proofId), isNull(mediaFiles.heldUntil))

/** Gives the files up, and says so, unless a proof has them. */
export async function releaseFiles(store: Store, storageKey: string): Promise<boolean> {
  const { rowCount } = await store.db
    .insert(mediaFiles)
    .values({ storageKey })
    .onConflictDoUpdate({
      target: mediaFiles.storageKey,
      set: { heldUntil: null },
      setWhere: isNull(mediaFiles.proofId),
    })
  return rowCount === 1
}

export async function listDiscardedFiles(store: Store): Promise<string[]> {
  const rows = await store.db.select().from(mediaFiles).where(isDiscarded)
  return rows.map((row) => row.storageKey)
}

export async function forgetFiles(store: Store, storageKey: string): Promise<void> {
  await store.db.delete(mediaFiles).where(eq(mediaFiles.storageKey, storageKey))
}
