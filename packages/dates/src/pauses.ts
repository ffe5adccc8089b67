import { daysBetween, type Day } from './days'

export interface PausePeriod {
  /** Null pauses every child of the family. */
  childId: string | null
  from: Day
  /** Inclusive. */
  to: Day
  /** Repeats the range `from`..`to` every N weeks. */
  repeatWeeks: number | null
  /** The last day that a repeating pause can cover. Null repeats without end. */
  repeatUntil: Day | null
}

export function coversDay(
  { from, to, repeatWeeks, repeatUntil }: Omit<PausePeriod, 'childId'>,
  day: Day,
): boolean {
  if (day < from) return false
  if (!repeatWeeks) return day <= to
  if (repeatUntil && day > repeatUntil) return false
  return daysBetween(from, day) % (7 * repeatWeeks) <= daysBetween(from, to)
}

export function isPausedOn(pauses: readonly PausePeriod[], childId: string, day: Day): boolean {
  return pauses.some(
    (pause) => (pause.childId === null || pause.childId === childId) && coversDay(pause, day),
  )
}
