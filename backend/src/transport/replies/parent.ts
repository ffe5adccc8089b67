import { languageInput } from '@tidyjar/api/inputs/language'
import { z } from 'zod'

export const parentReply = z
  .object({
    id: z.uuid(),
    familyId: z.uuid().nullable(),
    displayName: z.string(),
    email: z.string(),
    role: z.enum(['owner', 'coparent']).nullable().describe('Null without a family'),
  })
  .meta({ id: 'Parent' })

export const accountReply = parentReply.extend(languageInput.shape).meta({ id: 'Account' })
