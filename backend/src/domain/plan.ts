import {
  getTurnChildId,
  isDueOn,
  isPausedOn,
  shiftDay,
  type Day,
  type PausePeriod,
} from '@tidyjar/dates'
import { DAYS_AHEAD, type Calendar } from './calendar'
import type { Occurrence } from './occurrence'
import type { Task } from './schedule'

/** The stored fields that planning decides, which an `Occurrence` shows only in derived form. */
export interface PlanningFields {
  /** Null for an unclaimed job. */
  childId: string | null
  /** The turn was taken over from a paused sibling. */
  isSubstitute: boolean
  /** How many days before `dueDate` it can be submitted. */
  earlyDays: number
}

export type PlannedOccurrence = PlanningFields &
  Pick<
    Occurrence,
    | 'id'
    | 'taskId'
    | 'assignment'
    | 'dueDate'
    | 'status'
    | 'excuseCause'
    | 'rewardCents'
    | 'proofType'
    | 'postponedAt'
    | 'submittedAt'
  >

type PlannedState = Omit<PlanningFields, 'childId'> &
  Pick<
    Occurrence,
    | 'title'
    | 'rewardCents'
    | 'proofType'
    | 'dueTime'
    | 'assignment'
    | 'status'
    | 'excuseCause'
    | 'closedAt'
  >

export type NewOccurrence = PlannedState &
  PlanningFields &
  Pick<Occurrence, 'taskId' | 'dueDate' | 'expiresAt'>

export interface PlanningContext {
  now: Date
  calendar: Calendar
  timeZone: string
  pauses: PausePeriod[]
}

/** An edit dropped it. It is kept only because the child may have completed it offline. */
export function isDropped(occurrence: Pick<Occurrence, 'excuseCause'>): boolean {
  return occurrence.excuseCause === 'edit'
}

/**
 * A task has one occurrence per slot, dropped ones aside. A slot is a child and a day, except that
 * a one-off ignores the day, and a task that rotates or is claimed ignores the child.
 */
export function getSlotKey(task: Task, childId: string | null, dueDate: Day): string {
  return `${task.assignment === 'each' ? childId : ''}/${task.recurrence === 'once' ? '' : dueDate}`
}

/** An early submission is possible from the day after the previous due day. */
function getEarlyDays(task: Task, dueDate: Day): number {
  if (!task.allowEarly || task.recurrence === 'daily') return 0
  let earlyDays = 0
  while (earlyDays < DAYS_AHEAD && !isDueOn(task, shiftDay(dueDate, -earlyDays - 1))) earlyDays += 1
  return earlyDays
}

/** The state that the task and the pauses give an occurrence on which nobody has acted. */
export function getPlannedState(
  task: Task,
  childId: string | null,
  dueDate: Day,
  { now, pauses }: PlanningContext,
): PlannedState {
  const { title, rewardCents, proofType, dueTime, assignment } = task
  const isPaused = childId !== null && isPausedOn(pauses, childId, dueDate)
  return {
    title,
    rewardCents,
    proofType,
    dueTime,
    assignment,
    earlyDays: getEarlyDays(task, dueDate),
    isSubstitute: assignment === 'rotate' && childId !== getTurnChildId(task, dueDate),
    status: isPaused ? 'excused' : 'todo',
    excuseCause: isPaused ? 'pause' : null,
    closedAt: isPaused ? now : null,
  }
}

function listAssignees(task: Task, dueDate: Day, pauses: PausePeriod[]): (string | null)[] {
  switch (task.assignment) {
    case 'each':
      return task.childIds
    case 'rotate': {
      const childId = getTurnChildId(task, dueDate, pauses)
      return childId ? [childId] : []
    }
    case 'claim':
      return task.childIds.length > 0 ? [null] : []
  }
}

/** The occurrences that a task lacks, from today to the end of the calendar. */
export function listMissingOccurrences(
  task: Task,
  existing: Pick<PlannedOccurrence, 'childId' | 'dueDate' | 'excuseCause'>[],
  context: PlanningContext,
): NewOccurrence[] {
  const getKey = (other: (typeof existing)[number]): string =>
    getSlotKey(task, other.childId, other.dueDate)
  const filledKeys = new Set(existing.filter((other) => !isDropped(other)).map(getKey))
  const dropped = existing.filter(isDropped)
  function isPlanned(childId: string | null, dueDate: Day): boolean {
    const slotKey = getSlotKey(task, childId, dueDate)
    return (
      filledKeys.has(slotKey) ||
      dropped.some((other) => other.childId === childId && getKey(other) === slotKey)
    )
  }
  return context.calendar.days
    .filter(({ day }) => isDueOn(task, day) && day !== task.quietDay)
    .flatMap(({ day, endsAt }) =>
      listAssignees(task, day, context.pauses)
        .filter((childId) => !isPlanned(childId, day))
        .map((childId) => ({
          taskId: task.id,
          childId,
          dueDate: day,
          expiresAt: endsAt,
          ...getPlannedState(task, childId, day, context),
        })),
    )
}
