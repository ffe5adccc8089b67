import type { Day } from '@tidyjar/dates'
import { translator } from '@tidyjar/i18n'
import { settleBonuses, type BonusRule, type StreakChange } from '../domain/bonus'
import { BEFORE_ANY_DAY, countStreak, runAfter } from '../domain/streak'
import { updateChild } from '../repository/children'
import {
  deletePaidBonus,
  insertPaidBonus,
  listBonusRules,
  listDayResults,
  listStreakDays,
  replaceStreakDays,
} from '../repository/streaks'
import { postEntry } from './ledger'
import { recordActivity, type Change } from './transaction'

async function postBonus(
  change: Change,
  childId: string,
  rule: BonusRule,
  amountCents: number,
): Promise<void> {
  const byRule = { ...change, actor: null }
  const note = translator(change.language)('children.streak', { count: rule.days })
  await postEntry(byRule, { childId, type: 'bonus', amountCents, refId: rule.id, note })
  await recordActivity(byRule, {
    kind: amountCents > 0 ? 'bonusPaid' : 'bonusTakenBack',
    childId,
    subject: note,
    amountCents,
  })
}

async function payBonuses(change: Change, childId: string, streak: StreakChange): Promise<void> {
  for (const rule of await listBonusRules(change, childId, streak.unchanged)) {
    const { pay, takeBack } = settleBonuses(rule, streak)
    for (const day of pay) {
      await insertPaidBonus(change, { childId, ruleId: rule.id, day, amountCents: rule.bonusCents })
      await postBonus(change, childId, rule, rule.bonusCents)
    }
    for (const bonus of takeBack) {
      await deletePaidBonus(change, bonus.id)
      await postBonus(change, childId, rule, -bonus.amountCents)
    }
  }
}

/** Recounts a child's streak from the first day that changed, and settles the bonuses. */
export async function settleStreak(
  change: Change,
  childId: string,
  firstDay: Day,
  cause: 'occurrence' | 'undo' | 'rule' = 'occurrence',
): Promise<void> {
  change.touched.add(childId)
  const stored = await listStreakDays(change, childId, firstDay)
  const unchanged = stored.find(({ day }) => day < firstDay) ?? BEFORE_ANY_DAY
  const before = stored.filter(({ day }) => day >= firstDay)
  const after = countStreak(
    unchanged,
    await listDayResults(change, childId, firstDay, change.calendar.today),
  )
  const isSame =
    before.length === after.length &&
    before.every(
      ({ day, state }, index) => day === after[index]?.day && state === after[index].state,
    )
  if (isSame && cause !== 'rule') return

  await replaceStreakDays(change, childId, firstDay, after)
  const last = after.at(-1) ?? unchanged
  const run = runAfter(last)
  await updateChild(change, childId, {
    currentStreak: run.length,
    bestStreak: last.best,
    streakOpenDay: run.openDay,
  })
  await payBonuses(change, childId, { unchanged, before, after, isUndo: cause === 'undo' })
}
