import type { Day } from '@tidyjar/dates'
import { BEFORE_ANY_DAY, countStreak, runAfter } from '../domain/streak'
import { listDayResults, listStreakDays, saveStreak } from '../repository/streaks'
import { applyBonuses } from './bonuses'
import { awaitAll, type Change } from './transaction'

/** Recounts a child's streak from the first day that changed, and settles the bonuses. */
export async function settleStreak(
  change: Change,
  childId: string,
  firstDay: Day,
  cause: 'occurrence' | 'undo' | 'rule' = 'occurrence',
): Promise<{ takenBackCents: number }> {
  change.touched.add(childId)
  const [stored, results] = await awaitAll([
    listStreakDays(change, childId, firstDay),
    listDayResults(change, childId, firstDay, change.calendar.today),
  ])
  const unchanged = stored.find(({ day }) => day < firstDay) ?? BEFORE_ANY_DAY
  const before = stored.filter(({ day }) => day >= firstDay)
  const after = countStreak(unchanged, results)
  const isSame =
    before.length === after.length &&
    before.every(
      ({ day, state }, index) => day === after[index]?.day && state === after[index].state,
    )
  if (isSame && cause !== 'rule') return { takenBackCents: 0 }

  const last = after.at(-1) ?? unchanged
  const run = runAfter(last)
  await saveStreak(change, childId, firstDay, after, {
    currentStreak: run.length,
    bestStreak: last.best,
    streakOpenDay: run.openDay,
  })
  const streak = { unchanged, before, after, isUndo: cause === 'undo' }
  return { takenBackCents: await applyBonuses(change, childId, streak) }
}
