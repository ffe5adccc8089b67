import { dayAt, endOfDay, shiftDay } from '@tidyjar/dates'
import type { Occurrence } from './occurrence'

export type Deadline = Pick<Occurrence, 'id' | 'status' | 'dueDate' | 'expiresAt' | 'decidedAt'>

/** An occurrence's deadline in the family's new zone. A day that has begun never gets shorter. */
export function rezoned(
  { status, dueDate, expiresAt, decidedAt }: Deadline,
  { now, from, to }: { now: Date; from: string; to: string },
): Partial<Occurrence> {
  const wasDue = dueDate <= dayAt(now, from)
  const isDue = dueDate <= dayAt(now, to)
  const retryDay =
    status === 'rejected' && decidedAt ? shiftDay(dayAt(decidedAt, from), 1) : dueDate
  // An early submission can be rejected several days before its due date.
  const midnight = endOfDay(retryDay > dueDate ? retryDay : dueDate, to)
  return {
    expiresAt: (wasDue || isDue) && expiresAt > midnight ? expiresAt : midnight,
    // Moving west can turn today back into tomorrow.
    postponedAt: wasDue && !isDue ? now : undefined,
  }
}
