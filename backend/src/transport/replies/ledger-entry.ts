import { ENTRY_TYPES, PAYOUT_METHODS } from '@tidyjar/api/inputs/ledger'
import { z } from 'zod'

export const ledgerEntryReply = z
  .object({
    id: z.uuid(),
    childId: z.uuid(),
    type: z.enum(ENTRY_TYPES),
    amountCents: z.int(),
    refId: z.uuid().nullable(),
    method: z.enum(PAYOUT_METHODS).nullable(),
    note: z.string(),
    createdBy: z.uuid().nullable().describe('The parent, or null for an entry that a rule wrote'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'LedgerEntry' })
