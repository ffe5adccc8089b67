import { GOAL_ICONS } from '@tidyjar/api/inputs/goal'
import { z } from 'zod'

const goalFields = {
  id: z.uuid(),
  childId: z.uuid(),
  name: z.string(),
  icon: z.enum(GOAL_ICONS),
  priceCents: z.int(),
  sortOrder: z.int().describe('Goals fill in ascending order of this value'),
  createdAt: z.iso.datetime(),
  closedAt: z.iso.datetime().nullable(),
}

export const goalReply = z.object(goalFields).meta({ id: 'Goal' })

export const goalProgressReply = z
  .object({
    ...goalFields,
    savedCents: z.int(),
    weeksLeft: z.int().nullable().describe('0 once reached. Null if nothing is being saved'),
  })
  .meta({ id: 'GoalProgress' })
