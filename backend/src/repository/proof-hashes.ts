import { and, eq, exists, ne, or, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { occurrences } from './schema/occurrences'
import { proofHashes, proofs } from './schema/proofs'
import { prepared, type FamilyStore } from './store'

const { placeholder } = sql
const duplicates = alias(proofs, 'duplicates')

const repeatedProofQuery = prepared((db) => {
  const reviewedMatch = db
    .select({ childId: proofHashes.childId })
    .from(proofHashes)
    .where(
      and(
        eq(proofHashes.familyId, proofs.familyId),
        eq(proofHashes.contentHash, proofs.contentHash),
      ),
    )
  // The join leaves out uploads that were retried or taken back: no occurrence refers to them.
  const submittedMatch = db
    .select({ id: duplicates.id })
    .from(duplicates)
    .innerJoin(occurrences, eq(occurrences.proofId, duplicates.id))
    .where(
      and(
        eq(duplicates.familyId, proofs.familyId),
        eq(duplicates.contentHash, proofs.contentHash),
        ne(duplicates.occurrenceId, proofs.occurrenceId),
      ),
    )
  return db
    .select({ id: proofs.id })
    .from(proofs)
    .where(
      and(
        eq(proofs.familyId, placeholder('familyId')),
        eq(proofs.id, placeholder('proofId')),
        or(exists(reviewedMatch), exists(submittedMatch)),
      ),
    )
})

/** True if the family has reviewed the file of `proofId` before, or has it in another submission. */
export async function isPhotoSentBefore(store: FamilyStore, proofId: string): Promise<boolean> {
  const rows = await repeatedProofQuery(store).execute({ familyId: store.familyId, proofId })
  return rows.length > 0
}
