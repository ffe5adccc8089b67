import { dayAt, endOfDay, shiftDay } from '@tidyjar/dates'
import type { Occurrence } from './occurrence'
import type { PlanningFields } from './plan'

export type Deadline = Pick<Occurrence, 'id' | 'status' | 'dueDate' | 'expiresAt' | 'decidedAt'> &
  Pick<PlanningFields, 'earlyDays'>

/** An occurrence's deadline in the family's new zone. A day that has begun never gets shorter. */
export function rezoned(
  { status, dueDate, earlyDays, expiresAt, decidedAt }: Deadline,
  { now, from, to }: { now: Date; from: string; to: string },
): Partial<Occurrence> {
  // After a move west, work that was completed on time can fall on a day before it was available.
  const wasAvailable = shiftDay(dueDate, -earlyDays) <= dayAt(now, from)
  const postponedAt = wasAvailable ? now : undefined
  if (expiresAt <= now) return { expiresAt, postponedAt }

  const wasDue = dueDate <= dayAt(now, from)
  const isDue = dueDate <= dayAt(now, to)
  const retryDay =
    status === 'rejected' && decidedAt ? shiftDay(dayAt(decidedAt, from), 1) : dueDate
  // An early submission can be rejected several days before its due date.
  const midnight = endOfDay(retryDay > dueDate ? retryDay : dueDate, to)
  return {
    expiresAt: (wasDue || isDue) && expiresAt > midnight ? expiresAt : midnight,
    postponedAt,
  }
}
