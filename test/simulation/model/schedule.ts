import { addDays, countDays, getMonday, getMonthDay, getWeekday, listDays } from './calendar'
import type { TaskFields } from './state'

export const PLANNED_DAY_COUNT = 7

export function isDue(task: TaskFields, day: string): boolean {
  if (task.archived || day < task.startDate || (task.endDate && day > task.endDate)) return false
  switch (task.recurrence) {
    case 'once':
      return day === task.startDate
    case 'daily':
      return true
    case 'weekdays': {
      if (!task.weekdays.includes(getWeekday(day))) return false
      const weekIndex = Math.floor(countDays(getMonday(task.startDate), day) / 7)
      return weekIndex % task.intervalWeeks === 0
    }
    case 'monthly': {
      const isLastDay = getMonthDay(addDays(day, 1)) === 1
      return getMonthDay(day) === task.monthDay || (isLastDay && getMonthDay(day) < task.monthDay)
    }
  }
}

export function hasDaysLeft(task: TaskFields, today: string): boolean {
  const lastDay = task.recurrence === 'once' ? task.startDate : task.endDate
  return !task.archived && (!lastDay || lastDay >= today)
}

/** The index in `childIds` of the child whose turn falls on `day`. */
export function getTurnIndex(task: TaskFields, day: string): number {
  const earlierDays = listDays(task.startDate, addDays(day, -1))
  return earlierDays.filter((earlier) => isDue(task, earlier)).length % task.childIds.length
}

/** With `allowEarly`, the day after the previous due day, as far back as occurrences are planned. */
export function getAvailableFrom(task: TaskFields, dueDate: string): string {
  if (!task.allowEarly) return dueDate
  const earlierDays = listDays(addDays(dueDate, -PLANNED_DAY_COUNT), addDays(dueDate, -1))
  const previousDueDate = earlierDays.findLast((day) => isDue(task, day))
  return previousDueDate ? addDays(previousDueDate, 1) : earlierDays[0]!
}
