import { streakRuleInput } from '@tidyjar/api/inputs/streak-rule'
import { z } from 'zod'
import { SHOWN_STATES } from '../../service/streak-view'

export const streakRuleReply = streakRuleInput
  .extend({
    id: z.uuid(),
    familyId: z.uuid(),
    startedAt: z.iso.datetime(),
    countsFrom: z.iso.date().describe('The rule pays for no earlier day'),
  })
  .meta({ id: 'StreakRule' })

const shownDay = z.object({ day: z.iso.date(), state: z.enum(SHOWN_STATES) })

export const streakReply = z
  .object({
    currentStreak: z.int(),
    bestStreak: z.int(),
    heldBy: shownDay.nullable().describe('An earlier day that the streak cannot yet count past'),
    days: z.array(shownDay).describe('From the Monday three weeks before this one, up to today'),
    bonuses: z.array(
      streakRuleInput.extend({
        ruleId: z.uuid(),
        daysLeft: z.int().nullable().describe('Null if the rule pays no more in this streak'),
        earned: z.boolean().describe('Whether the rule has paid in this streak'),
      }),
    ),
  })
  .meta({ id: 'Streak' })
