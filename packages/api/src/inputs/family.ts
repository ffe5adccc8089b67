import { zoneName } from '@tidyjar/dates'
import { isCurrency } from '@tidyjar/money'
import { z } from 'zod'
import { emailField, mailedCodeField, typedCode, typedText } from './fields'
import { saying } from './issues'

export const DEFAULT_CURRENCY = 'USD'
export const INVITE_CODE_LENGTH = 8
export const RETENTION_DAYS = [7, 30, 90] as const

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

// Without `enum`, the OpenAPI file would list only the first value.
const retentionField = z.literal(RETENTION_DAYS).meta({ enum: [...RETENTION_DAYS] })

export const familyPatch = familyFields.extend({ mediaRetentionDays: retentionField }).partial()

export const consentInput = z.object({ code: mailedCodeField })

export const inviteInput = z.object({ email: emailField })

export const acceptInviteInput = z.object({
  code: typedCode(new RegExp(`^.{${INVITE_CODE_LENGTH}}$`), 'coParent.codeFormat'),
})

export type FamilyInput = z.output<typeof familyInput>
export type FamilyPatch = z.output<typeof familyPatch>
