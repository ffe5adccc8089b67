import type { Day } from '@tidyjar/dates'
import { runAfter, type StreakDay } from './streak'

export interface PaidBonus {
  id: string
  day: Day
  amountCents: number
}

/** A streak rule with its payments to one child, seen from the last day that a change left alone. */
export interface BonusRule {
  id: string
  days: number
  bonusCents: number
  repeatable: boolean
  countsFrom: Day
  /** How much of that day's run was counted before the rule applied. */
  lengthBeforeRule: number
  /** The number of payments for that run, up to that day. */
  paidEarlier: number
  paidLater: PaidBonus[]
}

export interface StreakChange {
  unchanged: StreakDay
  before: StreakDay[]
  after: StreakDay[]
  isUndo: boolean
}

interface RunAccount {
  lastDay: Day
  /** Marks less payments, over the whole run. */
  owed: number
  marks: Day[]
  paid: PaidBonus[]
}

function marksUpTo(rule: BonusRule, length: number): number {
  const marks = Math.floor(length / rule.days)
  return rule.repeatable ? marks : Math.min(marks, 1)
}

function isMark(rule: BonusRule, { day, state, openDay, length }: StreakDay): boolean {
  const counts = state === 'done' && !openDay && day >= rule.countsFrom
  return counts && marksUpTo(rule, length) > marksUpTo(rule, length - 1)
}

function runAccounts(rule: BonusRule, unchanged: StreakDay, days: StreakDay[]): RunAccount[] {
  const runStarts = [unchanged, ...days.filter((day) => day.state === 'missed')].map(
    (day) => runAfter(day).runStart,
  )
  const carried =
    marksUpTo(rule, unchanged.length) - marksUpTo(rule, rule.lengthBeforeRule) - rule.paidEarlier
  return runStarts.map((start, index) => {
    const next = runStarts[index + 1]
    const inRun = ({ day }: { day: Day }): boolean => day >= start && (!next || day < next)
    const runDays = days.filter(inRun)
    const marks = runDays.filter((day) => isMark(rule, day)).map(({ day }) => day)
    const paid = rule.paidLater.filter(inRun)
    const owed = (start === unchanged.runStart ? carried : 0) + marks.length - paid.length
    return { lastDay: (runDays.at(-1) ?? unchanged).day, owed, marks, paid }
  })
}

function daysToPay({ owed, marks, paid, lastDay }: RunAccount): Day[] {
  const unpaid = marks.filter((mark) => !paid.some(({ day }) => day === mark))
  return Array.from({ length: owed }, (_, index) => unpaid.at(index - owed) ?? lastDay)
}

function overpaid({ owed, marks, paid }: RunAccount): PaidBonus[] {
  return owed < 0 ? paid.filter(({ day }) => !marks.includes(day)).slice(owed) : []
}

/** What one rule owes after a change, and what an undo takes back. */
export function settleBonuses(
  rule: BonusRule,
  change: StreakChange,
): { pay: Day[]; takeBack: PaidBonus[] } {
  const accounts = runAccounts(rule, change.unchanged, change.after)
  const pay = accounts.flatMap(daysToPay)
  if (!change.isUndo) return { pay, takeBack: [] }
  // What was paid beyond the marks already before the undo is not the undo's to take.
  const kept = runAccounts(rule, change.unchanged, change.before).flatMap(overpaid).length
  return { pay, takeBack: accounts.flatMap(overpaid).slice(kept) }
}
