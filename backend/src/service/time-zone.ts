import { rezoned } from '../domain/zone-move'
import { updateFamily } from '../repository/families'
import { updateOccurrence } from '../repository/occurrences'
import { listDeadlines } from '../repository/planning'
import { withFamily } from './context'
import { catchUpDay, startDay } from './day-start'
import type { Change } from './transaction'

/** Saves the family's zone, and moves its deadlines, its next midnight and its streaks along. */
export async function moveToZone(change: Change, timeZone: string): Promise<void> {
  await catchUpDay(change)
  await updateFamily(change, { timeZone })
  const moved = withFamily(change, { ...change, family: { ...change.family, timeZone } })
  const move = { now: change.now, from: change.family.timeZone, to: timeZone }
  for (const occurrence of await listDeadlines(change, change.calendar.today, change.now)) {
    await updateOccurrence(change, occurrence.id, rezoned(occurrence, move))
  }
  await startDay(moved, change.calendar.today)
}
