import { addDays, findDayEnd, getLaterDay, getLocalDay } from './calendar'
import { isPaused } from './pauses'
import { replanTask } from './plan'
import type { Family, Occurrence, OccurrenceState } from './state'

function isOpen({ state }: Occurrence): boolean {
  return state.status === 'todo' || state.status === 'rejected'
}

export function isUnfinished(occurrence: Occurrence): boolean {
  return isOpen(occurrence) || occurrence.state.status === 'missed'
}

export function hasTimeLeft(family: Family, occurrence: Occurrence): boolean {
  return isOpen(occurrence) && family.now < occurrence.expiresAt
}

/** The day on which the occurrence's time runs out. A rejection moves it past the due date. */
export function getDeadlineDay(family: Family, occurrence: Occurrence): string {
  const wasSubmitted = occurrence.state.submittedAt || occurrence.wasTakenBack
  return wasSubmitted ? getLocalDay(occurrence.expiresAt - 1, family.timeZone) : occurrence.dueDate
}

export function excuseForPause(family: Family, occurrence: Occurrence): void {
  const { submittedAt } = occurrence.state
  occurrence.state = { status: 'excused', excuseCause: 'pause', closedAt: family.now, submittedAt }
}

function excuseIfPaused(family: Family, occurrence: Occurrence): void {
  const { child } = occurrence
  if (child && isPaused(family, child, getDeadlineDay(family, occurrence)))
    excuseForPause(family, occurrence)
}

export function closeIfExpired(family: Family, occurrence: Occurrence): void {
  if (!isOpen(occurrence) || hasTimeLeft(family, occurrence)) return
  const { submittedAt } = occurrence.state
  occurrence.state = { status: 'missed', closedAt: family.now, submittedAt }
  excuseIfPaused(family, occurrence)
}

/** For an undo or a take-back: applies the deadline, pauses and edits that the occurrence skipped. */
export function reopenOccurrence(
  family: Family,
  occurrence: Occurrence,
  state: OccurrenceState,
): void {
  occurrence.state = state
  if (state.status === 'missed') excuseIfPaused(family, occurrence)
  closeIfExpired(family, occurrence)
  if (occurrence.state.status === 'todo') replanTask(family, occurrence.task)
}

/** An occurrence whose day has begun in either zone keeps the later of the two midnights. */
export function moveDeadline(family: Family, occurrence: Occurrence, newTimeZone: string): void {
  const { availableFrom, dueDate, expiresAt, state } = occurrence
  if (expiresAt <= family.now) return
  const newToday = getLocalDay(family.now, newTimeZone)
  const retryDay =
    state.status === 'rejected'
      ? addDays(getLocalDay(state.decision!.decidedAt, family.timeZone), 1)
      : dueDate
  const midnight = findDayEnd(getLaterDay(retryDay, dueDate), newTimeZone)
  const hasBegun = dueDate <= getLaterDay(family.today, newToday)
  occurrence.expiresAt = hasBegun ? Math.max(expiresAt, midnight) : midnight
  if (availableFrom <= family.today && availableFrom > newToday) occurrence.postponedAt = family.now
}
