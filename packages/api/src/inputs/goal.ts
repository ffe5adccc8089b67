import { z } from 'zod'
import { typedText } from './fields'
import { positiveCents } from './ledger'

export const MAX_OPEN_GOALS = 10

export const GOAL_ICONS = [
  'star',
  'bicycle',
  'game-controller',
  'football',
  'headset',
  'phone-portrait',
  'book',
  'color-palette',
  'shirt',
  'paw',
  'ticket',
  'gift',
] as const

export const goalInput = z.object({
  name: typedText(1, 60),
  icon: z.enum(GOAL_ICONS),
  priceCents: positiveCents,
})

export const goalPatch = goalInput.partial()

export type GoalInput = z.output<typeof goalInput>
export type GoalPatch = z.output<typeof goalPatch>
