import { weekdayOf, type Day } from '@tidyjar/dates'
import { z } from 'zod'
import { dayField, idField, timeField, typedText, weekdayField } from './fields'
import { saying } from './issues'

export const PROOF_TYPES = ['photo', 'video', 'none'] as const
export const RECURRENCES = ['once', 'daily', 'weekdays'] as const

/** Ionicons glyphs. */
export const TASK_ICONS = [
  'sparkles',
  'bed',
  'paw',
  'shirt',
  'trash',
  'book',
  'restaurant',
  'water',
  'leaf',
  'school',
  'musical-notes',
  'cube',
  'car',
  'basket',
  'brush',
  'fish',
  'flower',
  'football',
  'happy',
  'home',
  'mail',
  'moon',
  'snow',
  'hammer',
] as const

export const taskFields = z.object({
  title: typedText(1, 60),
  notes: typedText(0, 1000),
  icon: z.enum(TASK_ICONS),
  rewardCents: z.int().min(0),
  childIds: z
    .array(idField)
    .max(100)
    .overwrite((ids) => [...new Set(ids)])
    .refine((ids) => ids.length > 0, saying('tasks.errors.CHILD_REQUIRED')),
  proofType: z.enum(PROOF_TYPES),
  recurrence: z.enum(RECURRENCES),
  weekdays: z.array(weekdayField).overwrite((days) => [...new Set(days)].sort((a, b) => a - b)),
  dueTime: timeField.nullable(),
  startDate: dayField,
  archived: z.boolean(),
})

export const taskInput = taskFields.partial({
  notes: true,
  icon: true,
  weekdays: true,
  dueTime: true,
  startDate: true,
  archived: true,
})

export const taskPatch = taskFields
  .extend({
    addsFromTomorrow: z
      .boolean()
      .describe('Gives no child a new occurrence today, and leaves those that exist'),
  })
  .partial()

export type TaskPatch = z.output<typeof taskPatch>
export type TaskFields = z.output<typeof taskFields>
export type TaskInput = z.output<typeof taskInput>
export type ProofType = TaskFields['proofType']
export type TaskIcon = TaskFields['icon']

type Schedule = Pick<TaskFields, 'recurrence' | 'weekdays' | 'startDate'> & { archived?: boolean }

/** The server plans by this, and the editor previews by it. */
export function isDueOn(task: Schedule, day: Day): boolean {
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
