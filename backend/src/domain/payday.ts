import type { AllowanceInput } from '@tidyjar/api/inputs/allowance'
import {
  dayAt,
  firstOfMonth,
  instantAt,
  mondayOf,
  shiftDay,
  shiftMonth,
  type Day,
} from '@tidyjar/dates'

const PAY_TIME = '00:05'

const PERIODS = {
  weekly: { startOf: mondayOf, next: (start: Day): Day => shiftDay(start, 7) },
  monthly: { startOf: firstOfMonth, next: (start: Day): Day => shiftMonth(start, 1) },
}

interface PaySchedule {
  frequency: AllowanceInput['frequency']
  /** The day of the week or of the month, from 1. */
  dayOfPeriod: number
  lastPaidDay: Day | null
}

interface Payday {
  nextDay: Day
  nextRunAt: Date
}

/** The first payday after an instant, in a week or month that has had no payment. */
export function paydayAfter(schedule: PaySchedule, instant: Date, timeZone: string): Payday {
  const { startOf, next } = PERIODS[schedule.frequency]
  for (let start = startOf(dayAt(instant, timeZone)); ; start = next(start)) {
    if (schedule.lastPaidDay && schedule.lastPaidDay >= start) continue
    const nextDay = shiftDay(start, schedule.dayOfPeriod - 1)
    const nextRunAt = instantAt(nextDay, PAY_TIME, timeZone)
    if (nextRunAt > instant) return { nextDay, nextRunAt }
  }
}

/** The same payday in another zone. If it has already begun there, it is due now and not lost. */
export function paydayInZone(nextDay: Day, now: Date, timeZone: string): Payday {
  const runAt = instantAt(nextDay, PAY_TIME, timeZone)
  return { nextDay, nextRunAt: runAt > now ? runAt : now }
}

/** The payday of a disabled rule. */
export const NO_PAYDAY = { nextDay: null, nextRunAt: null }

interface DueRun {
  day: Day
  runAt: Date
  /** The schedule to store once this run is paid. */
  nextSchedule: Payday & { lastPaidDay: Day }
}

/** Every run of `schedule` that is due at `now`, oldest first. */
export function listDueRuns(
  schedule: PaySchedule & { nextDay: Day | null; nextRunAt: Date | null },
  now: Date,
  timeZone: string,
): DueRun[] {
  const runs: DueRun[] = []
  let { nextDay: day, nextRunAt: runAt } = schedule
  while (day && runAt && runAt <= now) {
    const next = paydayAfter({ ...schedule, lastPaidDay: day }, runAt, timeZone)
    runs.push({ day, runAt, nextSchedule: { ...next, lastPaidDay: day } })
    day = next.nextDay
    runAt = next.nextRunAt
  }
  return runs
}
