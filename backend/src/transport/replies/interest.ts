import { z } from 'zod'

export const interestReply = z
  .object({
    id: z.uuid(),
    childId: z.uuid(),
    rateBasisPoints: z.int().describe('The monthly rate in hundredths of a percent'),
    capCents: z.int().describe('The most interest that one month pays'),
    enabled: z.boolean(),
    nextRunAt: z.iso.datetime().nullable().describe('Null while `enabled` is false'),
    nextDay: z.iso.date().nullable().describe("The family's day at `nextRunAt`"),
  })
  .meta({ id: 'InterestRule' })
