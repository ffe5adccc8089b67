import type { Day } from './days'
import { isPausedOn, type PausePeriod } from './pauses'
import { getDueDayIndex, isDueOn, type Schedule } from './schedule'

export interface Rotation extends Schedule {
  childIds: readonly string[]
}

/**
 * The child who has the turn on `day`, or undefined if nothing is due. A paused child's turn goes
 * to the next child who isn't paused, and stays with them if all are paused.
 */
export function getTurnChildId(
  rotation: Rotation,
  day: Day,
  pauses: readonly PausePeriod[] = [],
): string | undefined {
  const { childIds } = rotation
  if (childIds.length === 0 || !isDueOn(rotation, day)) return undefined
  const turnIndex = getDueDayIndex(rotation, day) % childIds.length
  const candidates = [...childIds.slice(turnIndex), ...childIds.slice(0, turnIndex)]
  return candidates.find((childId) => !isPausedOn(pauses, childId, day)) ?? candidates[0]
}
