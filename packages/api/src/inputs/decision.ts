import { z } from 'zod'
import { instantField, typedText } from './fields'

/** `submittedAt` names the submission that the parent saw, so that a newer one is not decided blind. */
export const decisionInput = z.object({ submittedAt: instantField.nullish() })

export const rejectionInput = decisionInput.extend({ reason: typedText(1, 200) })

export type DecisionInput = z.output<typeof decisionInput>
export type RejectionInput = z.output<typeof rejectionInput>
