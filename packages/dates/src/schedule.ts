import {
  daysBetween,
  firstOfMonth,
  mondayOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
  type Day,
} from './days'

// The server plans by these functions, and the task editor previews by them.

export const RECURRENCES = ['once', 'daily', 'weekdays', 'monthly'] as const

export interface Schedule {
  recurrence: (typeof RECURRENCES)[number]
  startDate: Day
  /** The last day on which a repeating task can be due. */
  endDate?: Day | null
  weekdays: readonly number[]
  /** For `weekdays`: due every Nth week, counted from the week of `startDate`. Defaults to 1. */
  intervalWeeks?: number
  /** For `monthly`: 1 to 31. Defaults to the day of `startDate`. */
  monthDay?: number
  archived?: boolean
}

export function getMonthDay(day: Day): number {
  return Number(day.slice(8))
}

function getMonthIndex(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))
}

/** Counts elapsed weeks, because ISO week numbers break the interval after a week 53. */
function getWeekIndex({ startDate }: Schedule, day: Day): number {
  return Math.floor(daysBetween(mondayOf(startDate), day) / 7)
}

/** The due day in the month of `day`. A month that lacks `monthDay` uses its last day. */
function getMonthlyDueDay(
  { startDate, monthDay = getMonthDay(startDate) }: Schedule,
  day: Day,
): Day {
  const firstDay = firstOfMonth(day)
  const monthLength = daysBetween(firstDay, shiftMonth(firstDay, 1))
  return shiftDay(firstDay, Math.min(monthDay, monthLength) - 1)
}

export function isDueOn(schedule: Schedule, day: Day): boolean {
  const { recurrence, startDate, endDate, weekdays, intervalWeeks = 1 } = schedule
  if (schedule.archived || day < startDate) return false
  if (recurrence === 'once') return day === startDate
  if (endDate && day > endDate) return false
  switch (recurrence) {
    case 'daily':
      return true
    case 'weekdays':
      return weekdays.includes(weekdayOf(day)) && getWeekIndex(schedule, day) % intervalWeeks === 0
    case 'monthly':
      return day === getMonthlyDueDay(schedule, day)
  }
}

/** The first `count` due days on or after `from`; fewer if the schedule ends. */
export function listDueDays(schedule: Schedule, from: Day, count: number): Day[] {
  const maxGapDays = Math.max(31, 7 * (schedule.intervalWeeks ?? 1))
  const dueDays: Day[] = []
  let day = from > schedule.startDate ? from : schedule.startDate
  let gapDays = 0
  while (dueDays.length < count && gapDays <= maxGapDays) {
    if (isDueOn(schedule, day)) {
      dueDays.push(day)
      gapDays = 0
    }
    day = shiftDay(day, 1)
    gapDays += 1
  }
  return dueDays
}

/** The zero-based index of `dueDay` among the schedule's due days, in constant time. */
export function getDueDayIndex(schedule: Schedule, dueDay: Day): number {
  const { recurrence, startDate, weekdays, intervalWeeks = 1 } = schedule
  const countEarlierInWeek = (day: Day): number =>
    weekdays.filter((weekday) => weekday < weekdayOf(day)).length
  switch (recurrence) {
    case 'once':
      return 0
    case 'daily':
      return daysBetween(startDate, dueDay)
    case 'weekdays': {
      const dueWeekCount = getWeekIndex(schedule, dueDay) / intervalWeeks
      return (
        dueWeekCount * weekdays.length + countEarlierInWeek(dueDay) - countEarlierInWeek(startDate)
      )
    }
    case 'monthly': {
      const skipsFirstMonth = getMonthlyDueDay(schedule, startDate) < startDate
      return getMonthIndex(dueDay) - getMonthIndex(startDate) - (skipsFirstMonth ? 1 : 0)
    }
  }
}
