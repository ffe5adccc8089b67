import { shiftDay, type Day, type WallTime } from './days'
import { dateFormat } from './formats'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export function after(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms)
}

/** The IANA name in its proper letter case, or null. Offsets and `EST` name no place. */
export function zoneName(typed: string): string | null {
  const name = typed.trim().replace(/ /g, '_')
  if (!/^(UTC|[a-z]+(\/[\w+-]+){1,2})$/i.test(name)) return null
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone
    // Intl answers some current names with an older alias; the family keeps the one it chose.
    return known.toLowerCase() === name.toLowerCase() ? known : name
  } catch {
    return null
  }
}

/**
 * `timeZone`, or the host's zone if Intl rejects it. Hermes uses the system's zone database, which
 * on an old Android lacks newer names such as `Europe/Kyiv`.
 */
export function resolveTimeZone(timeZone: string): string {
  return zoneName(timeZone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** What the zone's clocks show, as `YYYY-MM-DDTHH:mm`. */
function wallClock(instant: Date | number, timeZone: string): string {
  const parts = dateFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  }).formatToParts(instant)
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  )
  return `${year}-${month}-${day}T${hour}:${minute}`
}

export function dayAt(instant: Date, timeZone: string): Day {
  return wallClock(instant, timeZone).slice(0, 10)
}

export function timeAt(instant: Date, timeZone: string): WallTime {
  return wallClock(instant, timeZone).slice(11)
}

/**
 * The first instant at which the zone's clocks show this time or a later one. A time that a clock
 * change repeats gives its first turn, and one that it skips gives the instant of the change.
 */
export function instantAt(day: Day, time: WallTime, timeZone: string): Date {
  const wanted = `${day}T${time}`
  const asUtc = Date.parse(`${wanted}Z`)
  const candidates = [asUtc - DAY_MS, asUtc + DAY_MS].map(
    (probe) => asUtc - (Date.parse(`${wallClock(probe, timeZone)}Z`) - probe),
  )
  let instant = Math.min(...candidates)
  const latest = Math.max(...candidates)
  while (instant < latest && wallClock(instant, timeZone) < wanted) instant += MINUTE_MS
  return new Date(instant)
}

/** The midnight that ends a day. */
export function endOfDay(day: Day, timeZone: string): Date {
  return instantAt(shiftDay(day, 1), '00:00', timeZone)
}
