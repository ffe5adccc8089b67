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
    nextRunAt: z.iso.datetime().nullable().describe('Null while the allowance is off'),
    nextDay: z.iso.date().nullable().describe("The family's day at `nextRunAt`"),
  })
  .meta({ id: 'AllowanceRule' })
