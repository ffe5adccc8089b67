import type { Day } from '@tidyjar/dates'
import type { Occurrence } from './use-occurrences'

/** Whether the occurrence is open on `today`. The caller checks `expiresAt`. */
export function canSubmitOn({ status, availableFrom }: Occurrence, today: Day): boolean {
  return status === 'rejected' || (status === 'todo' && availableFrom <= today)
}
