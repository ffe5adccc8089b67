import { and, eq, exists, ne, not, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { occurrences } from './schema/occurrences'
import { proofHashes, proofs } from './schema/proofs'
import { prepared, type FamilyStore } from './store'

const { placeholder } = sql
const duplicates = alias(proofs, 'duplicates')
const submissions = alias(occurrences, 'submissions')

/** A condition on `proofs`: the same file was reviewed, or belongs to another submission. */
function hasDuplicate(db: FamilyStore['db']): SQL {
  const reviewedMatch = db
    .select({ childId: proofHashes.childId })
    .from(proofHashes)
    .where(
      and(
        eq(proofHashes.familyId, proofs.familyId),
        eq(proofHashes.contentHash, proofs.contentHash),
      ),
    )
  // The join leaves out the uploads of a retry, to which no occurrence refers.
  const submittedMatch = db
    .select({ id: duplicates.id })
    .from(duplicates)
    .innerJoin(submissions, eq(submissions.proofId, duplicates.id))
    .where(
      and(
        eq(duplicates.familyId, proofs.familyId),
        eq(duplicates.contentHash, proofs.contentHash),
        ne(duplicates.occurrenceId, proofs.occurrenceId),
      ),
    )
  return sql`(${exists(reviewedMatch)} or ${exists(submittedMatch)})`
}

const repeatedProofQuery = prepared((db) =>
  db
    .select({ id: proofs.id })
    .from(proofs)
    .where(
      and(
        eq(proofs.familyId, placeholder('familyId')),
        eq(proofs.id, placeholder('proofId')),
        hasDuplicate(db),
      ),
    ),
)

export async function isPhotoSentBefore(store: FamilyStore, proofId: string): Promise<boolean> {
  const rows = await repeatedProofQuery(store).execute({ familyId: store.familyId, proofId })
  return rows.length > 0
}

/** After a take-back, clears `samePhoto` on the waiting submissions that have no duplicate left. */
export async function clearStalePhotoMarks({ db, familyId }: FamilyStore): Promise<void> {
  const uniqueProof = db
    .select({ id: proofs.id })
    .from(proofs)
    .where(and(eq(proofs.id, occurrences.proofId), not(hasDuplicate(db))))
  await db
    .update(occurrences)
    .set({ samePhoto: false })
    .where(
      and(
        eq(occurrences.familyId, familyId),
        eq(occurrences.status, 'submitted'),
        eq(occurrences.samePhoto, true),
        exists(uniqueProof),
      ),
    )
}
