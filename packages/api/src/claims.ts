import type { Assignment } from './inputs/task'

/** Whether the occurrence is an extra job that no child has claimed. */
export function isUnclaimed(occurrence: {
  assignment: Assignment
  claimedAt: Date | string | null
}): boolean {
  return occurrence.assignment === 'claim' && occurrence.claimedAt === null
}
