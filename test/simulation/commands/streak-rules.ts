import { addStreakRule, editStreakRule, removeStreakRule } from '../model/bonuses'
import type { StreakRule, StreakRuleFields } from '../model/state'
import type { Random } from '../random'
import type { CommandGenerator } from './command'

const MAX_RULE_COUNT = 3

/** The rules are short, so that most runs reach several marks. */
function drawRuleFields(random: Random): StreakRuleFields {
  return {
    days: random.pickItem([1, 2, 2, 3, 3, 5]),
    bonusCents: random.drawInteger(1, 300),
    repeatable: random.drawBoolean(0.75),
  }
}

function describeRule({ days, bonusCents }: StreakRule): string {
  return `${days} days for ${bonusCents}`
}

export const ADD_STREAK_RULE: CommandGenerator = {
  name: 'add streak rule',
  weight: 1,
  generateCommand(family, random) {
    if (family.streakRules.length >= MAX_RULE_COUNT) return undefined
    const fields = drawRuleFields(random)
    return {
      subject: 'family',
      method: 'POST',
      path: '/streak-rules',
      body: fields,
      applyToModel: (id) => addStreakRule(family, id, fields),
    }
  },
}

export const STREAK_RULE_GENERATORS: CommandGenerator[] = [
  ADD_STREAK_RULE,
  {
    name: 'edit streak rule',
    weight: 1.2,
    generateCommand(family, random) {
      if (family.streakRules.length === 0) return undefined
      const rule = random.pickItem(family.streakRules)
      const patch = Object.fromEntries(random.pickSubset(Object.entries(drawRuleFields(random)), 1))
      const { days, bonusCents, repeatable } = { ...rule, ...patch }
      return {
        subject: describeRule(rule),
        method: 'PATCH',
        path: `/streak-rules/${rule.id}`,
        body: patch,
        applyToModel: () => editStreakRule(family, rule, { days, bonusCents, repeatable }),
      }
    },
  },
  {
    name: 'remove streak rule',
    weight: 0.5,
    generateCommand(family, random) {
      if (family.streakRules.length < 2) return undefined
      const rule = random.pickItem(family.streakRules)
      return {
        subject: describeRule(rule),
        method: 'DELETE',
        path: `/streak-rules/${rule.id}`,
        applyToModel: () => removeStreakRule(family, rule),
      }
    },
  },
]
