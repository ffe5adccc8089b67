import { UNFINISHED, type DecisionInput, type RejectionInput } from '@tidyjar/api/inputs/decision'
import { endOfDay, shiftDay } from '@tidyjar/dates'
import type { Occurrence } from '../domain/occurrence'
import { earlierStateOf } from '../domain/undo'
import { hasTaskEntry } from '../repository/ledger'
import { listSubmitted, updateOccurrence } from '../repository/occurrences'
import type { Page } from '../repository/paging'
import { markProofDecided } from '../repository/proofs'
import type { ParentContext } from './access'
import { checkDecidable } from './decision-checks'
import { postEntry } from './ledger'
import { viewOccurrence } from './occurrences'
import { catchUpDay } from './planning'
import { settleStreak } from './streaks'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

type ParentChange = ParentContext & Change

export function changeOccurrence(
  context: ParentContext,
  id: string,
  work: (change: ParentChange, occurrence: Occurrence) => Promise<Occurrence>,
): Promise<Occurrence> {
  return changeFamily(context, async (change) => {
    // A streak must not be counted across days that the sweep has yet to close.
    await catchUpDay(change)
    const occurrence = await viewOccurrence(change, id)
    await touchChild(change, occurrence.childId)
    return work(change, occurrence)
  })
}

async function decide(
  change: ParentChange,
  occurrence: Occurrence,
  kind: 'approved' | 'rejected' | 'markedDone' | 'excused',
  outcome: Pick<Occurrence, 'status'> & Partial<Occurrence>,
): Promise<Occurrence> {
  const { id, childId, title, rewardCents } = occurrence
  const patch = { closedAt: null, ...outcome, decidedBy: change.actor.id, decidedAt: change.now }
  await updateOccurrence(change, id, { ...patch, beforeDecision: earlierStateOf(occurrence) })
  if (occurrence.proofId) await markProofDecided(change, occurrence.proofId, change.now)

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
  return changeOccurrence(context, id, async (change, occurrence) => {
    if (occurrence.status === 'approved') return occurrence
    await checkDecidable(change, occurrence, ['submitted'], seen)
    return decide(change, occurrence, 'approved', { status: 'approved' })
  })
}

export function reject(
  context: ParentContext,
  id: string,
  { reason, ...seen }: RejectionInput,
): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    await checkDecidable(change, occurrence, ['submitted'], seen)
    const expiresAt = endOfDay(shiftDay(change.calendar.today, 1), change.family.timeZone)
    return decide(change, occurrence, 'rejected', {
      status: 'rejected',
      rejectReason: reason,
      expiresAt,
    })
  })
}

export function markDone(
  context: ParentContext,
  id: string,
  seen: DecisionInput,
): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    await checkDecidable(change, occurrence, UNFINISHED, seen)
    return decide(change, occurrence, 'markedDone', { status: 'approved' })
  })
}

export function excuse(
  context: ParentContext,
  id: string,
  seen: DecisionInput,
): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    await checkDecidable(change, occurrence, UNFINISHED, seen)
    return decide(change, occurrence, 'excused', {
      status: 'excused',
      excuseCause: 'parent',
      closedAt: change.now,
    })
  })
}

export function viewReviews(
  context: ParentContext,
  cursor?: string,
): Promise<Page<Occurrence> & { total: number }> {
  return listSubmitted(context, cursor)
}
