import { dayField, timeField, typedText } from '@tidyjar/api/inputs/fields'
import { saying } from '@tidyjar/api/inputs/issues'
import {
  MAX_CHECKLIST_ITEM_LENGTH,
  taskFields,
  type TaskFields,
  type TaskIcon,
} from '@tidyjar/api/inputs/task'
import { getMonthDay } from '@tidyjar/dates'
import { decimalText } from '@tidyjar/money'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { getBaseRewardCents, type Task } from '@/entities/task'
import { amountField, blankOr } from '@/shared/lib/form'
import type { Format } from '@/shared/lib/format'
import { suggestIcon } from './suggest-icon'

export type TaskDraft = Omit<TaskFields, 'archived'>

export interface TaskValues extends Omit<
  TaskDraft,
  'icon' | 'rewardCents' | 'dueTime' | 'monthDay' | 'endDate' | 'checklist'
> {
  /** Null while it follows the title. */
  icon: TaskIcon | null
  rewardCents: string
  dueTime: string
  monthDay: string
  endDate: string
  /** Objects, because `useFieldArray` takes no array of strings. */
  checklist: { text: string }[]
}

export interface FieldProps {
  control: Control<TaskValues, unknown, TaskDraft>
}

/** The form's schedule fields, which the preview parses without the others. */
export const scheduleSchema = taskFields
  .pick({ recurrence: true, weekdays: true, intervalWeeks: true, startDate: true })
  .extend({
    monthDay: z
      .string()
      .transform(Number)
      .refine(
        (day) => taskFields.shape.monthDay.safeParse(day).success,
        saying('tasks.monthDayInvalid'),
      ),
    endDate: blankOr(dayField),
  })

export function createTaskSchema(currency: string): z.ZodType<TaskDraft, TaskValues> {
  return taskFields
    .omit({ archived: true })
    .extend({
      ...scheduleSchema.shape,
      icon: taskFields.shape.icon.nullable(),
      rewardCents: amountField(currency, { allowZero: true }),
      dueTime: blankOr(timeField),
      checklist: z.array(z.object({ text: typedText(0, MAX_CHECKLIST_ITEM_LENGTH) })),
    })
    .transform((task) => ({
      ...task,
      icon: task.icon ?? suggestIcon(task.title),
      dueTime: task.dueTime ?? null,
      endDate: task.endDate ?? null,
      checklist: task.checklist.map(({ text }) => text).filter(Boolean),
      // A switch that the form hides is saved as off.
      autoApprove: task.autoApprove && task.proofType === 'none',
      allowEarly: task.allowEarly && task.recurrence !== 'daily',
    }))
}

export function createDefaultValues(childIds: string[], { currency, today }: Format): TaskValues {
  return {
    title: '',
    notes: '',
    checklist: [],
    icon: null,
    childIds,
    assignment: 'each',
    rewardCents: decimalText(getBaseRewardCents(currency), currency),
    proofType: 'photo',
    autoApprove: false,
    recurrence: 'daily',
    weekdays: [],
    intervalWeeks: 1,
    monthDay: String(getMonthDay(today)),
    startDate: today,
    endDate: '',
    allowEarly: false,
    dueTime: '',
  }
}

export function toFormValues(task: Task, { currency }: Format): TaskValues {
  return {
    ...task,
    rewardCents: decimalText(task.rewardCents, currency),
    dueTime: task.dueTime ?? '',
    monthDay: String(task.monthDay),
    endDate: task.endDate ?? '',
    checklist: task.checklist.map((text) => ({ text })),
  }
}

/** Only what differs, so that a save doesn't undo what the other parent changed meanwhile. */
export function getChangedFields(task: Task, draft: TaskDraft): Partial<TaskDraft> {
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(task[name as keyof TaskDraft]),
    ),
  )
}
