import { addDays, findInstant, getMonday, getMonth, getMonthDay, getWeekday } from './calendar'
import { assignToJar, postEntry, splitEarning, sumEntries } from './ledger'
import { listPauses } from './pauses'
import type { AllowanceRule, Child, Family, InterestRule } from './state'

/** 00:05, or the moment of a move to a zone where that time had passed. */
function getPayTime(family: Family, day: string): number {
  return Math.max(findInstant(day, '00:05', family.timeZone), family.timeZoneSetAt)
}

/** The first day whose pay time has not passed. */
function getFirstPayableDay(family: Family): string {
  return getPayTime(family, family.today) > family.now ? family.today : addDays(family.today, 1)
}

function findDay(from: string, matches: (day: string) => boolean): string {
  let day = from
  while (!matches(day)) day = addDays(day, 1)
  return day
}

function findAllowanceDay(child: Child, rule: AllowanceRule, from: string): string {
  const isWeekly = rule.frequency === 'weekly'
  const getPeriod = isWeekly ? getMonday : getMonth
  return findDay(
    from,
    (day) =>
      (isWeekly ? getWeekday(day) === rule.weekday : getMonthDay(day) === rule.monthDay) &&
      !child.allowanceDays.map(getPeriod).includes(getPeriod(day)),
  )
}

function findInterestDay(child: Child, from: string): string {
  return findDay(from, (day) => getMonthDay(day) === 1 && !child.interestDays.includes(day))
}

function payAllowance(family: Family, child: Child): void {
  const rule = child.allowance
  while (rule?.enabled && getPayTime(family, rule.nextDay) <= family.now) {
    const { amountCents, nextDay: day } = rule
    if (!listPauses(family, child, day).some((pause) => pause.pausesAllowance)) {
      const split = splitEarning(child, amountCents)
      postEntry(child, 'allowance', amountCents, split, getPayTime(family, day))
    }
    child.allowanceDays.push(day)
    rule.nextDay = findAllowanceDay(child, rule, addDays(day, 1))
  }
}

function payInterest(family: Family, child: Child): void {
  const rule = child.interest
  while (rule?.enabled && getPayTime(family, rule.nextDay) <= family.now) {
    const payTime = getPayTime(family, rule.nextDay)
    const totals = sumEntries(child.ledger.filter((entry) => entry.createdAt < payTime))
    const savingsCents = child.percentages ? totals.saveCents : totals.balanceCents
    const uncappedCents = Math.floor((savingsCents * rule.rateBasisPoints) / 10_000)
    const amountCents = Math.min(uncappedCents, rule.capCents)
    if (amountCents > 0)
      postEntry(child, 'interest', amountCents, assignToJar(child, 'save', amountCents), payTime)
    child.interestDays.push(rule.nextDay)
    rule.nextDay = findInterestDay(child, rule.nextDay)
  }
}

export function payAllowances(family: Family): void {
  for (const child of family.children) payAllowance(family, child)
}

/** Writes every allowance and interest payment whose time has come. */
export function payDueAmounts(family: Family): void {
  payAllowances(family)
  for (const child of family.children) payInterest(family, child)
}

export function setAllowance(family: Family, child: Child, rule: AllowanceRule): void {
  payAllowances(family)
  child.allowance = { ...rule, nextDay: findAllowanceDay(child, rule, getFirstPayableDay(family)) }
}

export function setInterest(family: Family, child: Child, rule: InterestRule): void {
  payDueAmounts(family)
  child.interest = { ...rule, nextDay: findInterestDay(child, getFirstPayableDay(family)) }
}
