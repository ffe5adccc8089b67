import { interestInput, type InterestInput } from '@tidyjar/api/inputs/interest'
import { saying } from '@tidyjar/api/inputs/issues'
import { jarsInput } from '@tidyjar/api/inputs/jars'
import { BASIS_POINTS_PER_PERCENT, parseBasisPoints } from '@tidyjar/money'
import { z } from 'zod'
import { amountField } from '@/shared/lib/form'

/** A blank field counts as 0. */
const wholePercentField = z
  .string()
  .trim()
  .transform((text) => (parseBasisPoints(text || '0') ?? Number.NaN) / BASIS_POINTS_PER_PERCENT)
  .refine(Number.isInteger, saying('jars.invalidPercent'))

export const jarsSchema = z
  .object({ savePercent: wholePercentField, givePercent: wholePercentField })
  .pipe(jarsInput)

interface InterestValues {
  rateBasisPoints: string
  capCents: string
  enabled: boolean
}

export function createInterestSchema(currency: string): z.ZodType<InterestInput, InterestValues> {
  return interestInput.extend({
    // Unparsable text becomes 0, whose range error also shows the expected format.
    rateBasisPoints: z
      .string()
      .transform((text) => parseBasisPoints(text) ?? 0)
      .pipe(interestInput.shape.rateBasisPoints),
    capCents: amountField(currency),
  })
}
