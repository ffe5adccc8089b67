import { randomUUID } from 'node:crypto'
import type { StreakRuleInput } from '@tidyjar/api/inputs/streak-rule'
import type { StreakRule } from '../domain/bonus'
import { checkAmount } from '../domain/limits'
import { notFound, Refusal } from '../domain/refusal'
import { releasePaidBonuses } from '../repository/bonuses'
import { listChildren } from '../repository/children'
import type { Page } from '../repository/paging'
import { deleteStreakRule, listStreakRules, saveStreakRule } from '../repository/streak-rules'
import type { ParentContext } from './access'
import { catchUpDay } from './day-start'
import { settleStreak } from './streaks'
import { changeFamily, recordActivity, type Change } from './transaction'

const RULES_PER_FAMILY = 20

/** Bonuses that a late sweep has yet to pay are owed under the rules as they were. */
function changeRules<Result>(
  context: ParentContext,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return changeFamily(context, async (change) => {
    await catchUpDay(change)
    return work(change)
  })
}

async function findRule(change: Change, id: string): Promise<StreakRule> {
  return (await listStreakRules(change)).find((rule) => rule.id === id) ?? notFound()
}

function startingNow({ now, calendar }: Change): Pick<StreakRule, 'startedAt' | 'countsFrom'> {
  return { startedAt: now, countsFrom: calendar.today }
}

async function putInForce(
  change: Change,
  rule: StreakRule,
  kind: 'streakRuleAdded' | 'streakRuleChanged',
): Promise<StreakRule> {
  const { today } = change.calendar
  checkAmount(rule.bonusCents, change.family.currency, change.locale, 'bonusCents')
  await saveStreakRule(change, rule)
  await recordActivity(change, {
    kind,
    detail: { streakDays: rule.days },
    amountCents: rule.bonusCents,
  })
  // Today may already be done, and be a mark of this rule.
  for (const child of await listChildren(change, today))
    await settleStreak(change, child.id, today, 'rule')
  return rule
}

export function addStreakRule(context: ParentContext, input: StreakRuleInput): Promise<StreakRule> {
  return changeRules(context, async (change) => {
    if ((await listStreakRules(change)).length >= RULES_PER_FAMILY) {
      throw new Refusal('conflict', 'streaks.errors.TOO_MANY_RULES', {
        values: { limit: RULES_PER_FAMILY },
      })
    }
    const rule = { id: randomUUID(), familyId: change.familyId, ...input, ...startingNow(change) }
    return putInForce(change, rule, 'streakRuleAdded')
  })
}

export function editStreakRule(
  context: ParentContext,
  id: string,
  patch: Partial<StreakRuleInput>,
): Promise<StreakRule> {
  return changeRules(context, async (change) => {
    const before = await findRule(change, id)
    const rule = { ...before, ...patch }
    // Either edit puts marks on past days, which must not be paid for.
    const hasNewMarks = rule.days !== before.days || (rule.repeatable && !before.repeatable)
    if (!hasNewMarks) return putInForce(change, rule, 'streakRuleChanged')
    await releasePaidBonuses(change, id, change.calendar.today, change.now)
    return putInForce(change, { ...rule, ...startingNow(change) }, 'streakRuleChanged')
  })
}

export function removeStreakRule(context: ParentContext, id: string): Promise<void> {
  return changeRules(context, async (change) => {
    const { today } = change.calendar
    const rule = await findRule(change, id)
    await releasePaidBonuses(change, id, today, change.now)
    await deleteStreakRule(change, id)
    await recordActivity(change, { kind: 'streakRuleRemoved', detail: { streakDays: rule.days } })
    for (const child of await listChildren(change, today)) change.touched.add(child.id)
  })
}

export async function viewStreakRules(context: ParentContext): Promise<Page<StreakRule>> {
  return { items: await listStreakRules(context), nextCursor: null }
}
