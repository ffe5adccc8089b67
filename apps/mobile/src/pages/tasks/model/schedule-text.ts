import { weekdayText } from '@tidyjar/dates'
import type { Task } from '@/entities/task'
import { LOCALE, t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'

function daysText({ recurrence, weekdays, startDate }: Task, format: Format): string {
  if (recurrence === 'once') return format.relativeDay(startDate)
  if (recurrence === 'daily' || weekdays.length === 7) return t('tasks.everyDay')
  return weekdays.map((weekday) => weekdayText(weekday, 'weekdayShort', LOCALE)).join(', ')
}

/** `Mon, Wed · by 6:00 PM · from Jan 11` */
export function scheduleText(task: Task, format: Format): string {
  const startsLater = task.recurrence !== 'once' && task.startDate > format.today
  return [
    daysText(task, format),
    task.dueTime && t('tasks.dueBy', { time: format.time(task.dueTime) }),
    startsLater && t('tasks.from', { day: format.day(task.startDate, 'short') }),
  ]
    .filter(Boolean)
    .join(' · ')
}
