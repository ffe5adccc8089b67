import { z } from 'zod'

export const deviceProfileReply = z
  .object({
    displayName: z.string(),
    avatarColor: z.string(),
    pinVersion: z
      .string()
      .nullable()
      .describe('An opaque value that changes whenever the PIN is set. Null without a PIN'),
  })
  .meta({ id: 'DeviceProfile' })
