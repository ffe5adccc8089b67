import { FREQUENCIES } from '@tidyjar/api/inputs/allowance'
import { z } from 'zod'

export const allowanceReply = z
  .object({
    id: z.uuid(),
    childId: z.uuid(),
    amountCents: z.int(),
    frequency: z.enum(FREQUENCIES),
    weekday: z.int().nullable(),
    monthDay: z.int().nullable(),
    enabled: z.boolean(),
    nextRunAt: z.iso
      .datetime()
      .nullable()
      .describe('Skips paused paydays. Null if the allowance is off or none is left'),
    nextDay: z.iso.date().nullable().describe("The family's day at `nextRunAt`"),
  })
  .meta({ id: 'AllowanceRule' })
