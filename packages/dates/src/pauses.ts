import { daysBetween, shiftDay, type Day } from './days'

interface DayRange {
  from: Day
  /** Inclusive. */
  to: Day
}

interface PausePattern extends DayRange {
  /** Repeats the range every N weeks. */
  repeatWeeks?: number | null
  /** The last day that a repeating pause can cover. Without it, the pause repeats indefinitely. */
  repeatUntil?: Day | null
}

export interface PausePeriod extends PausePattern {
  /** Null pauses every child of the family. */
  childId: string | null
}

/** The pause's first range that ends on or after `day`, or undefined if the pause has ended. */
export function getNextPauseRange(
  { from, to, repeatWeeks, repeatUntil }: PausePattern,
  day: Day,
): DayRange | undefined {
  if (day <= to) return { from, to }
  if (!repeatWeeks) return undefined
  const periodDays = 7 * repeatWeeks
  const offsetDays = Math.ceil(daysBetween(to, day) / periodDays) * periodDays
  const range = { from: shiftDay(from, offsetDays), to: shiftDay(to, offsetDays) }
  if (!repeatUntil || range.to <= repeatUntil) return range
  return range.from <= repeatUntil && day <= repeatUntil ? { ...range, to: repeatUntil } : undefined
}

export function isPausedOn(pauses: readonly PausePeriod[], childId: string, day: Day): boolean {
  return pauses.some((pause) => {
    if (pause.childId !== null && pause.childId !== childId) return false
    const range = getNextPauseRange(pause, day)
    return range !== undefined && range.from <= day
  })
}
