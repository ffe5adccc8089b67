import { z } from 'zod'
import { dayField, idField, instantField } from './fields'

export const OCCURRENCE_STATUSES = [
  'todo',
  'submitted',
  'approved',
  'rejected',
  'missed',
  'excused',
] as const

export const submissionInput = z.object({
  proofId: idField.nullish(),
  completedAt: instantField.nullish(),
})

export const occurrenceFilter = z.object({
  from: dayField.optional(),
  to: dayField.optional(),
  ahead: z
    .enum(['true', 'false'])
    .optional()
    .describe("Adds the days ahead to today's list, for working offline"),
  cursor: z.string().optional(),
})

export const weekFilter = z.object({
  day: dayField.optional().describe('Any day of the week. Defaults to today'),
})

export type OccurrenceFilter = z.output<typeof occurrenceFilter>
export type OccurrenceStatus = (typeof OCCURRENCE_STATUSES)[number]
export type SubmissionInput = z.output<typeof submissionInput>
