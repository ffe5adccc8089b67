import type { Day } from '@tidyjar/dates'
import { t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'
import type { DayState } from './use-streak'

/** What a screen reader says for a day and its mark. */
export function dayLabel(format: Format, day: Day, state?: DayState): string {
  const date = format.day(day, 'full')
  return state ? t('streaks.dayLabel', { day: date, state: t(`streaks.states.${state}`) }) : date
}
