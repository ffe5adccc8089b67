import { zoneName } from '@tidyjar/dates'
import { isCurrency } from '@tidyjar/money'
import { z } from 'zod'
import { mailedCodeField, typedText } from './fields'
import { saying } from './issues'

export const DEFAULT_CURRENCY = 'USD'

export const familyFields = z.object({
  name: typedText(1, 60),
  currency: z.string().trim().toUpperCase().refine(isCurrency, saying('fields.currency')),
  timeZone: z
    .string()
    .overwrite((zone) => zoneName(zone) ?? '')
    .refine((zone) => zone !== '', saying('fields.timeZone')),
})

export const familyInput = familyFields.extend({
  currency: familyFields.shape.currency.default(DEFAULT_CURRENCY),
})

export const consentInput = z.object({ code: mailedCodeField })

export type FamilyInput = z.output<typeof familyInput>
