import { z } from 'zod'
import { typedText } from './fields'
import { payoutInput } from './ledger'

export const PAYOUT_REQUEST_STATUSES = ['pending', 'paid', 'declined', 'canceled'] as const

export const payoutRequestInput = payoutInput.pick({
  amountCents: true,
  note: true,
  jar: true,
  goalId: true,
})

export const declineInput = z.object({ reason: typedText(1, 200) })

export type PayoutRequestInput = z.output<typeof payoutRequestInput>
export type DeclineInput = z.output<typeof declineInput>
