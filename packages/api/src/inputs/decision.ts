import { z } from 'zod'
import { instantField, typedText } from './fields'
import type { OccurrenceStatus } from './occurrence'

export const UNDO_DAYS = 7

/** What a parent can mark done or excuse. */
export const UNFINISHED: readonly OccurrenceStatus[] = ['todo', 'rejected', 'missed']

/** `submittedAt` names the submission that the parent saw, so that a newer one is not decided blind. */
export const decisionInput = z.object({ submittedAt: instantField.nullish() })

export const rejectionInput = decisionInput.extend({ reason: typedText(1, 200) })

export const undoInput = decisionInput.extend({
  decidedAt: instantField.nullish().describe('The decision that the parent saw. Another gets 409'),
  unlessBonusLost: z
    .boolean()
    .optional()
    .describe('If the undo would take a bonus back, change nothing and answer UNDO_TAKES_BONUS'),
})

export type DecisionInput = z.output<typeof decisionInput>
export type RejectionInput = z.output<typeof rejectionInput>
export type UndoInput = z.output<typeof undoInput>
