import type { DecisionInput } from '@tidyjar/api/inputs/decision'
import type { OccurrenceStatus } from '@tidyjar/api/inputs/occurrence'
import { translator } from '@tidyjar/i18n'
import type { Occurrence } from '../domain/occurrence'
import { Refusal } from '../domain/refusal'
import { listParents } from '../repository/parents'
import type { FamilyContext } from './context'

export function isSubmissionSeen(occurrence: Occurrence, seen: DecisionInput): boolean {
  return !seen.submittedAt || seen.submittedAt.getTime() === occurrence.submittedAt?.getTime()
}

export function checkSubmissionSeen(occurrence: Occurrence, seen: DecisionInput): void {
  if (!isSubmissionSeen(occurrence, seen)) {
    throw new Refusal('conflict', 'review.errors.SUBMISSION_REPLACED')
  }
}

/** Refuses a decision that comes too late, and says who was first. */
export async function checkDecidable(
  context: FamilyContext,
  occurrence: Occurrence,
  from: readonly OccurrenceStatus[],
  seen: DecisionInput,
): Promise<void> {
  const { status, decidedBy } = occurrence
  if (from.includes(status)) return checkSubmissionSeen(occurrence, seen)
  if (status === 'submitted') throw new Refusal('conflict', 'review.errors.AWAITING_REVIEW')
  if (status === 'todo' || status === 'missed')
    throw new Refusal('conflict', 'review.errors.NOT_SUBMITTED')
  const decider = (await listParents(context)).find((parent) => parent.id === decidedBy)
  const name = decider?.displayName ?? translator(context.language)('common.aParent')
  throw new Refusal('conflict', `review.errors.${status}.ALREADY_DECIDED`, { values: { name } })
}
