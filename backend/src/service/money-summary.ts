import { instantAt, mondayOf, shiftDay, type Day } from '@tidyjar/dates'
import { sumEarnings } from '../repository/earnings'
import { checkChildVisible, type MemberContext } from './access'
import { viewAllowances, type AllowanceRule } from './allowance'

const WEEKS = 6

interface MoneySummary {
  weeks: { monday: Day; earnedCents: number }[]
  allowance: AllowanceRule | null
}

export async function viewMoneySummary(
  context: MemberContext,
  childId: string,
): Promise<MoneySummary> {
  await checkChildVisible(context, childId)
  const thisMonday = mondayOf(context.calendar.today)
  const mondays = Array.from({ length: WEEKS }, (_, index) =>
    shiftDay(thisMonday, 7 * (index + 1 - WEEKS)),
  )
  const starts = mondays.map((monday) => instantAt(monday, '00:00', context.family.timeZone))
  const [earned, [allowance = null]] = await Promise.all([
    sumEarnings(context, childId, starts),
    viewAllowances(context, childId),
  ])
  return {
    weeks: mondays.map((monday, index) => ({ monday, earnedCents: earned[index] ?? 0 })),
    allowance,
  }
}
