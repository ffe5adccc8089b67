// One module per function, because the app's bundler keeps all of whatever it imports.
import { UTCDateMini } from '@date-fns/utc/date/mini'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { getISODay } from 'date-fns/getISODay'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'

/** A calendar day, `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string

/** A time on the wall clock, `HH:mm`. */
export type WallTime = string

/** Monday is 1. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7]

// Days are counted in UTC, so that the host's zone has no say.
function dateOf(day: Day): Date {
  return new UTCDateMini(day)
}

function dayOf(date: Date): Day {
  return date.toISOString().slice(0, 10)
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days))
}

/** A day that the other month lacks becomes its last. */
export function shiftMonth(day: Day, months: number): Day {
  return dayOf(addMonths(dateOf(day), months))
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dateOf(to), dateOf(from))
}

/** Both ends included; empty if `to` is before `from`. */
export function dayRange(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index))
}

export function weekdayOf(day: Day): number {
  return getISODay(dateOf(day))
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(dateOf(day)))
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`
}
