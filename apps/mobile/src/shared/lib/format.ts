import {
  dayAt,
  daysBetween,
  dayText,
  timeAt,
  timeText,
  type Day,
  type DayStyle,
  type WallTime,
} from '@tidyjar/dates'
import { amountText, changeText } from '@tidyjar/money'
import { createContext, use } from 'react'
import { getLanguageTag, LOCALE, t } from '../i18n'

/** Writes amounts and times in the app's language, the device's region and the family's currency and zone. */
export interface Format {
  currency: string
  timeZone: string
  /** The family's day, also when the device is offline or in another zone. */
  today: Day
  amount: (cents: number) => string
  /** With its sign: `+$2.00`. */
  change: (cents: number) => string
  day: (day: Day, style: DayStyle) => string
  /** Yesterday, Today, Tomorrow, or else the date. */
  relativeDay: (day: Day) => string
  time: (time: WallTime) => string
  dayOf: (instant: string | Date) => Day
  /** `Today, 7:42 AM` */
  instant: (instant: string) => string
}

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const

export function createFormat(currency: string, timeZone: string, today: Day): Format {
  const format: Format = {
    currency,
    timeZone,
    today,
    amount: (cents) => amountText(cents, currency, LOCALE),
    change: (cents) => changeText(cents, currency, LOCALE),
    day: (day, style) => dayText(day, style, getLanguageTag()),
    relativeDay(day) {
      const near = NEAR_DAYS[daysBetween(today, day) + 1]
      return near
        ? t(near)
        : format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear')
    },
    time: (time) => timeText(time, getLanguageTag()),
    dayOf: (instant) => dayAt(new Date(instant), timeZone),
    instant: (instant) =>
      t('common.dayAndTime', {
        day: format.relativeDay(format.dayOf(instant)),
        time: format.time(timeAt(new Date(instant), timeZone)),
      }),
  }
  return format
}

export const FormatContext = createContext<Format | null>(null)

export function useFormat(): Format {
  const format = use(FormatContext)
  if (!format) throw new Error('useFormat needs a FamilyGate above it')
  return format
}
