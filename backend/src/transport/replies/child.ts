import { z } from 'zod'
import { payoutRequestReply } from './payout-request'

export const childReply = z
  .object({
    id: z.uuid(),
    familyId: z.uuid(),
    displayName: z.string(),
    avatarColor: z.string(),
    hasPin: z.boolean(),
    balanceCents: z.int(),
    jars: z
      .object({ spendCents: z.int(), saveCents: z.int(), giveCents: z.int() })
      .nullable()
      .describe('They add up to `balanceCents`. Null while jars are disabled'),
    savePercent: z.int(),
    givePercent: z.int(),
    payoutRequest: z.union([payoutRequestReply, z.null()]).describe('The pending request, if any'),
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
