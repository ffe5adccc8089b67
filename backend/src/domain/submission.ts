import { after, DAY_MS, dayAt } from '@tidyjar/dates'
import { hasExpired, type Occurrence } from './occurrence'
import { Refusal } from './refusal'

export const LATE_ARRIVAL_MS = 7 * DAY_MS

/** The state of an open occurrence with no submission and no decision. */
export const UNSUBMITTED = {
  status: 'todo',
  closedAt: null,
  excuseCause: null,
  proofId: null,
  submittedAt: null,
  completedAt: null,
  arrivedLate: false,
  samePhoto: false,
  rejectReason: null,
  praise: null,
  decidedBy: null,
  decidedAt: null,
} as const satisfies Partial<Occurrence>

/** Refuses a submission that is too early or too late, and tells whether it arrived late. */
export function judgeTiming(
  occurrence: Occurrence,
  claimedAt: Date | null | undefined,
  now: Date,
  timeZone: string,
): Pick<Occurrence, 'completedAt' | 'arrivedLate'> {
  const completedAt = claimedAt && claimedAt < now ? claimedAt : now
  const doneBeforeItMoved = occurrence.postponedAt !== null && completedAt < occurrence.postponedAt
  const wasSentBefore = occurrence.submittedAt !== null
  const closedAt = hasExpired(occurrence, now) ? now : occurrence.closedAt

  // The device's clock matters only once the occurrence has closed.
  const day = dayAt(closedAt ? completedAt : now, timeZone)
  if (day < occurrence.availableFrom && !doneBeforeItMoved && !wasSentBefore) {
    throw new Refusal('conflict', 'myTasks.errors.NOT_DUE_YET')
  }
  if (closedAt && (completedAt >= occurrence.expiresAt || now > after(closedAt, LATE_ARRIVAL_MS))) {
    throw new Refusal('conflict', 'myTasks.errors.TOO_LATE')
  }
  return { completedAt, arrivedLate: closedAt !== null }
}

export function checkNotSubmitted({ status }: Occurrence): void {
  if (status === 'submitted') throw new Refusal('conflict', 'myTasks.errors.ALREADY_SUBMITTED')
  if (status === 'approved') throw new Refusal('conflict', 'myTasks.errors.ALREADY_APPROVED')
}

/**
 * Only a first submission that arrives in time is approved automatically. Otherwise a child could
 * override a parent's rejection, excuse or undo, or backdate `completedAt` to be paid for a missed day.
 */
export function isAutoApproved(
  { autoApprove, proofType, status, takenBackAt }: Occurrence,
  { arrivedLate }: Pick<Occurrence, 'arrivedLate'>,
): boolean {
  return autoApprove && proofType === 'none' && status === 'todo' && !takenBackAt && !arrivedLate
}
