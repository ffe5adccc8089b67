import { shiftDay, type Day, type WallTime } from './days'
import { dateFormat } from './formats'

const DAY_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>

export type DayStyle = keyof typeof DAY_STYLES

const A_SUNDAY = '2023-12-31'

export function dayText(day: Day, style: DayStyle, locale: string): string {
  return dateFormat(locale, { ...DAY_STYLES[style], timeZone: 'UTC' }).format(new Date(day))
}

export function weekdayText(
  weekday: number,
  style: Extract<DayStyle, `weekday${string}`>,
  locale: string,
): string {
  return dayText(shiftDay(A_SUNDAY, weekday), style, locale)
}

export function timeText(time: WallTime, locale: string): string {
  const format = dateFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' })
  return format.format(new Date(`${A_SUNDAY}T${time}Z`))
}
