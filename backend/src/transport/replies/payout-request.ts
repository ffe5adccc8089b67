import { jarField } from '@tidyjar/api/inputs/ledger'
import { PAYOUT_REQUEST_STATUSES } from '@tidyjar/api/inputs/payout-request'
import { z } from 'zod'

export const payoutRequestReply = z
  .object({
    id: z.uuid(),
    childId: z.uuid(),
    amountCents: z.int(),
    note: z.string(),
    jar: jarField,
    goalId: z.uuid().nullable(),
    status: z.enum(PAYOUT_REQUEST_STATUSES),
    declineReason: z.string().nullable(),
    createdAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'PayoutRequest' })
