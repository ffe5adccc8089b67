import type { BulkApprovalInput, SkipReason } from '@tidyjar/api/inputs/decision'
import type { Day } from '@tidyjar/dates'
import type { Occurrence } from '../domain/occurrence'
import { notFound } from '../domain/refusal'
import { findOccurrence } from '../repository/occurrences'
import type { ParentContext } from './access'
import { recordDecision } from './apply-decision'
import { catchUpDay } from './day-start'
import { isSubmissionSeen } from './decision-checks'
import { settleStreak } from './streaks'
import { changeFamily } from './transaction'

interface BulkApproval {
  approved: Occurrence[]
  skipped: { id: string; reason: SkipReason }[]
}

function getSkipReason(occurrence: Occurrence | undefined): SkipReason {
  if (!occurrence) return 'notFound'
  if (occurrence.status === 'submitted') return 'replaced'
  return occurrence.status === 'approved' ? 'alreadyApproved' : 'notSubmitted'
}

function getEarliestDueDateByChild(occurrences: Occurrence[]): Map<string, Day> {
  const dueDates = new Map<string, Day>()
  for (const { childId, dueDate } of occurrences) {
    const earliest = dueDates.get(childId)
    if (!earliest || dueDate < earliest) dueDates.set(childId, dueDate)
  }
  return dueDates
}

/** Approves each of `items` that still has the given `submittedAt`, and skips the others. */
export function approveSubmissions(
  context: ParentContext,
  { items, praise }: BulkApprovalInput,
): Promise<BulkApproval> {
  const outcome = { status: 'approved', praise: praise || null } as const
  return changeFamily(context, async (change) => {
    await catchUpDay(change)
    const result: BulkApproval = { approved: [], skipped: [] }
    for (const item of items) {
      const occurrence = await findOccurrence(change, item.id)
      if (occurrence?.status === 'submitted' && isSubmissionSeen(occurrence, item)) {
        result.approved.push(await recordDecision(change, occurrence, 'approved', outcome))
      } else {
        result.skipped.push({ id: item.id, reason: getSkipReason(occurrence) })
      }
    }
    if (result.skipped.filter(({ reason }) => reason === 'notFound').length === items.length)
      notFound()
    for (const [childId, dueDate] of getEarliestDueDateByChild(result.approved)) {
      await settleStreak(change, childId, dueDate)
    }
    return result
  })
}
