import { DAY_MS, weekdayOf, type Day } from '@tidyjar/dates'
import { allocateSavings, estimateWeeklyEarnings, type GoalProgress } from '../domain/goals'
import { getSavingsCents } from '../domain/jars'
import { notFound } from '../domain/refusal'
import { sumEarnings } from '../repository/earnings'
import type { Goal } from '../repository/goals'
import { findMoneyState } from '../repository/money-summary'
import type { PayoutRequest } from '../repository/payout-requests'
import { isVisible, type MemberContext } from './access'
import { viewAllowance, type AllowanceRule } from './allowance'
import { toInterestView, type InterestView } from './interest'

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
  const { today, recentWeeks } = context.calendar
  const starts = recentWeeks.map((week) => week.startsAt)
  const [earned, state] = await Promise.all([
    sumEarnings(context, childId, starts),
    findMoneyState(context, childId),
  ])
  const { account, allowance, interestRule, latestRequest, openGoals } = state ?? notFound()
  const savingsCents = getSavingsCents(account)
  const savedPercent = account.jarsEnabled ? account.savePercent : 100
  const weeklySavingCents = (estimateWeeklyEarnings(earned, weekdayOf(today)) * savedPercent) / 100
  return {
    weeks: recentWeeks.map(({ monday }, index) => ({ monday, earnedCents: earned[index] ?? 0 })),
    allowance: allowance && (await viewAllowance(context, allowance)),
    savingsCents,
    goals: allocateSavings(openGoals, savingsCents, weeklySavingCents),
    interest: interestRule && toInterestView(interestRule),
    declinedRequest: isRecentDecline(latestRequest, context.now) ? latestRequest : null,
  }
}
