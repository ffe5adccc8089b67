import { z } from 'zod'
import { allowanceReply } from './allowance'

export const moneySummaryReply = z
  .object({
    weeks: z
      .array(z.object({ monday: z.iso.date(), earnedCents: z.int() }))
      .describe('Oldest first, ending with this week'),
    // `.nullable()` would make the named schema nullable everywhere.
    allowance: z.union([allowanceReply, z.null()]),
  })
  .meta({ id: 'MoneySummary' })
