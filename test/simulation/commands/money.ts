import { runSweep } from '../model/days'
import {
  adjustBalance,
  disableJars,
  MIN_BALANCE_CENTS,
  recordPayout,
  sumEntries,
  transferMoney,
} from '../model/ledger'
import { setAllowance, setInterest } from '../model/paydays'
import type { Jar } from '../model/state'
import type { Random } from '../random'
import type { CommandGenerator } from './command'

const JARS: Jar[] = ['spend', 'save', 'give']
const MAX_ADJUSTMENT_CENTS = 50_000

/** A positive amount that is below, equal to or just above `limitCents`. */
function drawAmountNear(random: Random, limitCents: number): number {
  const lowerCents = random.drawInteger(1, Math.max(1, limitCents))
  return Math.max(1, random.pickItem([lowerCents, lowerCents, limitCents, limitCents + 1]))
}

export const MONEY_GENERATORS: CommandGenerator[] = [
  {
    name: 'record payout',
    weight: 2.5,
    delayProbability: 0.1,
    allowsRace: true,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      const { balanceCents } = sumEntries(child.ledger)
      const advanceCents = random.drawBoolean(0.05) ? -MIN_BALANCE_CENTS : 0
      const payout = {
        amountCents: drawAmountNear(random, balanceCents + advanceCents),
        jar: random.pickItem([undefined, ...JARS]),
        advance: advanceCents > 0 || random.drawBoolean(0.3),
      }
      return {
        subject: child.name,
        method: 'POST',
        path: '/payouts',
        body: { ...payout, childId: child.id, method: 'cash' },
        applyToModel: () => recordPayout(family, child, payout),
      }
    },
  },
  {
    name: 'adjust balance',
    weight: 1.5,
    allowsRace: true,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      const hasLargeDebt = sumEntries(child.ledger).balanceCents < -5000
      const smallCents = random.drawInteger(1, 1500) * random.pickItem([1, -1])
      const adjustment = {
        amountCents: hasLargeDebt && smallCents > 0 ? MAX_ADJUSTMENT_CENTS : smallCents,
        jar: random.pickItem([undefined, ...JARS]),
      }
      return {
        subject: child.name,
        method: 'POST',
        path: '/adjustments',
        body: { ...adjustment, childId: child.id, note: 'Correction' },
        applyToModel: () => adjustBalance(family, child, adjustment),
      }
    },
  },
  {
    name: 'set jars',
    weight: 1.5,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      const savePercent = random.drawInteger(0, 100)
      const percentages = { savePercent, givePercent: random.drawInteger(0, 100 - savePercent) }
      return {
        subject: child.name,
        method: 'PUT',
        path: `/children/${child.id}/jars`,
        body: percentages,
        applyToModel() {
          runSweep(family)
          child.percentages = percentages
        },
      }
    },
  },
  {
    name: 'disable jars',
    weight: 0.3,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      return {
        subject: child.name,
        method: 'DELETE',
        path: `/children/${child.id}/jars`,
        applyToModel() {
          runSweep(family)
          disableJars(family, child)
        },
      }
    },
  },
  {
    name: 'transfer between jars',
    weight: 1.5,
    delayProbability: 0.1,
    allowsRace: true,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      if (!child.percentages) return undefined
      const [from, to] = random.pickSubset(JARS, 2) as [Jar, Jar]
      const amountCents = drawAmountNear(random, sumEntries(child.ledger)[`${from}Cents`])
      return {
        subject: child.name,
        method: 'POST',
        path: `/children/${child.id}/jar-transfers`,
        body: { from, to, amountCents },
        applyToModel: () => transferMoney(family, child, { from, to, amountCents }),
      }
    },
  },
  {
    name: 'set allowance',
    weight: 1.5,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      const rule = {
        amountCents: random.drawInteger(1, 1000),
        frequency: random.pickItem(['weekly', 'weekly', 'monthly'] as const),
        weekday: random.drawInteger(1, 7),
        monthDay: random.pickItem([1, 28, random.drawInteger(2, 27)]),
        enabled: random.drawBoolean(0.85),
      }
      return {
        subject: child.name,
        method: 'PUT',
        path: `/children/${child.id}/allowance`,
        body: rule,
        applyToModel: () => setAllowance(family, child, rule),
      }
    },
  },
  {
    name: 'set interest',
    weight: 1,
    generateCommand(family, random) {
      const child = random.pickItem(family.children)
      const rule = {
        rateBasisPoints: random.drawInteger(1, 2000),
        capCents: random.pickItem([50, 5000, 5000]),
        enabled: random.drawBoolean(0.85),
      }
      return {
        subject: child.name,
        method: 'PUT',
        path: `/children/${child.id}/interest`,
        body: rule,
        applyToModel: () => setInterest(family, child, rule),
      }
    },
  },
]
