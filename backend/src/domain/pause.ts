import type { PauseFields } from '@tidyjar/api/inputs/pause'
import { after, dayAt, isPausedOn, type PausePeriod } from '@tidyjar/dates'
import type { Occurrence } from './occurrence'

export interface Pause extends PauseFields {
  id: string
  /** Null pauses every child of the family. */
  childId: string | null
  createdAt: Date
}

export interface UnfinishedOccurrence extends Pick<
  Occurrence,
  'id' | 'dueDate' | 'expiresAt' | 'submittedAt' | 'takenBackAt'
> {
  childId: string | null
}

/** Whether the occurrence's deadline is on a paused day. A rejection moves it past `dueDate`. */
export function expiresDuringPause(
  { childId, dueDate, expiresAt, submittedAt, takenBackAt }: UnfinishedOccurrence,
  pauses: PausePeriod[],
  timeZone: string,
): boolean {
  const deadlineDay = submittedAt || takenBackAt ? dayAt(after(expiresAt, -1), timeZone) : dueDate
  return childId !== null && isPausedOn(pauses, childId, deadlineDay)
}
