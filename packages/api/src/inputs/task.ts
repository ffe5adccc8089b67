import { RECURRENCES } from '@tidyjar/dates'
import { z } from 'zod'
import { dayField, idField, timeField, typedText, weekdayField } from './fields'
import { saying } from './issues'

export const PROOF_TYPES = ['photo', 'video', 'none'] as const
export const ASSIGNMENTS = ['each', 'rotate', 'claim'] as const

export const MAX_INTERVAL_WEEKS = 12
export const MAX_CHECKLIST_ITEMS = 12
export const MAX_CHECKLIST_ITEM_LENGTH = 60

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
  assignment: z.enum(ASSIGNMENTS),
  proofType: z.enum(PROOF_TYPES),
  autoApprove: z.boolean().describe('Approves a submission at once. Needs `proofType: none`'),
  checklist: z.array(typedText(1, MAX_CHECKLIST_ITEM_LENGTH)).max(MAX_CHECKLIST_ITEMS),
  recurrence: z.enum(RECURRENCES),
  weekdays: z.array(weekdayField).overwrite((days) => [...new Set(days)].sort((a, b) => a - b)),
  intervalWeeks: z
    .int()
    .min(1)
    .max(MAX_INTERVAL_WEEKS)
    .describe('For `weekdays`: due every Nth week, counted from the week of `startDate`'),
  monthDay: z.int().min(1).max(31).describe('For `monthly`. A shorter month uses its last day'),
  dueTime: timeField.nullable(),
  startDate: dayField,
  endDate: dayField.nullable().describe('The last day on which a repeating task can be due'),
  allowEarly: z.boolean().describe('Can be submitted before its due day'),
  archived: z.boolean(),
})

export const taskInput = taskFields.partial({
  notes: true,
  icon: true,
  assignment: true,
  autoApprove: true,
  checklist: true,
  weekdays: true,
  intervalWeeks: true,
  monthDay: true,
  dueTime: true,
  startDate: true,
  endDate: true,
  allowEarly: true,
  archived: true,
})

export const taskBatchInput = z.object({ tasks: z.array(taskInput).min(1).max(50) })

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
export type Assignment = TaskFields['assignment']
