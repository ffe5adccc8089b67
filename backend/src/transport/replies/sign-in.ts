import { z } from 'zod'

export const signInReply = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    role: z.enum(['parent', 'child']),
    memberId: z.uuid().describe("The parent's or the child's id"),
  })
  .meta({ id: 'SignIn' })
