import { isUnclaimed } from '@tidyjar/api'
import { type SubmissionInput } from '@tidyjar/api/inputs/occurrence'
import type { Occurrence } from '../domain/occurrence'
import { isDropped } from '../domain/plan'
import { Refusal } from '../domain/refusal'
import { checkNotSubmitted, isAutoApproved, judgeTiming, UNSUBMITTED } from '../domain/submission'
import { updateOccurrence } from '../repository/occurrences'
import { isPhotoSentBefore } from '../repository/proof-hashes'
import { findProof } from '../repository/proofs'
import { listReplacements } from '../repository/shared-occurrences'
import { isVisible, type ChildContext } from './access'
import { applyDecision } from './apply-decision'
import { touchJobChildren } from './claims'
import { catchUpDay } from './day-start'
import { viewOccurrence } from './occurrences'
import { scheduleReviewReminder } from './review-reminders'
import { settleStreak } from './streaks'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

async function checkProof(
  context: ChildContext,
  occurrence: Occurrence,
  proofId: string | null,
): Promise<void> {
  if (occurrence.proofType === 'none' && !proofId) return
  const proof = proofId ? await findProof(context, proofId) : undefined
  if (proofId && !(proof && isVisible(context, proof)))
    throw new Refusal('missing', 'myTasks.errors.PROOF_GONE')
  if (proof?.occurrenceId !== occurrence.id || proof.mediaType !== occurrence.proofType) {
    throw new Refusal('invalid', 'myTasks.errors.PROOF_REQUIRED', { field: 'proofId' })
  }
}

/**
 * An edit reassigned the work, but this child completed it first. Drops the replacement, so that
 * the work is paid once.
 */
async function dropReplacements(change: Change, dropped: Occurrence): Promise<void> {
  for (const { id, childId, status, dueDate } of await listReplacements(change, dropped)) {
    if (status === 'submitted' || status === 'approved' || status === 'rejected') {
      throw new Refusal(
        'conflict',
        childId === dropped.childId
          ? 'myTasks.errors.ALREADY_SUBMITTED'
          : 'schedule.errors.JOB_TAKEN',
      )
    }
    await updateOccurrence(change, id, {
      status: 'excused',
      excuseCause: 'edit',
      closedAt: change.now,
      decidedBy: null,
      decidedAt: null,
    })
    await touchJobChildren(change, id)
    if (childId) await settleStreak(change, childId, dueDate)
  }
}

/** Submitting an unclaimed job also claims it. */
export function submitOccurrence(
  context: ChildContext,
  id: string,
  input: SubmissionInput,
): Promise<Occurrence> {
  const proofId = input.proofId ?? null
  return changeFamily(context, async (change) => {
    const occurrence = await viewOccurrence(change, id)
    const { childId, status, title } = occurrence
    await touchChild(change, childId)
    const isSameSubmission = occurrence.submittedAt !== null && occurrence.proofId === proofId
    if (isSameSubmission && (status === 'submitted' || status === 'approved')) return occurrence
    checkNotSubmitted(occurrence)
    const timing = judgeTiming(occurrence, input.completedAt, change.now, change.family.timeZone)
    await checkProof(change, occurrence, proofId)
    if (isDropped(occurrence)) await dropReplacements(change, occurrence)
    if (isUnclaimed(occurrence)) await touchJobChildren(change, id)

    const patch = {
      ...UNSUBMITTED,
      ...timing,
      status: 'submitted',
      claimedAt: isUnclaimed(occurrence) ? change.now : occurrence.claimedAt,
      proofId,
      samePhoto: proofId !== null && (await isPhotoSentBefore(change, proofId)),
      submittedAt: change.now,
    } as const
    await updateOccurrence(change, id, { ...patch, childId, beforeDecision: null })
    await recordActivity(change, { kind: 'submitted', childId, subject: title })
    const submitted = { ...occurrence, ...patch }

    if (isAutoApproved(occurrence, timing)) {
      // A streak must not be counted across days that the sweep has yet to close.
      await catchUpDay(change)
      return applyDecision({ ...change, actor: null }, submitted, 'autoApproved', {
        status: 'approved',
      })
    }
    await scheduleReviewReminder(change)
    // Only a late arrival changes its day, which was missed or excused and is now open.
    if (timing.arrivedLate) await settleStreak(change, childId, occurrence.dueDate)
    return submitted
  })
}
