import { payBonuses } from './bonuses'
import { getLocalDay } from './calendar'
import {
  closeIfExpired,
  excuseForPause,
  getDeadlineDay,
  isUnfinished,
  moveDeadline,
} from './deadlines'
import { listPauses } from './pauses'
import { payAllowances, payDueAmounts } from './paydays'
import { addMissingOccurrences, replanTask } from './plan'
import { hasDaysLeft } from './schedule'
import type { Family, Pause, Task } from './state'

export function setClock(family: Family, now: number): void {
  family.now = now
  family.today = getLocalDay(now, family.timeZone)
}

export function listActiveTasks(family: Family): Task[] {
  return family.tasks.filter((task) => hasDaysLeft(task, family.today))
}

export function startDay(family: Family): void {
  for (const occurrence of family.occurrences) closeIfExpired(family, occurrence)
  for (const task of listActiveTasks(family)) addMissingOccurrences(family, task)
  for (const child of family.children) payBonuses(family, child)
}

export function runSweep(family: Family): void {
  startDay(family)
  payDueAmounts(family)
}

export function changeTimeZone(family: Family, timeZone: string): void {
  payDueAmounts(family)
  for (const occurrence of family.occurrences) moveDeadline(family, occurrence, timeZone)
  family.timeZone = timeZone
  family.timeZoneSetAt = family.now
  setClock(family, family.now)
  startDay(family)
}

function replanPausedTasks(family: Family, { child }: Pause): void {
  for (const task of listActiveTasks(family))
    if (!child || task.childIds.includes(child.id)) replanTask(family, task)
}

export function addPause(family: Family, pause: Pause): void {
  payAllowances(family)
  family.pauses.push(pause)
  for (const occurrence of family.occurrences.filter(isUnfinished)) {
    const { child } = occurrence
    const day = getDeadlineDay(family, occurrence)
    if (child && day <= family.today && listPauses(family, child, day).includes(pause))
      excuseForPause(family, occurrence)
  }
  replanPausedTasks(family, pause)
}

export function removePause(family: Family, pause: Pause): void {
  payAllowances(family)
  family.pauses = family.pauses.filter((other) => other !== pause)
  replanPausedTasks(family, pause)
}
