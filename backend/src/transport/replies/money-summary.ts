import { z } from 'zod'
import { allowanceReply } from './allowance'
import { goalProgressReply } from './goal'
import { interestReply } from './interest'
import { payoutRequestReply } from './payout-request'

export const moneySummaryReply = z
  .object({
    weeks: z
      .array(z.object({ monday: z.iso.date(), earnedCents: z.int() }))
      .describe('Oldest first, ending with this week'),
    // `.nullable()` would make the named schema nullable everywhere.
    allowance: z.union([allowanceReply, z.null()]),
    savingsCents: z.int().describe('The Save jar, or without jars the balance if it is positive'),
    goals: z.array(goalProgressReply).describe('The open goals, in fill order'),
    interest: z.union([interestReply, z.null()]),
    declinedRequest: z
      .union([payoutRequestReply, z.null()])
      .describe('The latest payout request, if it was declined in the last 7 days'),
  })
  .meta({ id: 'MoneySummary' })
