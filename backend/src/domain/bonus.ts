import type { Day } from '@tidyjar/dates'
import { runAfter, type StreakDay } from './streak'

export interface StreakRule {
  id: string
  familyId: string
  days: number
  bonusCents: number
  repeatable: boolean
  startedAt: Date
  /** Marks and payments on earlier days don't count. */
  countsFrom: Day
}

/** A streak rule with its payments to one child, seen from the last day that a change left alone. */
export interface BonusRule extends StreakRule {
  /** How much of that day's run was counted before the rule applied. */
  lengthBeforeRule: number
  /** The number of payments for that run, up to that day. */
  paidEarlier: number
  /** The day of each later payment. */
  paidLater: Day[]
}

export interface StreakChange {
  unchanged: StreakDay
  before: StreakDay[]
  after: StreakDay[]
  isUndo: boolean
}

/** Payments that a run loses. The run ends before `nextRun`, if another run follows it. */
export interface LostBonuses {
  nextRun: Day | undefined
  count: number
  /** The payments for these days are revoked first, and then the run's latest. */
  lostMarks: Day[]
}

interface RunAccount {
  start: Day
  lastDay: Day
  nextRun: Day | undefined
  /** Marks less payments, over the whole run. */
  owed: number
  marks: Day[]
  unpaidMarks: Day[]
}

function marksUpTo(rule: BonusRule, length: number): number {
  const marks = Math.floor(length / rule.days)
  return rule.repeatable ? marks : Math.min(marks, 1)
}

function isMark(rule: BonusRule, { day, state, openDay, length }: StreakDay): boolean {
  const counts = state === 'done' && !openDay && day >= rule.countsFrom
  return counts && marksUpTo(rule, length) > marksUpTo(rule, length - 1)
}

/** One account for the run that follows `unchanged`, and one for each run after it. */
function runAccounts(rule: BonusRule, unchanged: StreakDay, days: StreakDay[]): RunAccount[] {
  const runStarts = [unchanged, ...days.filter((day) => day.state === 'missed')].map(
    (day) => runAfter(day).runStart,
  )
  const carried =
    marksUpTo(rule, unchanged.length) - marksUpTo(rule, rule.lengthBeforeRule) - rule.paidEarlier
  return runStarts.map((start, index) => {
    const nextRun = runStarts[index + 1]
    const inRun = (day: Day): boolean => day >= start && (!nextRun || day < nextRun)
    const runDays = days.filter(({ day }) => inRun(day))
    const marks = runDays.filter((day) => isMark(rule, day)).map(({ day }) => day)
    const paid = rule.paidLater.filter(inRun)
    return {
      start,
      lastDay: (runDays.at(-1) ?? unchanged).day,
      nextRun,
      owed: (start === unchanged.runStart ? carried : 0) + marks.length - paid.length,
      marks,
      unpaidMarks: marks.filter((mark) => !paid.includes(mark)),
    }
  })
}

function daysToPay({ owed, unpaidMarks, lastDay }: RunAccount): Day[] {
  return Array.from({ length: owed }, (_, index) => unpaidMarks.at(index - owed) ?? lastDay)
}

/** The payments that these runs hold beyond their marks. */
function surplusOf(accounts: RunAccount[]): number {
  return accounts.reduce((sum, { owed }) => sum + Math.max(-owed, 0), 0)
}

/** The days that one rule owes a bonus for after a change, and the payments that an undo loses. */
export function settleBonuses(
  rule: BonusRule,
  change: StreakChange,
): { pay: Day[]; lose: LostBonuses[] } {
  const after = runAccounts(rule, change.unchanged, change.after)
  const pay = after.flatMap(daysToPay)
  if (!change.isUndo) return { pay, lose: [] }

  // An undo touches only the first run, and may cut it in two.
  const before = runAccounts(rule, change.unchanged, change.before)
  const pieces = after.slice(0, after.length - before.length + 1)
  // What was paid beyond the marks already before the undo is not the undo's to take.
  // Those were the run's latest payments, so they are counted from the last piece.
  let kept = surplusOf(before.slice(0, 1))
  const previousMarks = before[0]?.marks ?? []
  const lose = pieces.toReversed().flatMap((piece) => {
    const count = surplusOf([piece]) - kept
    kept = Math.max(-count, 0)
    const lostMarks = previousMarks.filter(
      (day) => day >= piece.start && !piece.marks.includes(day),
    )
    return count > 0 ? [{ nextRun: piece.nextRun, count, lostMarks }] : []
  })
  return { pay, lose }
}

/** The done days that the run after `last` needs for the rule to pay, or null if it never will. */
export function daysToNextBonus(rule: BonusRule, last: StreakDay): number | null {
  const { length } = runAfter(last)
  const nextMark = marksUpTo(rule, length) + surplusOf(runAccounts(rule, last, [])) + 1
  return rule.repeatable || nextMark === 1 ? nextMark * rule.days - length : null
}
