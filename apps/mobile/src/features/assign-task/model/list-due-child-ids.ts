import type { Assignment } from '@tidyjar/api/inputs/task'
import { getTurnChildId, isDueOn, type Day, type Schedule } from '@tidyjar/dates'

/** The children whose streak depends on `task` on `day`. An extra job counts for none. */
export function listDueChildIds(
  task: Schedule & { childIds: string[]; assignment?: Assignment },
  day: Day,
): string[] {
  if (task.assignment === 'claim' || !isDueOn(task, day)) return []
  if (task.assignment !== 'rotate') return task.childIds
  const turnChildId = getTurnChildId(task, day)
  return turnChildId ? [turnChildId] : []
}
