import { weekdayText } from '@tidyjar/dates'
import type { Task } from '@/entities/task'
import { getLanguageTag, t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'

function formatRecurrence(task: Task, format: Format): string {
  const { recurrence, weekdays, intervalWeeks } = task
  if (recurrence === 'once') return format.relativeDay(task.startDate)
  if (recurrence === 'monthly') return t('tasks.everyMonth', { day: task.monthDay })
  if (recurrence === 'daily' || (weekdays.length === 7 && intervalWeeks === 1))
    return t('tasks.everyDay')
  const days = weekdays
    .map((weekday) => weekdayText(weekday, 'weekdayShort', getLanguageTag()))
    .join(', ')
  return intervalWeeks > 1 ? t('tasks.everyWeeks', { days, count: intervalWeeks }) : days
}

/** `Mon, Wed · by 6:00 PM · from Jan 11` */
export function formatSchedule(task: Task, format: Format): string {
  const isRepeating = task.recurrence !== 'once'
  const startsLater = isRepeating && task.startDate > format.today
  return [
    formatRecurrence(task, format),
    task.dueTime && t('tasks.dueBy', { time: format.time(task.dueTime) }),
    startsLater && t('tasks.from', { day: format.day(task.startDate, 'short') }),
    isRepeating && task.endDate && t('tasks.until', { day: format.day(task.endDate, 'short') }),
  ]
    .filter(Boolean)
    .join(' · ')
}
