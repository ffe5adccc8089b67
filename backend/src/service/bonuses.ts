import { negateSplit, type JarSplit } from '@tidyjar/money'
import { settleBonuses, type StreakChange, type StreakRule } from '../domain/bonus'
import {
  deletePaidBonuses,
  inheritPaidBonus,
  insertPaidBonus,
  listBonusRules,
  type BonusPayment,
  type BonusRuleState,
} from '../repository/bonuses'
import type { LedgerEntry } from '../repository/ledger'
import { insertRevokedBonus, takeRevokedSplit } from '../repository/revoked-bonuses'
import { postEntry } from './ledger'
import { recordActivity, type Change } from './transaction'

async function postBonus(
  change: Change,
  childId: string,
  rule: StreakRule,
  amountCents: number,
  split: JarSplit | undefined,
): Promise<LedgerEntry> {
  const byRule = { ...change, actor: null }
  const streakDays = rule.days
  await recordActivity(byRule, {
    kind: amountCents > 0 ? 'bonusPaid' : 'bonusTakenBack',
    childId,
    detail: { streakDays },
    amountCents,
  })
  return postEntry(
    byRule,
    { childId, type: 'bonus', amountCents, refId: rule.id, note: '', streakDays },
    split,
  )
}

async function applyRule(
  change: Change,
  childId: string,
  rule: BonusRuleState,
  streak: StreakChange,
): Promise<number> {
  const { pay, lose } = settleBonuses(rule, streak)
  const lostPayments: BonusPayment[] = []
  for (const lost of lose)
    lostPayments.push(...(await deletePaidBonuses(change, childId, rule.id, lost)))

  const owner = { childId, ruleId: rule.id }
  for (const day of pay) {
    // When an undo cuts a run, what one piece loses and the other earns moves without an entry.
    const moved = lostPayments.shift()
    if (moved) {
      await insertPaidBonus(change, { ...moved, ...owner, day })
    } else if (!(await inheritPaidBonus(change, childId, rule, day))) {
      const split = rule.hasRevoked ? await takeRevokedSplit(change, childId, rule, day) : undefined
      const { amountCents, saveCents, giveCents } = await postBonus(
        change,
        childId,
        rule,
        rule.bonusCents,
        split,
      )
      await insertPaidBonus(change, { ...owner, day, amountCents, saveCents, giveCents })
    }
  }
  for (const payment of lostPayments) {
    await postBonus(change, childId, rule, -payment.amountCents, negateSplit(payment))
    await insertRevokedBonus(change, { ...payment, ...owner })
  }
  return lostPayments.reduce((sum, payment) => sum + payment.amountCents, 0)
}

/** Writes what each rule owes after a change to a streak. Gives the amount that it took back. */
export async function applyBonuses(
  change: Change,
  childId: string,
  streak: StreakChange,
): Promise<number> {
  let takenBackCents = 0
  for (const rule of await listBonusRules(change, childId, streak.unchanged)) {
    takenBackCents += await applyRule(change, childId, rule, streak)
  }
  return takenBackCents
}
