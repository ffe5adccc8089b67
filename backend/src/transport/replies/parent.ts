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
