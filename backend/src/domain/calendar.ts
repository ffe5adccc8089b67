import { dayAt, dayRange, endOfDay, instantAt, mondayOf, shiftDay, type Day } from '@tidyjar/dates'

/** Occurrences exist this many days ahead, so that a child can work offline. */
export const DAYS_AHEAD = 7

const RECENT_WEEK_COUNT = 6

export interface Calendar {
  today: Day
  startsAt: Date
  endsAt: Date
  /** Today and the days ahead, each with the midnight that ends it. */
  days: { day: Day; endsAt: Date }[]
  /** Oldest first, ending with this week. */
  recentWeeks: { monday: Day; startsAt: Date }[]
}

function listRecentWeeks(today: Day, timeZone: string): Calendar['recentWeeks'] {
  return Array.from({ length: RECENT_WEEK_COUNT }, (_, index) => {
    const monday = shiftDay(mondayOf(today), 7 * (index + 1 - RECENT_WEEK_COUNT))
    return { monday, startsAt: instantAt(monday, '00:00', timeZone) }
  })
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
    recentWeeks: listRecentWeeks(today, timeZone),
  }
  latestByZone.set(timeZone, calendar)
  return calendar
}
