import { after, DAY_MS } from '@tidyjar/dates'
import { and, eq, exists, lte, sql, sum, type SQL } from 'drizzle-orm'
import { unwrapKey, wrapKey, type VersionedKey } from '../crypto/cipher'
import type { OpenFamily } from './families'
import { occurrences } from './schema/occurrences'
import { proofHashes, proofs } from './schema/proofs'
import { only, prepared, type FamilyStore, type Store } from './store'

type ProofRow = typeof proofs.$inferSelect

export type Proof = Omit<ProofRow, 'wrappedKey' | 'contentHash'> & { key: VersionedKey }

function openProof(store: FamilyStore, { wrappedKey, contentHash: _, ...row }: ProofRow): Proof {
  return { ...row, key: unwrapKey(store.familyKey, wrappedKey) }
}

function inFamily(store: FamilyStore, condition?: SQL): SQL | undefined {
  return and(eq(proofs.familyId, store.familyId), condition)
}

export async function insertProof(
  store: FamilyStore,
  { key, digest, ...proof }: Omit<Proof, 'id' | 'familyId' | 'decidedAt'> & { digest: string },
): Promise<string> {
  const values = {
    ...proof,
    familyId: store.familyId,
    wrappedKey: wrapKey(store.familyKey, key),
    contentHash: store.keys.hash('media', `${store.familyId}:${digest}`),
  }
  return only(await store.db.insert(proofs).values(values).returning({ id: proofs.id })).id
}

export async function findProof(store: FamilyStore, id: string): Promise<Proof | undefined> {
  const [row] = await store.db
    .select()
    .from(proofs)
    .where(inFamily(store, eq(proofs.id, id)))
  return row && openProof(store, row)
}

export async function hasProof(store: FamilyStore, occurrenceId: string): Promise<boolean> {
  return (await store.db.$count(proofs, inFamily(store, eq(proofs.occurrenceId, occurrenceId)))) > 0
}

export async function sumMediaBytes(store: FamilyStore): Promise<number> {
  const rows = await store.db
    .select({ total: sum(proofs.sizeBytes) })
    .from(proofs)
    .where(inFamily(store))
  return Number(only(rows).total)
}

/** Also deletes the proofs that it replaced, which no screen shows and so nobody else could delete. */
export async function deleteProof(store: FamilyStore, proof: Proof): Promise<void> {
  const isSameOrEarlier = and(
    eq(proofs.occurrenceId, proof.occurrenceId),
    lte(proofs.uploadedAt, proof.uploadedAt),
  )
  await store.db.delete(proofs).where(inFamily(store, isSameOrEarlier))
}

const markDecidedStatement = prepared((db) => {
  const { placeholder } = sql
  const { familyId, childId, contentHash } = proofs
  const decided = db.$with('decided').as(
    db
      .update(proofs)
      .set({
        decidedAt: sql`${placeholder('decidedAt')}`,
        expiresAt: sql`${placeholder('expiresAt')}`,
      })
      .where(and(eq(familyId, placeholder('familyId')), eq(proofs.id, placeholder('id'))))
      .returning({ familyId, childId, contentHash }),
  )
  return db
    .with(decided)
    .insert(proofHashes)
    .select(db.select().from(decided))
    .onConflictDoNothing()
})

/** Starts the proof's retention period, and saves its hash for `isPhotoSentBefore`. */
export async function markProofDecided(
  store: Store & OpenFamily,
  id: string,
  decidedAt: Date,
): Promise<void> {
  const expiresAt = after(decidedAt, store.family.mediaRetentionDays * DAY_MS)
  await markDecidedStatement(store).execute({ familyId: store.familyId, id, decidedAt, expiresAt })
}

/** Applies a new retention time to the proofs that are already decided. */
export async function rescheduleProofs(store: FamilyStore, retentionDays: number): Promise<void> {
  await store.db
    .update(proofs)
    .set({ expiresAt: sql`${proofs.decidedAt} + ${retentionDays} * interval '24 hours'` })
    .where(inFamily(store, sql`${proofs.decidedAt} is not null`))
}

export async function listFamiliesWithExpiredProofs(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db
    .selectDistinct({ id: proofs.familyId })
    .from(proofs)
    .where(lte(proofs.expiresAt, now))
  return rows.map((row) => row.id)
}

export async function extendWaitingProofs(
  store: FamilyStore,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  const waiting = store.db
    .select({ id: occurrences.id })
    .from(occurrences)
    .where(and(eq(occurrences.proofId, proofs.id), eq(occurrences.status, 'submitted')))
  await store.db
    .update(proofs)
    .set({ expiresAt })
    .where(inFamily(store, and(lte(proofs.expiresAt, now), exists(waiting))))
}

export function deleteExpiredProofs(store: FamilyStore, now: Date): Promise<{ childId: string }[]> {
  return store.db
    .delete(proofs)
    .where(inFamily(store, lte(proofs.expiresAt, now)))
    .returning({ childId: proofs.childId })
}
