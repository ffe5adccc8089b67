import { negateSplit, postEntry, splitEarning } from './ledger'
import type { Bonus, Child, Family, StreakRule, StreakRuleFields } from './state'
import { includesDay, listRuns } from './streaks'

function compareDays(first: Bonus, second: Bonus): number {
  return Date.parse(first.day) - Date.parse(second.day)
}

/** Shortest first, which is the order of their ledger entries. */
function listRules(family: Family): StreakRule[] {
  return family.streakRules.toSorted(
    (first, second) => first.days - second.days || first.startedAt - second.startedAt,
  )
}

/** For each rule and run, the days that earn a bonus and the payments made for days in that run. */
export function listBonusAccounts(family: Family, child: Child) {
  const runs = listRuns(family, child)
  return listRules(family).flatMap((rule) => {
    const payments = family.paidBonuses
      .filter((bonus) => bonus.child === child && bonus.rule === rule)
      .sort(compareDays)
    return runs.map((run) => ({
      rule,
      markDays: run.countedDays.filter(
        (day, index) =>
          day >= rule.countsFrom &&
          (rule.repeatable ? (index + 1) % rule.days === 0 : index + 1 === rule.days),
      ),
      payments: payments.filter((bonus) => includesDay(run, bonus.day)),
    }))
  })
}

function payBonus(family: Family, child: Child, rule: StreakRule, day: string): void {
  const inherited = family.paidBonuses.findLast(
    (bonus) =>
      bonus.child === child &&
      bonus.day === day &&
      !bonus.rule &&
      bonus.detachedAt! <= rule.startedAt,
  )
  if (inherited) {
    inherited.rule = rule
    return
  }
  const amountCents = rule.bonusCents
  const revoked = family.revokedBonuses
    .toSorted(compareDays)
    .find((bonus) => bonus.child === child && bonus.rule === rule && bonus.day >= day)
  family.revokedBonuses = family.revokedBonuses.filter((bonus) => bonus !== revoked)
  const split =
    revoked?.amountCents === amountCents ? revoked.split : splitEarning(child, amountCents)
  const entry = postEntry(child, 'bonus', amountCents, split, family.now)
  family.paidBonuses.push({ child, rule, day, amountCents, split: entry })
}

/** The marks that each run has beyond its payments. */
function listOwedBonuses(family: Family, child: Child) {
  return listBonusAccounts(family, child).flatMap(({ rule, markDays, payments }) => {
    const owedCount = markDays.length - payments.length
    if (owedCount <= 0) return []
    const unpaidDays = markDays.filter((day) => !payments.some((bonus) => bonus.day === day))
    return unpaidDays.slice(-owedCount).map((day) => ({ rule, day }))
  })
}

export function payBonuses(family: Family, child: Child): void {
  for (const { rule, day } of listOwedBonuses(family, child)) payBonus(family, child, rule, day)
}

/** If an undo leaves another run owed a bonus by the same rule, `bonus` stays, for that run. */
export function reassignBonus(family: Family, bonus: Bonus): boolean {
  const owed = listOwedBonuses(family, bonus.child).find(({ rule }) => rule === bonus.rule)
  if (owed) bonus.day = owed.day
  return owed !== undefined
}

type BonusAccount = ReturnType<typeof listBonusAccounts>[number]

function countSurplus(accounts: BonusAccount[]): number {
  return accounts.reduce(
    (sum, { markDays, payments }) => sum + Math.max(payments.length - markDays.length, 0),
    0,
  )
}

/** The payments that were earned by `previousAccounts`, and no longer are. */
export function listLostBonuses(
  family: Family,
  child: Child,
  previousAccounts: BonusAccount[],
): Bonus[] {
  const accounts = listBonusAccounts(family, child)
  return listRules(family).flatMap((rule) => {
    const before = previousAccounts.filter((account) => account.rule === rule)
    const after = accounts.filter((account) => account.rule === rule)
    const previousMarkDays = before.flatMap((account) => account.markDays)
    const isForLostMark = ({ day }: Bonus) =>
      previousMarkDays.includes(day) && !after.some(({ markDays }) => markDays.includes(day))
    const sortLostMarksFirst = (bonuses: Bonus[]) => [
      ...bonuses.filter(isForLostMark),
      ...bonuses.filter((bonus) => !isForLostMark(bonus)),
    ]
    const surplus = after.flatMap((account) =>
      sortLostMarksFirst(account.payments.toReversed()).slice(0, countSurplus([account])),
    )
    const lostCount = Math.max(surplus.length - countSurplus(before), 0)
    return sortLostMarksFirst(surplus).slice(0, lostCount).sort(compareDays)
  })
}

function revokeBonus(family: Family, bonus: Bonus): void {
  postEntry(bonus.child, 'bonus', -bonus.amountCents, negateSplit(bonus.split), family.now)
  family.paidBonuses = family.paidBonuses.filter((other) => other !== bonus)
  family.revokedBonuses.push(bonus)
}

/** Goes rule by rule. The order decides how much of a revocation Spend has to cover. */
export function settleBonusesAfterUndo(family: Family, child: Child, lostBonuses: Bonus[]): void {
  for (const rule of listRules(family)) {
    for (const bonus of lostBonuses) if (bonus.rule === rule) revokeBonus(family, bonus)
    for (const owed of listOwedBonuses(family, child))
      if (owed.rule === rule) payBonus(family, child, rule, owed.day)
  }
}

function detachBonuses(family: Family, rule: StreakRule): void {
  for (const bonus of family.paidBonuses)
    if (bonus.rule === rule) Object.assign(bonus, { rule: undefined, detachedAt: family.now })
}

export function addStreakRule(family: Family, id: string, fields: StreakRuleFields): void {
  family.streakRules.push({ ...fields, id, startedAt: family.now, countsFrom: family.today })
}

export function editStreakRule(family: Family, rule: StreakRule, fields: StreakRuleFields): void {
  if (fields.days !== rule.days || (fields.repeatable && !rule.repeatable)) {
    detachBonuses(family, rule)
    Object.assign(rule, { startedAt: family.now, countsFrom: family.today })
  }
  Object.assign(rule, fields)
}

export function removeStreakRule(family: Family, rule: StreakRule): void {
  detachBonuses(family, rule)
  family.streakRules = family.streakRules.filter((other) => other !== rule)
}
