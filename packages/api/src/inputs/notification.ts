import { z } from 'zod'

export const notificationPatch = z
  .object({
    emailEnabled: z.boolean(),
    pushEnabled: z.boolean(),
    pushToken: z.string().min(1).max(4096).nullable(),
  })
  .partial()

export type NotificationPatch = z.output<typeof notificationPatch>
