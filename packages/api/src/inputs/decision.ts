import { z } from 'zod'
import { idField, instantField, typedText } from './fields'
import type { OccurrenceStatus } from './occurrence'

export const UNDO_DAYS = 7
export const MAX_BULK_APPROVALS = 100

/** Why a bulk approval left an item unchanged. */
export const SKIP_REASONS = ['alreadyApproved', 'replaced', 'notSubmitted', 'notFound'] as const

/** What a parent can mark done or excuse. */
export const UNFINISHED: readonly OccurrenceStatus[] = ['todo', 'rejected', 'missed']

/** `submittedAt` names the submission that the parent saw, so that a newer one is not decided blind. */
export const decisionInput = z.object({ submittedAt: instantField.nullish() })

export const praiseField = typedText(0, 100)

export const approvalInput = decisionInput.extend({ praise: praiseField.optional() })

export const bulkApprovalInput = z.object({
  items: z
    .array(z.object({ id: idField, submittedAt: instantField }))
    .min(1)
    .max(MAX_BULK_APPROVALS),
  praise: praiseField.optional(),
})

export const rejectionInput = decisionInput.extend({ reason: typedText(1, 200) })

export const undoInput = decisionInput.extend({
  decidedAt: instantField.nullish().describe('The decision that the parent saw. Another gets 409'),
  unlessBonusLost: z
    .boolean()
    .optional()
    .describe('If the undo would take a bonus back, change nothing and answer UNDO_TAKES_BONUS'),
})

export type ApprovalInput = z.output<typeof approvalInput>
export type BulkApprovalInput = z.output<typeof bulkApprovalInput>
export type SkipReason = (typeof SKIP_REASONS)[number]
export type DecisionInput = z.output<typeof decisionInput>
export type RejectionInput = z.output<typeof rejectionInput>
export type UndoInput = z.output<typeof undoInput>
