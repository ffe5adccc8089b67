import { z } from 'zod'
import { saying } from './issues'
import { positiveCents } from './ledger'

const MAX_RATE_BASIS_POINTS = 10_000

export const interestInput = z.object({
  rateBasisPoints: z
    .int()
    .refine((rate) => rate >= 1 && rate <= MAX_RATE_BASIS_POINTS, saying('interest.invalidRate'))
    .meta({
      minimum: 1,
      maximum: MAX_RATE_BASIS_POINTS,
      description: 'The monthly rate in hundredths of a percent',
    }),
  capCents: positiveCents,
  enabled: z.boolean(),
})

export type InterestInput = z.output<typeof interestInput>
