import { shiftDay, type Day } from '@tidyjar/dates'

export const DAY_STATES = ['done', 'open', 'missed'] as const

/** A day up to today that has occurrences, the excused ones left out. */
export interface DayResult {
  day: Day
  anyMissed: boolean
  allApproved: boolean
  /** Nothing is left for the child to do. */
  allSent: boolean
}

/**
 * The streak as it stands after a day. It follows from the day before and this day's occurrences,
 * so a change is recounted from its own day on, however long the history is.
 */
export interface StreakDay {
  day: Day
  state: (typeof DAY_STATES)[number]
  /** Names the run. A missed day belongs to the run that it ends. */
  runStart: Day
  /** The run's first open day so far, past which it does not grow. */
  openDay: Day | null
  length: number
  best: number
}

export const BEFORE_ANY_DAY: StreakDay = {
  day: '1900-01-01',
  state: 'missed',
  runStart: '1900-01-01',
  openDay: null,
  length: 0,
  best: 0,
}

/** The run that the next day continues. */
export function runAfter(last: StreakDay): Pick<StreakDay, 'runStart' | 'openDay' | 'length'> {
  return last.state === 'missed'
    ? { runStart: shiftDay(last.day, 1), openDay: null, length: 0 }
    : last
}

export function stateOf({ anyMissed, allApproved }: DayResult): StreakDay['state'] {
  if (anyMissed) return 'missed'
  return allApproved ? 'done' : 'open'
}

export function countStreak(unchanged: StreakDay, results: DayResult[]): StreakDay[] {
  let last = unchanged
  return results.map((result) => {
    const { day } = result
    const run = runAfter(last)
    const state = stateOf(result)
    const openDay = run.openDay ?? (state === 'open' ? day : null)
    const length = run.length + (state === 'done' && !openDay ? 1 : 0)
    last = {
      day,
      state,
      runStart: run.runStart,
      openDay,
      length,
      best: Math.max(last.best, length),
    }
    return last
  })
}
