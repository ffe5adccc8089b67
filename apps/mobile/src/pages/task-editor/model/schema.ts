import { timeField } from '@tidyjar/api/inputs/fields'
import { taskFields, type TaskFields, type TaskIcon } from '@tidyjar/api/inputs/task'
import { getMonthDay } from '@tidyjar/dates'
import { decimalText, limitCentsOf } from '@tidyjar/money'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import type { Task } from '@/entities/task'
import { amountField, blankOr } from '@/shared/lib/form'
import type { Format } from '@/shared/lib/format'
import { suggestIcon } from './suggest-icon'

/** 1.00 in US dollars, and a round amount of pocket money in any other currency. */
const REWARDS_PER_LIMIT = 500

export type TaskDraft = Omit<TaskFields, 'archived'>

export interface TaskValues extends Omit<TaskDraft, 'icon' | 'rewardCents' | 'dueTime'> {
  /** Null while it follows the title. */
  icon: TaskIcon | null
  rewardCents: string
  dueTime: string
}

export interface FieldProps {
  control: Control<TaskValues, unknown, TaskDraft>
}

export function taskSchema(currency: string): z.ZodType<TaskDraft, TaskValues> {
  return taskFields
    .omit({ archived: true })
    .extend({
      icon: taskFields.shape.icon.nullable(),
      rewardCents: amountField(currency, { allowZero: true }),
      dueTime: blankOr(timeField),
    })
    .transform((task) => ({
      ...task,
      icon: task.icon ?? suggestIcon(task.title),
      dueTime: task.dueTime ?? null,
    }))
}

export function newValues(childIds: string[], { currency, today }: Format): TaskValues {
  return {
    title: '',
    notes: '',
    icon: null,
    childIds,
    rewardCents: decimalText(limitCentsOf(currency) / REWARDS_PER_LIMIT, currency),
    proofType: 'photo',
    recurrence: 'daily',
    assignment: 'each',
    autoApprove: false,
    checklist: [],
    weekdays: [],
    intervalWeeks: 1,
    monthDay: getMonthDay(today),
    endDate: null,
    allowEarly: false,
    startDate: today,
    dueTime: '',
  }
}

export function valuesOf(task: Task, { currency }: Format): TaskValues {
  return {
    ...task,
    rewardCents: decimalText(task.rewardCents, currency),
    dueTime: task.dueTime ?? '',
  }
}

/** Only what differs, so that a save doesn't undo what the other parent changed meanwhile. */
export function changesTo(task: Task, draft: TaskDraft): Partial<TaskDraft> {
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([name, value]) => String(value) !== String(task[name as keyof TaskDraft]),
    ),
  )
}
