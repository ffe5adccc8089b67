import type { TaskFields } from '@tidyjar/api/inputs/task'
import { weekdayOf, type Day } from '@tidyjar/dates'

export interface Task extends TaskFields {
  id: string
  familyId: string
  recurrenceSince: Day
  createdAt: Date
}

export function isDueOn(task: Task, day: Day): boolean {
  if (task.archived || day < task.startDate) return false
  switch (task.recurrence) {
    case 'once':
      return day === task.startDate
    case 'daily':
      return true
    case 'weekdays':
      return task.weekdays.includes(weekdayOf(day))
  }
}
