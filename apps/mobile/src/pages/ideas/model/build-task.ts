import type { TaskFields } from '@tidyjar/api/inputs/task'
import { getBaseRewardCents, type Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'
import type { Idea } from './ideas'

const SATURDAY = 6

type IdeaSchedule = Pick<TaskFields, 'recurrence' | 'weekdays'> &
  Partial<Pick<TaskFields, 'intervalWeeks' | 'allowEarly'>>

type IdeaTask = IdeaSchedule &
  Pick<TaskFields, 'title' | 'icon' | 'rewardCents' | 'proofType' | 'childIds' | 'startDate'>

const SCHEDULES: Record<Idea['schedule'], IdeaSchedule> = {
  daily: { recurrence: 'daily', weekdays: [] },
  schoolDays: { recurrence: 'weekdays', weekdays: [1, 2, 3, 4, 5] },
  weekly: { recurrence: 'weekdays', weekdays: [SATURDAY], allowEarly: true },
  everyOtherWeek: {
    recurrence: 'weekdays',
    weekdays: [SATURDAY],
    intervalWeeks: 2,
    allowEarly: true,
  },
}

export function getTitle(idea: Idea): string {
  return t(`ideas.titles.${idea.id}`)
}

export function getRewardCents(idea: Idea, currency: string): number {
  return Math.round(idea.reward * getBaseRewardCents(currency))
}

/** Those of `childIds` who have no task with the idea's title yet. */
export function listUnassignedChildIds(idea: Idea, childIds: string[], tasks: Task[]): string[] {
  const title = getTitle(idea).toLowerCase()
  const matches = tasks.filter((task) => task.title.toLowerCase() === title)
  return childIds.filter((id) => !matches.some((task) => task.childIds.includes(id)))
}

export function buildTask(idea: Idea, childIds: string[], { currency, today }: Format): IdeaTask {
  return {
    ...SCHEDULES[idea.schedule],
    title: getTitle(idea),
    icon: idea.icon,
    rewardCents: getRewardCents(idea, currency),
    proofType: idea.proof,
    childIds,
    startDate: today,
  }
}
