import type { OccurrenceFilter, SubmissionInput } from '@tidyjar/api/inputs/occurrence'
import { shiftDay } from '@tidyjar/dates'
import { DAYS_AHEAD } from '../domain/calendar'
import type { Occurrence } from '../domain/occurrence'
import { notFound, Refusal } from '../domain/refusal'
import { judgeTiming } from '../domain/submission'
import {
  findOccurrence,
  listDueBetween,
  listToday,
  updateOccurrence,
} from '../repository/occurrences'
import type { Page } from '../repository/paging'
import { findProof } from '../repository/proofs'
import { checkChildVisible, isVisible, type ChildContext, type MemberContext } from './access'
import { scheduleReviewReminder } from './review-reminders'
import { settleStreak } from './streaks'
import { changeFamily, recordActivity, touchChild } from './transaction'

export async function viewOccurrence(context: MemberContext, id: string): Promise<Occurrence> {
  const occurrence = await findOccurrence(context, id)
  return occurrence && isVisible(context, occurrence) ? occurrence : notFound()
}

export async function viewOccurrences(
  context: MemberContext,
  childId: string,
  query: OccurrenceFilter,
): Promise<Page<Occurrence>> {
  await checkChildVisible(context, childId)
  if (!query.from && !query.to) {
    const { calendar } = context
    const lastDay = query.ahead === 'true' ? shiftDay(calendar.today, DAYS_AHEAD) : calendar.today
    return { items: await listToday(context, childId, calendar, lastDay), nextCursor: null }
  }
  const { from = '1900-01-01', to = '2999-12-31', cursor } = query
  if (to < from) throw new Refusal('invalid', 'myTasks.errors.RANGE_REVERSED', { field: 'to' })
  return listDueBetween(context, childId, from, to, cursor)
}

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
    if (status === 'submitted' || status === 'approved') {
      const isRepeat = occurrence.submittedAt !== null && occurrence.proofId === proofId
      if (isRepeat) return occurrence
      throw new Refusal(
        'conflict',
        status === 'approved'
          ? 'myTasks.errors.ALREADY_APPROVED'
          : 'myTasks.errors.ALREADY_SUBMITTED',
      )
    }
    const timing = judgeTiming(occurrence, input.completedAt, change.now, change.family.timeZone)
    await checkProof(change, occurrence, proofId)

    const patch = {
      ...timing,
      status: 'submitted',
      proofId,
      submittedAt: change.now,
      closedAt: null,
      excuseCause: null,
      rejectReason: null,
      decidedBy: null,
      decidedAt: null,
    } as const
    await updateOccurrence(change, id, { ...patch, beforeDecision: null })
    await scheduleReviewReminder(change)
    await recordActivity(change, { kind: 'submitted', childId, subject: title })
    // Only a late arrival changes its day, which was missed or excused and is now open.
    if (timing.arrivedLate) await settleStreak(change, childId, occurrence.dueDate)
    return { ...occurrence, ...patch }
  })
}
