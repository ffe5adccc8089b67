import { z } from 'zod'
import { childReply } from './child'

export const familyReply = z
  .object({
    id: z.uuid(),
    name: z.string(),
    currency: z.string(),
    timeZone: z.string(),
    ownerParentId: z.uuid(),
    consentedAt: z.iso.datetime().nullable(),
    mediaRetentionDays: z.int(),
    createdAt: z.iso.datetime(),
    today: z.iso.date(),
    days: z
      .array(z.object({ day: z.iso.date(), endsAt: z.iso.datetime() }))
      .describe('Today and the next 7 days, each with the midnight that ends it'),
    children: z.array(childReply),
  })
  .meta({ id: 'Family' })
