import type { DecisionInput, RejectionInput } from '@tidyjar/api/inputs/decision'
import { endOfDay, shiftDay } from '@tidyjar/dates'
import { translator } from '@tidyjar/i18n'
import type { Occurrence } from '../domain/occurrence'
import { Refusal } from '../domain/refusal'
import { hasTaskEntry } from '../repository/ledger'
import { listSubmitted, updateOccurrence } from '../repository/occurrences'
import type { Page } from '../repository/paging'
import { listParents } from '../repository/parents'
import type { ParentContext } from './access'
import { postEntry } from './ledger'
import { viewOccurrence } from './occurrences'
import { settleStreak } from './streaks'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

type ParentChange = ParentContext & Change

async function refuseDecision(
  change: ParentChange,
  { status, decidedBy }: Occurrence,
): Promise<never> {
  if (status === 'submitted') throw new Refusal('conflict', 'review.errors.AWAITING_REVIEW')
  if (status === 'todo' || status === 'missed')
    throw new Refusal('conflict', 'review.errors.NOT_SUBMITTED')
  const decider = (await listParents(change)).find((parent) => parent.id === decidedBy)
  const name = decider?.displayName ?? translator(change.language)('common.aParent')
  throw new Refusal('conflict', `review.errors.${status}.ALREADY_DECIDED`, { values: { name } })
}

async function checkAwaitsReview(
  change: ParentChange,
  occurrence: Occurrence,
  seen: DecisionInput,
): Promise<void> {
  if (occurrence.status !== 'submitted') await refuseDecision(change, occurrence)
  if (seen.submittedAt && seen.submittedAt.getTime() !== occurrence.submittedAt?.getTime()) {
    throw new Refusal('conflict', 'review.errors.SUBMISSION_REPLACED')
  }
}

async function decide(
  change: ParentChange,
  occurrence: Occurrence,
  kind: 'approved' | 'rejected' | 'markedDone' | 'excused',
  outcome: Pick<Occurrence, 'status'> & Partial<Occurrence>,
): Promise<Occurrence> {
  const { id, childId, title, rewardCents } = occurrence
  await touchChild(change, childId)
  const patch = { closedAt: null, ...outcome, decidedBy: change.actor.id, decidedAt: change.now }
  const beforeDecision = {
    status: occurrence.status,
    decidedBy: occurrence.decidedBy,
    decidedAt: occurrence.decidedAt?.toISOString(),
    closedAt: occurrence.closedAt?.toISOString(),
  }
  await updateOccurrence(change, id, { ...patch, beforeDecision })

  const pays = outcome.status === 'approved'
  if (pays) {
    // After an undo the occurrence already has its one `task` entry.
    const type = (await hasTaskEntry(change, id)) ? 'adjustment' : 'task'
    await postEntry(change, { childId, type, amountCents: rewardCents, refId: id, note: title })
  }
  await recordActivity(change, {
    kind,
    childId,
    subject: title,
    amountCents: pays ? rewardCents : undefined,
  })
  await settleStreak(change, childId, occurrence.dueDate)
  return { ...occurrence, ...patch }
}

export function approve(
  context: ParentContext,
  id: string,
  seen: DecisionInput,
): Promise<Occurrence> {
  return changeFamily(context, async (change) => {
    const occurrence = await viewOccurrence(change, id)
    if (occurrence.status === 'approved') {
      change.touched.add(occurrence.childId)
      return occurrence
    }
    await checkAwaitsReview(change, occurrence, seen)
    return decide(change, occurrence, 'approved', { status: 'approved' })
  })
}

export function reject(
  context: ParentContext,
  id: string,
  { reason, ...seen }: RejectionInput,
): Promise<Occurrence> {
  return changeFamily(context, async (change) => {
    const occurrence = await viewOccurrence(change, id)
    await checkAwaitsReview(change, occurrence, seen)
    const expiresAt = endOfDay(shiftDay(change.calendar.today, 1), change.family.timeZone)
    return decide(change, occurrence, 'rejected', {
      status: 'rejected',
      rejectReason: reason,
      expiresAt,
    })
  })
}

export function viewReviews(
  context: ParentContext,
  cursor?: string,
): Promise<Page<Occurrence> & { total: number }> {
  return listSubmitted(context, cursor)
}
