import { z } from 'zod'

export const childReply = z
  .object({
    id: z.uuid(),
    familyId: z.uuid(),
    displayName: z.string(),
    avatarColor: z.string(),
    hasPin: z.boolean(),
    balanceCents: z.int(),
    currentStreak: z.int(),
    bestStreak: z.int(),
    streakOpenDay: z.iso
      .date()
      .nullable()
      .describe('The first day of the current run that is not yet all approved'),
    deviceIds: z.array(z.string()),
    active: z.boolean(),
    pendingReviews: z.int(),
    dueToday: z.int(),
    doneToday: z.int().describe('How many of those are submitted or approved'),
  })
  .meta({ id: 'Child' })
