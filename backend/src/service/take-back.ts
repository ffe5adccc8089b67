import { hasExpired, type Occurrence } from '../domain/occurrence'
import { Refusal } from '../domain/refusal'
import { UNSUBMITTED } from '../domain/submission'
import { updateOccurrence } from '../repository/occurrences'
import { clearStalePhotoMarks } from '../repository/proof-hashes'
import { deleteProof, findProof } from '../repository/proofs'
import type { ChildContext } from './access'
import { catchUpDay } from './day-start'
import { eraseFiles } from './media-retention'
import { viewOccurrence } from './occurrences'
import { settleStreaks } from './planning'
import { replanReopened, viewReopened } from './reopening'
import { settleStreak } from './streaks'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/** Returns the occurrence to `todo`, or closes it if its deadline has passed. */
async function reopenOccurrence(change: Change, occurrence: Occurrence): Promise<void> {
  const { id, childId, dueDate } = occurrence
  const patch = { ...UNSUBMITTED, takenBackAt: change.now }
  const isExpired = hasExpired({ ...occurrence, ...patch }, change.now)
  const status = isExpired ? 'missed' : 'todo'
  await updateOccurrence(change, id, { ...patch, status, closedAt: isExpired ? change.now : null })
  const { childIds, revised } = await replanReopened(change, occurrence, status)
  await settleStreak(change, childId, dueDate)
  await settleStreaks(change, childIds, revised)
}

/** Withdraws a submission that no parent has reviewed, and deletes its media. */
export async function takeBackSubmission(context: ChildContext, id: string): Promise<Occurrence> {
  const { occurrence, storageKey } = await changeFamily(context, async (change) => {
    await catchUpDay(change)
    const submission = await viewOccurrence(change, id)
    const { childId, status, proofId, title } = submission
    await touchChild(change, childId)
    if (status === 'approved' || status === 'rejected') {
      throw new Refusal('conflict', 'schedule.errors.ALREADY_REVIEWED')
    }
    if (status !== 'submitted') {
      if (submission.takenBackAt) return { occurrence: submission }
      throw new Refusal('conflict', 'schedule.errors.NOTHING_TO_TAKE_BACK')
    }
    const proof = proofId ? await findProof(change, proofId) : undefined
    if (proof) {
      await deleteProof(change, proof)
      await clearStalePhotoMarks(change)
    }
    await recordActivity(change, { kind: 'takenBack', childId, subject: title })
    await reopenOccurrence(change, submission)
    return { occurrence: await viewReopened(change, submission), storageKey: proof?.storageKey }
  })
  if (storageKey) await eraseFiles(context, storageKey)
  return occurrence
}
