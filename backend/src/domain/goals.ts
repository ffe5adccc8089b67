const DAYS_PER_WEEK = 7

export interface GoalProgress {
  savedCents: number
  /** 0 once the goal is reached. Null if nothing is being saved. */
  weeksLeft: number | null
}

/**
 * The mean of `earnedCentsByWeek` from its first week with earnings. Its last element is the
 * current week, of which `weekday` days have begun. A period under a week counts as one week.
 */
export function estimateWeeklyEarnings(earnedCentsByWeek: number[], weekday: number): number {
  const firstIndex = earnedCentsByWeek.findIndex((cents) => cents > 0)
  if (firstIndex === -1) return 0
  const weeks = earnedCentsByWeek.slice(firstIndex)
  const totalCents = weeks.reduce((sum, cents) => sum + cents, 0)
  const dayCount = (weeks.length - 1) * DAYS_PER_WEEK + weekday
  return (totalCents * DAYS_PER_WEEK) / Math.max(dayCount, DAYS_PER_WEEK)
}

function estimateWeeksLeft(missingCents: number, weeklySavingCents: number): number | null {
  if (missingCents <= 0) return 0
  return weeklySavingCents > 0 ? Math.ceil(missingCents / weeklySavingCents) : null
}

/** Allocates `savingsCents` to `goals` in order, so that no cent counts toward two goals. */
export function allocateSavings<Goal extends { priceCents: number }>(
  goals: Goal[],
  savingsCents: number,
  weeklySavingCents: number,
): (Goal & GoalProgress)[] {
  let cumulativePriceCents = 0
  return goals.map((goal) => {
    const availableCents = Math.max(savingsCents - cumulativePriceCents, 0)
    cumulativePriceCents += goal.priceCents
    return {
      ...goal,
      savedCents: Math.min(availableCents, goal.priceCents),
      weeksLeft: estimateWeeksLeft(cumulativePriceCents - savingsCents, weeklySavingCents),
    }
  })
}
