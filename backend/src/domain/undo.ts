import { UNDO_DAYS } from '@tidyjar/api/inputs/decision'
import { after, DAY_MS } from '@tidyjar/dates'
import { hasExpired, type EarlierState, type Occurrence } from './occurrence'
import { Refusal } from './refusal'

type Restored = Pick<
  Occurrence,
  'status' | 'closedAt' | 'excuseCause' | 'rejectReason' | 'praise' | 'decidedBy' | 'decidedAt'
>

export function earlierStateOf(occurrence: Occurrence): EarlierState {
  return {
    status: occurrence.status,
    decidedBy: occurrence.decidedBy,
    decidedAt: occurrence.decidedAt?.toISOString(),
    closedAt: occurrence.closedAt?.toISOString(),
  }
}

/** What an undo leaves: the state before the decision, or `missed` if that has run out of time. */
export function restore(occurrence: Occurrence, earlier: EarlierState | null, now: Date): Restored {
  if (!earlier || !occurrence.decidedAt || hasExpired(occurrence, now))
    throw new Refusal('conflict', 'review.errors.NOTHING_TO_UNDO')
  if (now > after(occurrence.decidedAt, UNDO_DAYS * DAY_MS))
    throw new Refusal('conflict', 'review.errors.UNDO_EXPIRED', { values: { days: UNDO_DAYS } })

  const restored = {
    status: earlier.status,
    closedAt: earlier.closedAt ? new Date(earlier.closedAt) : null,
    excuseCause: null,
    rejectReason: earlier.status === 'submitted' ? null : occurrence.rejectReason,
    praise: null,
    decidedBy: earlier.decidedBy ?? null,
    decidedAt: earlier.decidedAt ? new Date(earlier.decidedAt) : null,
  }
  return hasExpired({ ...occurrence, ...restored }, now)
    ? { ...restored, status: 'missed', closedAt: now, decidedBy: null, decidedAt: null }
    : restored
}
