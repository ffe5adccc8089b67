import {
  UNFINISHED,
  type ApprovalInput,
  type DecisionInput,
  type RejectionInput,
} from '@tidyjar/api/inputs/decision'
import { endOfDay, shiftDay } from '@tidyjar/dates'
import type { Occurrence } from '../domain/occurrence'
import { listSubmitted } from '../repository/occurrences'
import type { Page } from '../repository/paging'
import type { ParentContext } from './access'
import { applyDecision } from './apply-decision'
import { catchUpDay } from './day-start'
import { checkDecidable } from './decision-checks'
import { viewOccurrence } from './occurrences'
import { changeFamily, touchChild, type Change } from './transaction'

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

export function approve(
  context: ParentContext,
  id: string,
  { praise, ...seen }: ApprovalInput,
): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    if (occurrence.status === 'approved') return occurrence
    await checkDecidable(change, occurrence, ['submitted'], seen)
    return applyDecision(change, occurrence, 'approved', {
      status: 'approved',
      praise: praise || null,
    })
  })
}

export function reject(
  context: ParentContext,
  id: string,
  { reason, ...seen }: RejectionInput,
): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    await checkDecidable(change, occurrence, ['submitted'], seen)
    const retryDeadline = endOfDay(shiftDay(change.calendar.today, 1), change.family.timeZone)
    // An early submission can be rejected several days before it is due.
    const expiresAt = retryDeadline > occurrence.expiresAt ? retryDeadline : occurrence.expiresAt
    return applyDecision(change, occurrence, 'rejected', {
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
    return applyDecision(change, occurrence, 'markedDone', { status: 'approved' })
  })
}

export function excuse(
  context: ParentContext,
  id: string,
  seen: DecisionInput,
): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    await checkDecidable(change, occurrence, UNFINISHED, seen)
    return applyDecision(change, occurrence, 'excused', {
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
