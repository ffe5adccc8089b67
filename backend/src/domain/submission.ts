import { after, DAY_MS, dayAt } from '@tidyjar/dates'
import { hasExpired, type Occurrence } from './occurrence'
import { Refusal } from './refusal'

const LATE_ARRIVAL_MS = 7 * DAY_MS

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
  if (day < occurrence.dueDate && !doneBeforeItMoved && !wasSentBefore) {
    throw new Refusal('conflict', 'myTasks.errors.NOT_DUE_YET')
  }
  if (closedAt && (completedAt >= occurrence.expiresAt || now > after(closedAt, LATE_ARRIVAL_MS))) {
    throw new Refusal('conflict', 'myTasks.errors.TOO_LATE')
  }
  return { completedAt, arrivedLate: closedAt !== null }
}
