import { isUnclaimed } from '@tidyjar/api'
import { endOfDay } from '@tidyjar/dates'
import { hasExpired, type Occurrence } from '../domain/occurrence'
import { notFound, Refusal } from '../domain/refusal'
import { checkNotSubmitted, UNSUBMITTED } from '../domain/submission'
import { updateOccurrence } from '../repository/occurrences'
import { deleteProof, findProof } from '../repository/proofs'
import { listJobChildIds } from '../repository/shared-occurrences'
import { findTask } from '../repository/tasks'
import type { ChildContext } from './access'
import { catchUpDay } from './day-start'
import { viewOccurrence } from './occurrences'
import { replanTasks } from './planning'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

async function viewOpenJob(change: ChildContext & Change, id: string): Promise<Occurrence> {
  const job = await viewOccurrence(change, id)
  if (job.assignment !== 'claim') throw new Refusal('conflict', 'schedule.errors.NOT_AN_EXTRA_JOB')
  await touchChild(change, job.childId)
  checkNotSubmitted(job)
  if (job.closedAt || hasExpired(job, change.now)) {
    throw new Refusal('conflict', 'schedule.errors.JOB_CLOSED')
  }
  return job
}

/** Makes the open screens of every child who is offered the job refetch. */
export async function touchJobChildren(change: Change, occurrenceId: string): Promise<void> {
  for (const childId of await listJobChildIds(change, occurrenceId)) change.touched.add(childId)
}

/** The family's lock serializes simultaneous claims, so the second one gets `JOB_TAKEN`. */
export function claimJob(context: ChildContext, id: string): Promise<Occurrence> {
  return changeFamily(context, async (change) => {
    const job = await viewOpenJob(change, id)
    if (!isUnclaimed(job)) return job
    if (job.availableFrom > change.calendar.today) {
      throw new Refusal('conflict', 'myTasks.errors.NOT_DUE_YET')
    }
    const { childId, title } = job
    await updateOccurrence(change, id, { childId, claimedAt: change.now })
    await touchJobChildren(change, id)
    await recordActivity(change, { kind: 'jobClaimed', childId, subject: title })
    return { ...job, claimedAt: change.now }
  })
}

/** Erases the child's attempt, since the siblings see this same occurrence next. */
export function giveBackJob(context: ChildContext, id: string): Promise<Occurrence> {
  return changeFamily(context, async (change) => {
    await catchUpDay(change)
    const job = await viewOpenJob(change, id)
    if (isUnclaimed(job)) return job
    const { childId, title, proofId, dueDate } = job
    const wasSubmitted = job.submittedAt !== null || job.takenBackAt !== null
    // The extra day after a rejection belonged to this child's attempt.
    const expiresAt = wasSubmitted ? endOfDay(dueDate, change.family.timeZone) : job.expiresAt
    // `takenBackAt` turns auto-approval off, which would otherwise override a rejection or an undo.
    const takenBackAt = wasSubmitted && job.autoApprove ? change.now : null
    const patch = { ...UNSUBMITTED, claimedAt: null, takenBackAt, expiresAt }
    await updateOccurrence(change, id, { ...patch, childId: null, beforeDecision: null })
    const proof = proofId ? await findProof(change, proofId) : undefined
    if (proof) await deleteProof(change, proof)
    await touchJobChildren(change, id)
    await recordActivity(change, { kind: 'jobGivenBack', childId, subject: title })
    // Edits to the task skip a rejected job.
    if (job.status === 'rejected' && expiresAt > change.now) {
      await replanTasks(change, [(await findTask(change, job.taskId)) ?? notFound()])
    }
    return { ...job, ...patch }
  })
}
