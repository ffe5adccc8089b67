import type { OccurrenceStatus } from '@tidyjar/api/inputs/occurrence'
import type { Occurrence } from '../domain/occurrence'
import { notFound } from '../domain/refusal'
import { UNSUBMITTED } from '../domain/submission'
import { findOccurrence } from '../repository/occurrences'
import { findTask } from '../repository/tasks'
import { excuseIfPaused, revisePlan, type PlanChange } from './planning'
import type { Change } from './transaction'

/**
 * Edits and pauses skip an occurrence that is submitted or decided. This applies them once an undo
 * or a take-back has set it to `newStatus`. The caller settles the streaks.
 */
export async function replanReopened(
  change: Change,
  occurrence: Occurrence,
  newStatus: OccurrenceStatus,
): Promise<PlanChange> {
  if (newStatus === 'missed') await excuseIfPaused(change, occurrence)
  if (newStatus !== 'todo') return { childIds: [], revised: [] }
  return revisePlan(change, [(await findTask(change, occurrence.taskId)) ?? notFound()])
}

/** Replanning deletes a future occurrence that its task no longer plans. That is shown as excused. */
export async function viewReopened(change: Change, occurrence: Occurrence): Promise<Occurrence> {
  const stored = await findOccurrence(change, occurrence.id)
  return stored ?? { ...occurrence, ...UNSUBMITTED, status: 'excused', excuseCause: 'edit' }
}
