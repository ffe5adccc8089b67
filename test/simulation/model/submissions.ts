import { DAY_MS, findDayEnd } from './calendar'
import { hasTimeLeft, reopenOccurrence } from './deadlines'
import { checkExists, payReward } from './decisions'
import { isAvailable, isDropped, listAlternatives, markDropped, replanTask } from './plan'
import { refuseUnless, type Child, type Family, type Occurrence } from './state'

const LATE_ARRIVAL_WINDOW_MS = 7 * DAY_MS

function checkAccess(family: Family, occurrence: Occurrence, child: Child): void {
  checkExists(family, occurrence)
  if (occurrence.child) refuseUnless(occurrence.child === child, 'belongs to a sibling')
  else refuseUnless(occurrence.task.childIds.includes(child.id), 'job is not offered')
}

/** `wasAvailable` tells whether the child's device offered the occurrence at `completedAt`. */
export function submitOccurrence(
  family: Family,
  occurrence: Occurrence,
  child: Child,
  { completedAt, wasAvailable }: { completedAt: number; wasAvailable: boolean },
): void {
  const { status, submittedAt, closedAt = family.now } = occurrence.state
  checkAccess(family, occurrence, child)
  if (submittedAt && (status === 'submitted' || status === 'approved')) return
  refuseUnless(status !== 'approved', 'already marked done')
  refuseUnless(wasAvailable || submittedAt || isAvailable(family, occurrence), 'not due yet')
  const isLate = !hasTimeLeft(family, occurrence)
  if (isLate) {
    refuseUnless(completedAt < occurrence.expiresAt, 'completed after the deadline')
    refuseUnless(family.now - closedAt <= LATE_ARRIVAL_WINDOW_MS, 'arrived after 7 days')
  }
  const replacement = listAlternatives(family, occurrence).find(
    (other) => other !== occurrence && !isDropped(other),
  )
  if (replacement) {
    const isTaken = ['submitted', 'approved', 'rejected'].includes(replacement.state.status)
    refuseUnless(!isTaken, 'its replacement was submitted first')
    markDropped(family, replacement)
  }

  occurrence.child = child
  occurrence.state = { status: 'submitted', submittedAt: family.now }
  const isFirstAttempt = status === 'todo' && !occurrence.wasTakenBack
  if (occurrence.task.autoApprove && isFirstAttempt && !isLate) payReward(family, occurrence)
}

export function takeBackSubmission(family: Family, occurrence: Occurrence): void {
  occurrence.wasTakenBack = true
  reopenOccurrence(family, occurrence, { status: 'todo' })
}

export function claimJob(family: Family, job: Occurrence, child: Child): void {
  checkAccess(family, job, child)
  refuseUnless(hasTimeLeft(family, job), 'job is submitted or closed')
  refuseUnless(job.child || isAvailable(family, job), 'not due yet')
  job.child = child
}

/** The extra day after a rejection does not pass to the siblings. */
export function giveBackJob(family: Family, job: Occurrence): void {
  refuseUnless(hasTimeLeft(family, job), 'job is submitted or closed')
  const wasRejected = job.state.status === 'rejected'
  const wasSubmitted = Boolean(job.state.submittedAt || job.wasTakenBack)
  if (wasSubmitted) job.expiresAt = findDayEnd(job.dueDate, family.timeZone)
  job.child = undefined
  job.wasTakenBack = wasSubmitted && job.task.autoApprove
  job.state = { status: 'todo' }
  if (wasRejected && hasTimeLeft(family, job)) replanTask(family, job.task)
}
