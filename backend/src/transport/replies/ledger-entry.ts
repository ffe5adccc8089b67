import { ENTRY_TYPES, PAYOUT_METHODS } from '@tidyjar/api/inputs/ledger'
import { TASK_ICONS } from '@tidyjar/api/inputs/task'
import { z } from 'zod'

export const ledgerEntryReply = z
  .object({
    id: z.uuid(),
    childId: z.uuid(),
    type: z.enum(ENTRY_TYPES),
    amountCents: z.int(),
    saveCents: z.int().describe('The change to the Save jar'),
    giveCents: z.int().describe('The change to the Give jar. Spend gets the rest of `amountCents`'),
    refId: z.uuid().nullable(),
    method: z.enum(PAYOUT_METHODS).nullable(),
    note: z.string(),
    streakDays: z.int().nullable().describe("For a bonus, the length of its rule's streak"),
    icon: z.enum(TASK_ICONS).nullish().describe("In a list, the icon of the entry's task"),
    createdBy: z.uuid().nullable().describe('The parent, or null for an entry that a rule wrote'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'LedgerEntry' })
