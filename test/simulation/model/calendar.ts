// Days are `YYYY-MM-DD` strings and instants are epoch milliseconds. This module uses only `Intl`,
// so that it shares no fault with `@tidyjar/dates`.

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const formatters = new Map<string, Intl.DateTimeFormat>()
const instantCache = new Map<string, number>()

/** `YYYY-MM-DD HH:mm`, which is the Swedish locale's format. */
export function formatLocalTime(instant: number, timeZone: string): string {
  if (!formatters.has(timeZone)) {
    const options = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const
    formatters.set(timeZone, new Intl.DateTimeFormat('sv-SE', options))
  }
  return formatters.get(timeZone)!.format(instant)
}

export function getLocalDay(instant: number, timeZone: string): string {
  return formatLocalTime(instant, timeZone).slice(0, 10)
}

/** The first instant whose local time is `day time` or later. `time` is a multiple of 5 minutes. */
export function findInstant(day: string, time: string, timeZone: string): number {
  const cacheKey = `${day} ${time} ${timeZone}`
  if (!instantCache.has(cacheKey)) {
    const utcInstant = Date.parse(`${day} ${time}Z`)
    const offsetMs = Date.parse(`${formatLocalTime(utcInstant, timeZone)}Z`) - utcInstant
    let instant = utcInstant - offsetMs - 2 * HOUR_MS
    while (formatLocalTime(instant, timeZone) < `${day} ${time}`) instant += 5 * MINUTE_MS
    instantCache.set(cacheKey, instant)
  }
  return instantCache.get(cacheKey)!
}

export function findDayEnd(day: string, timeZone: string): number {
  return findInstant(addDays(day, 1), '00:00', timeZone)
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

export function countDays(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** Includes both `from` and `to`. */
export function listDays(from: string, to: string): string[] {
  return Array.from({ length: countDays(from, to) + 1 }, (_, index) => addDays(from, index))
}

/** 1 (Monday) to 7. */
export function getWeekday(day: string): number {
  return new Date(day).getUTCDay() || 7
}

export function getMonday(day: string): string {
  return addDays(day, 1 - getWeekday(day))
}

export function getMonth(day: string): string {
  return day.slice(0, 7)
}

export function getMonthDay(day: string): number {
  return Number(day.slice(8))
}

export function getLaterDay(first: string, second: string): string {
  return first > second ? first : second
}
