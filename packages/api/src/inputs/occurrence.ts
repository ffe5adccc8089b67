import { z } from 'zod'
import { idField, instantField } from './fields'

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

export type OccurrenceStatus = (typeof OCCURRENCE_STATUSES)[number]
export type SubmissionInput = z.output<typeof submissionInput>
