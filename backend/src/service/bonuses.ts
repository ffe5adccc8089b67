import { translator } from '@tidyjar/i18n'
import { settleBonuses, type BonusRule, type StreakChange, type StreakRule } from '../domain/bonus'
import {
  deletePaidBonuses,
  inheritPaidBonus,
  insertPaidBonus,
  listBonusRules,
} from '../repository/bonuses'
import { postEntry } from './ledger'
import { recordActivity, type Change } from './transaction'

export function ruleName({ language }: Change, rule: StreakRule): string {
  return translator(language)('children.streak', { count: rule.days })
}

async function postBonus(
  change: Change,
  childId: string,
  rule: StreakRule,
  amountCents: number,
): Promise<void> {
  const byRule = { ...change, actor: null }
  const note = ruleName(change, rule)
  await postEntry(byRule, { childId, type: 'bonus', amountCents, refId: rule.id, note })
  await recordActivity(byRule, {
    kind: amountCents > 0 ? 'bonusPaid' : 'bonusTakenBack',
    childId,
    subject: note,
    amountCents,
  })
}

async function applyRule(
  change: Change,
  childId: string,
  rule: BonusRule,
  streak: StreakChange,
): Promise<number> {
  const { pay, lose } = settleBonuses(rule, streak)
  const lostCents: number[] = []
  for (const lost of lose)
    lostCents.push(...(await deletePaidBonuses(change, childId, rule.id, lost)))

  for (const day of pay) {
    // When an undo cuts a run, what one piece loses and the other earns moves without an entry.
    const movedCents = lostCents.pop()
    if (!movedCents && (await inheritPaidBonus(change, childId, rule, day))) continue
    const amountCents = movedCents ?? rule.bonusCents
    await insertPaidBonus(change, { childId, ruleId: rule.id, day, amountCents })
    if (!movedCents) await postBonus(change, childId, rule, amountCents)
  }
  for (const cents of lostCents) await postBonus(change, childId, rule, -cents)
  return lostCents.reduce((sum, cents) => sum + cents, 0)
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
