import { countDays } from './calendar'
import type { Child, Family, Pause } from './state'

function coversDay(pause: Pause, day: string): boolean {
  if (day < pause.from) return false
  if (!pause.repeatWeeks) return day <= pause.to
  if (pause.repeatUntil && day > pause.repeatUntil) return false
  return countDays(pause.from, day) % (7 * pause.repeatWeeks) <= countDays(pause.from, pause.to)
}

export function listPauses(family: Family, child: Child, day: string): Pause[] {
  return family.pauses.filter(
    (pause) => (!pause.child || pause.child === child) && coversDay(pause, day),
  )
}

export function isPaused(family: Family, child: Child, day: string): boolean {
  return listPauses(family, child, day).length > 0
}
