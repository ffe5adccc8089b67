import { dayAt, dayRange, endOfDay, instantAt, shiftDay, type Day } from '@tidyjar/dates'

/** Occurrences exist this many days ahead, so that a child can work offline. */
export const DAYS_AHEAD = 7

export interface Calendar {
  today: Day
  startsAt: Date
  endsAt: Date
  /** Today and the days ahead, each with the midnight that ends it. */
  days: { day: Day; endsAt: Date }[]
}

// Every request needs a calendar, and a zone's stays the same all day.
const latestByZone = new Map<string, Calendar>()

export function calendarAt(now: Date, timeZone: string): Calendar {
  const latest = latestByZone.get(timeZone)
  if (latest && latest.startsAt <= now && now < latest.endsAt) return latest
  const today = dayAt(now, timeZone)
  const calendar = {
    today,
    startsAt: instantAt(today, '00:00', timeZone),
    endsAt: endOfDay(today, timeZone),
    days: dayRange(today, shiftDay(today, DAYS_AHEAD)).map((day) => ({
      day,
      endsAt: endOfDay(day, timeZone),
    })),
  }
  latestByZone.set(timeZone, calendar)
  return calendar
}
