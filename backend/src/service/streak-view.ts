import { dayRange, mondayOf, shiftDay, type Day } from '@tidyjar/dates'
import { daysToNextBonus, type StreakRule } from '../domain/bonus'
import { BEFORE_ANY_DAY, DAY_STATES, runAfter, stateOf, type DayResult } from '../domain/streak'
import { listBonusRules } from '../repository/bonuses'
import { listDayResults, listStreakDays } from '../repository/streaks'
import { checkChildVisible, type MemberContext } from './access'

const WEEKS_SHOWN = 4

/** `waiting` is an open day on which the child has done their part. */
export const SHOWN_STATES = [...DAY_STATES, 'waiting', 'neutral'] as const

interface ShownDay {
  day: Day
  state: (typeof SHOWN_STATES)[number]
}

interface NextBonus extends Pick<StreakRule, 'days' | 'bonusCents' | 'repeatable'> {
  ruleId: string
  daysLeft: number | null
  earned: boolean
}

interface StreakView {
  currentStreak: number
  bestStreak: number
  heldBy: ShownDay | null
  days: ShownDay[]
  bonuses: NextBonus[]
}

function shownDay(day: Day, results: DayResult[]): ShownDay {
  const result = results.find((other) => other.day === day)
  if (!result) return { day, state: 'neutral' }
  const state = stateOf(result)
  return { day, state: state === 'open' && result.allSent ? 'waiting' : state }
}

export async function viewStreak(context: MemberContext, childId: string): Promise<StreakView> {
  await checkChildVisible(context, childId)
  const { today } = context.calendar
  const firstDay = shiftDay(mondayOf(today), -7 * (WEEKS_SHOWN - 1))
  const [standings, results] = await Promise.all([
    listStreakDays(context, childId, today),
    listDayResults(context, childId, firstDay, today),
  ])
  const last = standings.at(-1) ?? BEFORE_ANY_DAY
  const { length, openDay } = runAfter(last)
  const rules = await listBonusRules(context, childId, last)
  return {
    currentStreak: length,
    bestStreak: last.best,
    heldBy:
      openDay && openDay < today
        ? shownDay(openDay, await listDayResults(context, childId, openDay, openDay))
        : null,
    days: dayRange(firstDay, today).map((day) => shownDay(day, results)),
    bonuses: rules.map((rule) => ({
      ruleId: rule.id,
      days: rule.days,
      bonusCents: rule.bonusCents,
      repeatable: rule.repeatable,
      daysLeft: daysToNextBonus(rule, last),
      earned: last.state !== 'missed' && rule.paidEarlier > 0,
    })),
  }
}
