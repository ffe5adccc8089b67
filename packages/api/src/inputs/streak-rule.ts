import { z } from 'zod'

export const streakRuleInput = z.object({
  days: z.int().min(1).max(365),
  bonusCents: z.int().min(1),
  repeatable: z.boolean(),
})

export type StreakRuleInput = z.output<typeof streakRuleInput>
