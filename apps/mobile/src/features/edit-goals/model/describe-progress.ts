import { isGoalReached, type Goal } from '@/entities/savings'
import { t } from '@/shared/i18n'
import type { Format } from '@/shared/lib/format'

const WEEKS_PER_YEAR = 52
const WEEKS_PER_MONTH = WEEKS_PER_YEAR / 12
const MAX_WEEK_COUNT = 8

export function describeProgress(goal: Goal, format: Format): string {
  const { weeksLeft, priceCents, savedCents } = goal
  if (isGoalReached(goal)) return t('goals.reached')
  if (weeksLeft === null)
    return t('goals.amountLeft', { amount: format.amount(priceCents - savedCents) })
  if (weeksLeft <= MAX_WEEK_COUNT) return t('goals.weeksLeft', { count: weeksLeft })
  if (weeksLeft > 2 * WEEKS_PER_YEAR) return t('goals.yearsLeft')
  return t('goals.monthsLeft', { count: Math.round(weeksLeft / WEEKS_PER_MONTH) })
}
