import { DAY_MS, instantAt, mondayOf, shiftDay, weekdayOf, type Day } from '@tidyjar/dates'
import { allocateSavings, estimateWeeklyEarnings, type GoalProgress } from '../domain/goals'
import { getSavingsCents } from '../domain/jars'
import { notFound } from '../domain/refusal'
import { sumEarnings } from '../repository/earnings'
import type { Goal } from '../repository/goals'
import { findMoneyState } from '../repository/money-summary'
import type { PayoutRequest } from '../repository/payout-requests'
import { isVisible, type MemberContext } from './access'
import { toAllowanceRule, type AllowanceRule } from './allowance'
import { toInterestView, type InterestView } from './interest'

const WEEKS = 6
const DECLINE_VISIBLE_MS = 7 * DAY_MS

interface MoneySummary {
  weeks: { monday: Day; earnedCents: number }[]
  allowance: AllowanceRule | null
  savingsCents: number
  goals: (Goal & GoalProgress)[]
  interest: InterestView | null
  declinedRequest: PayoutRequest | null
}

function isRecentDecline(request: PayoutRequest | null, now: Date): boolean {
  if (request?.status !== 'declined' || !request.closedAt) return false
  return now.getTime() - request.closedAt.getTime() < DECLINE_VISIBLE_MS
}

export async function viewMoneySummary(
  context: MemberContext,
  childId: string,
): Promise<MoneySummary> {
  if (!isVisible(context, { childId })) notFound()
  const { today } = context.calendar
  const thisMonday = mondayOf(today)
  const mondays = Array.from({ length: WEEKS }, (_, index) =>
    shiftDay(thisMonday, 7 * (index + 1 - WEEKS)),
  )
  const starts = mondays.map((monday) => instantAt(monday, '00:00', context.family.timeZone))
  const [earned, state] = await Promise.all([
    sumEarnings(context, childId, starts),
    findMoneyState(context, childId),
  ])
  const { account, allowance, interestRule, latestRequest, openGoals } = state ?? notFound()
  const savingsCents = getSavingsCents(account)
  const savedPercent = account.jarsEnabled ? account.savePercent : 100
  const weeklySavingCents = (estimateWeeklyEarnings(earned, weekdayOf(today)) * savedPercent) / 100
  return {
    weeks: mondays.map((monday, index) => ({ monday, earnedCents: earned[index] ?? 0 })),
    allowance: allowance && toAllowanceRule(allowance),
    savingsCents,
    goals: allocateSavings(openGoals, savingsCents, weeklySavingCents),
    interest: interestRule && toInterestView(interestRule),
    declinedRequest: isRecentDecline(latestRequest, context.now) ? latestRequest : null,
  }
}
