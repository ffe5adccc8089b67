import type { TaskFields } from '@tidyjar/api/inputs/task'
import type { Day } from '@tidyjar/dates'

export interface Task extends TaskFields {
  id: string
  familyId: string
  recurrenceSince: Day
  /** A day on which an edit, saved at bedtime, gives nobody a new occurrence. */
  quietDay: Day | null
  createdAt: Date
}

/** Whether the task can still come due. */
export function isCurrent(task: Task, today: Day): boolean {
  const lastDay = task.recurrence === 'once' ? task.startDate : task.endDate
  return !task.archived && (lastDay === null || lastDay >= today)
}
