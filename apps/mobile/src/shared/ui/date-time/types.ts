import type { Day } from '@tidyjar/dates'

export interface PickerProps {
  mode: 'date' | 'time'
  label: string
  /** `YYYY-MM-DD` or `HH:mm`, and empty while none is chosen. */
  value: string
  firstDay?: Day
  isInvalid?: boolean
  onChange: (value: string) => void
}
