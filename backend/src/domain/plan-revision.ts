import {
  dayAt,
  endOfDay,
  getTurnChildId,
  isDueOn,
  isPausedOn,
  shiftDay,
  type Day,
} from '@tidyjar/dates'
import type { Occurrence } from './occurrence'
import {
  getPlannedState,
  getSlotKey,
  isDropped,
  type NewOccurrence,
  type PlannedOccurrence,
  type PlanningContext,
} from './plan'
import type { Task } from './schedule'

type RevisionPatch = Partial<NewOccurrence & Pick<Occurrence, 'postponedAt' | 'claimedAt'>>

export interface Revision {
  id: string
  /** Null deletes the occurrence. */
  patch: RevisionPatch | null
}

/** Replanning may change what is still to do, and restore what an edit or a pause excused. */
function isRevisable(occurrence: PlannedOccurrence): boolean {
  const { status, excuseCause, submittedAt } = occurrence
  return status === 'todo' || isDropped(occurrence) || (excuseCause === 'pause' && !submittedAt)
}

function isAvailable(
  { dueDate, earlyDays }: Pick<PlannedOccurrence, 'dueDate' | 'earlyDays'>,
  today: Day,
): boolean {
  return shiftDay(dueDate, -earlyDays) <= today
}

/** A one-off's occurrence moves with its date. */
function getRevisedDueDate(task: Task, occurrence: PlannedOccurrence): Day {
  return task.recurrence === 'once' ? task.startDate : occurrence.dueDate
}

function isStillDue(task: Task, occurrence: PlannedOccurrence, today: Day): boolean {
  const dueDate = getRevisedDueDate(task, occurrence)
  if (!isDueOn(task, dueDate)) return false
  if (isDropped(occurrence) && dueDate === task.quietDay) return false
  // After a change of zone, yesterday's can still be to do.
  return dueDate >= today || (dueDate === occurrence.dueDate && occurrence.status === 'todo')
}

/** Once a day has begun, adding or removing a pause no longer moves its turn. */
function getTurnHolderId(
  task: Task,
  slot: PlannedOccurrence[],
  dueDate: Day,
  { calendar, pauses }: PlanningContext,
): string | undefined {
  const current = slot.filter(
    (other) =>
      dueDate <= calendar.today &&
      !isDropped(other) &&
      task.childIds.some((childId) => childId === other.childId),
  )
  const holder =
    current.find((other) => other.childId === getTurnChildId(task, dueDate)) ??
    current.find((other) => other.isSubstitute || dueDate === task.quietDay)
  return holder?.childId ?? getTurnChildId(task, dueDate, pauses)
}

function isStillAssigned(
  task: Task,
  occurrence: PlannedOccurrence,
  slot: PlannedOccurrence[],
  context: PlanningContext,
): boolean {
  const { childId, assignment } = occurrence
  if (childId === null) return task.assignment === 'claim' && task.childIds.length > 0
  const dueDate = getRevisedDueDate(task, occurrence)
  switch (task.assignment) {
    case 'each':
      return task.childIds.includes(childId)
    case 'rotate':
      return childId === getTurnHolderId(task, slot, dueDate, context)
    case 'claim':
      // A paused child's claim is dropped, so that the job is offered to the siblings again.
      return (
        assignment === 'claim' &&
        task.childIds.includes(childId) &&
        !isPausedOn(context.pauses, childId, dueDate)
      )
  }
}

/** The occurrence that fills the slot from now on. There is none if one was already acted on. */
function selectKeptOccurrence(
  task: Task,
  slot: PlannedOccurrence[],
  context: PlanningContext,
): PlannedOccurrence | undefined {
  if (!slot.every(isRevisable)) return undefined
  let candidates = slot.filter(
    (other) =>
      isStillDue(task, other, context.calendar.today) &&
      isStillAssigned(task, other, slot, context),
  )
  // The first two prevent an update that would collide with a dropped row in `occurrences_one_a_day`.
  const preferences: ((other: PlannedOccurrence) => boolean)[] = [
    (other) => other.dueDate === getRevisedDueDate(task, other),
    (other) => other.assignment !== 'claim',
    (other) => !isDropped(other),
  ]
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred)
  }
  return candidates[0]
}

function buildKeptPatch(
  task: Task,
  occurrence: PlannedOccurrence,
  context: PlanningContext,
): RevisionPatch {
  const { now, calendar, timeZone } = context
  const dueDate = getRevisedDueDate(task, occurrence)
  const state = getPlannedState(task, occurrence.childId, dueDate, context)
  const patch: RevisionPatch = { ...state }
  if (task.assignment !== 'claim') patch.claimedAt = null

  const wasAvailable = isAvailable(occurrence, calendar.today)
  const isMoved = dueDate !== occurrence.dueDate
  if (wasAvailable && (isMoved || !isAvailable({ ...state, dueDate }, calendar.today))) {
    patch.postponedAt = now
  }
  if (isMoved) return { ...patch, dueDate, expiresAt: endOfDay(dueDate, timeZone) }

  // The child may have completed it offline, on the terms that it showed.
  if (wasAvailable && dayAt(task.createdAt, timeZone) < calendar.today) {
    patch.rewardCents = Math.max(task.rewardCents, occurrence.rewardCents)
    patch.proofType = occurrence.proofType
  }
  return patch
}

/** Excuses an occurrence that the child may have completed offline, and deletes any other. */
function dropOccurrence(
  occurrence: PlannedOccurrence,
  { now, calendar }: PlanningContext,
): Revision[] {
  const { id, status, dueDate, postponedAt } = occurrence
  if (isDropped(occurrence) || (status === 'excused' && dueDate < calendar.today)) return []
  const mayBeCompleted =
    isAvailable(occurrence, calendar.today) || (postponedAt && postponedAt >= calendar.startsAt)
  if (!mayBeCompleted) return [{ id, patch: null }]
  return [{ id, patch: { status: 'excused', excuseCause: 'edit', closedAt: now } }]
}

/** What a change to a task or to the pauses does to the task's existing occurrences. */
export function reviseOccurrences(
  task: Task,
  existing: PlannedOccurrence[],
  context: PlanningContext,
): Revision[] {
  const getKey = ({ childId, dueDate }: PlannedOccurrence): string =>
    getSlotKey(task, childId, dueDate)
  return existing.filter(isRevisable).flatMap((occurrence) => {
    const slot = existing.filter((other) => getKey(other) === getKey(occurrence))
    return selectKeptOccurrence(task, slot, context) === occurrence
      ? [{ id: occurrence.id, patch: buildKeptPatch(task, occurrence, context) }]
      : dropOccurrence(occurrence, context)
  })
}
