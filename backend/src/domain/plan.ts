import { dayAt, endOfDay, isDueOn, type Day } from '@tidyjar/dates'
import type { Calendar } from './calendar'
import type { Occurrence } from './occurrence'
import type { Task } from './schedule'

export type PlannedOccurrence = Pick<
  Occurrence,
  | 'id'
  | 'taskId'
  | 'childId'
  | 'dueDate'
  | 'status'
  | 'excuseCause'
  | 'rewardCents'
  | 'proofType'
  | 'postponedAt'
>

type Terms = Pick<Occurrence, 'title' | 'rewardCents' | 'proofType' | 'dueTime'>

export type NewOccurrence = Terms & Pick<Occurrence, 'taskId' | 'childId' | 'dueDate' | 'expiresAt'>

interface Moment {
  now: Date
  calendar: Calendar
  timeZone: string
}

/** A null patch removes the occurrence. */
export interface Revision {
  occurrence: PlannedOccurrence
  patch: Partial<Occurrence> | null
}

function termsOf({ title, rewardCents, proofType, dueTime }: Task): Terms {
  return { title, rewardCents, proofType, dueTime }
}

/** An edit may change what is still to do, and bring back what an earlier edit dropped. */
function isRevisable(occurrence: PlannedOccurrence): boolean {
  return occurrence.status === 'todo' || occurrence.excuseCause === 'edit'
}

/** The occurrences that a task lacks, from today to the end of the calendar. */
export function missingOccurrences(
  task: Task,
  existing: PlannedOccurrence[],
  calendar: Calendar,
): NewOccurrence[] {
  const exists = (childId: string, day: Day): boolean =>
    existing.some(
      (other) => other.childId === childId && (task.recurrence === 'once' || other.dueDate === day),
    )
  return calendar.days
    .filter(({ day }) => isDueOn(task, day) && day !== task.quietDay)
    .flatMap(({ day, endsAt }) =>
      task.childIds
        .filter((childId) => !exists(childId, day))
        .map((childId) => ({
          ...termsOf(task),
          taskId: task.id,
          childId,
          dueDate: day,
          expiresAt: endsAt,
        })),
    )
}

/** The day that an occurrence is due after the edit, or null if the task no longer wants it. */
function dayAfterEdit(
  task: Task,
  occurrence: PlannedOccurrence,
  existing: PlannedOccurrence[],
  today: Day,
): Day | null {
  if (task.archived || !task.childIds.includes(occurrence.childId)) return null
  const { dueDate, status } = occurrence
  if (task.recurrence !== 'once') {
    const staysDropped = status === 'excused' && dueDate === task.quietDay
    return isDueOn(task, dueDate) && !staysDropped ? dueDate : null
  }
  // A child has one occurrence of a one-off, which moves with it unless it was already acted on.
  const own = existing.filter((other) => other.childId === occurrence.childId)
  const theOne =
    own.find((other) => !isRevisable(other)) ??
    own.find((other) => other.dueDate === task.startDate) ??
    own.find((other) => other.status === 'todo') ??
    own[0]
  // After a change of zone, yesterday's can still be to do.
  const hasTime = task.startDate >= today || (task.startDate === dueDate && status === 'todo')
  return theOne === occurrence && hasTime ? task.startDate : null
}

function keptPatch(
  task: Task,
  occurrence: PlannedOccurrence,
  dueDate: Day,
  { now, calendar, timeZone }: Moment,
): Partial<Occurrence> {
  const patch: Partial<Occurrence> = {
    ...termsOf(task),
    status: 'todo',
    excuseCause: null,
    closedAt: null,
  }
  if (dueDate !== occurrence.dueDate) {
    const postponedAt = occurrence.dueDate <= calendar.today ? now : undefined
    return { ...patch, dueDate, postponedAt, expiresAt: endOfDay(dueDate, timeZone) }
  }
  // The child may have done today's offline, on the terms that it showed.
  if (dueDate <= calendar.today && dayAt(task.createdAt, timeZone) < calendar.today) {
    return {
      ...patch,
      rewardCents: Math.max(task.rewardCents, occurrence.rewardCents),
      proofType: occurrence.proofType,
    }
  }
  return patch
}

/** What an edit does to the occurrences that the task already has. */
export function reviseOccurrences(
  task: Task,
  existing: PlannedOccurrence[],
  moment: Moment,
): Revision[] {
  const { today, startsAt } = moment.calendar
  return existing.filter(isRevisable).flatMap((occurrence): Revision[] => {
    const dueDate = dayAfterEdit(task, occurrence, existing, today)
    if (dueDate) return [{ occurrence, patch: keptPatch(task, occurrence, dueDate, moment) }]
    if (occurrence.status === 'excused') return []
    const { postponedAt } = occurrence
    const mayBeDone = occurrence.dueDate <= today || (postponedAt && postponedAt >= startsAt)
    if (!mayBeDone) return [{ occurrence, patch: null }]
    return [{ occurrence, patch: { status: 'excused', excuseCause: 'edit', closedAt: moment.now } }]
  })
}
