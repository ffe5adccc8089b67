import { addDays, findDayEnd, getLocalDay, listDays } from './calendar'
import { isPaused } from './pauses'
import { getAvailableFrom, getTurnIndex, isDue, PLANNED_DAY_COUNT } from './schedule'
import type { Child, Family, Occurrence, OccurrenceState, Task } from './state'

export function isAvailable(family: Family, occurrence: Occurrence): boolean {
  return occurrence.availableFrom <= family.today
}

/** An edit removed it from the plan. It remains because the child may have done it offline. */
export function isDropped({ state }: Occurrence): boolean {
  return state.excuseCause === 'edit'
}

export function listChildren(family: Family, task: Task): Child[] {
  return task.childIds.map((id) => family.children.find((child) => child.id === id)!)
}

/** The occurrences that stand for one piece of work, of which at most one may be paid. */
export function listAlternatives(
  family: Family,
  { task, child, dueDate }: Pick<Occurrence, 'task' | 'child' | 'dueDate'>,
): Occurrence[] {
  return family.occurrences.filter(
    (other) =>
      other.task === task &&
      (task.recurrence === 'once' || other.dueDate === dueDate) &&
      (task.assignment !== 'each' || other.child === child),
  )
}

/** Whether nobody has acted on the occurrence, so that edits and pauses still change it. */
function isEditable(family: Family, occurrence: Occurrence): boolean {
  const { task, dueDate, state } = occurrence
  if (state.status === 'todo') return true
  if (dueDate < family.today && task.recurrence !== 'once') return false
  return isDropped(occurrence) || (state.excuseCause === 'pause' && !state.submittedAt)
}

/** The children in turn order, starting with the one whose turn falls on `day`. */
function listTurnOrder(family: Family, task: Task, day: string): Child[] {
  const children = listChildren(family, task)
  const turnIndex = getTurnIndex(task, day)
  return [...children.slice(turnIndex), ...children.slice(0, turnIndex)]
}

/** A pause passes a turn on, unless its day has begun with a child already assigned. */
function findTurnHolder(family: Family, task: Task, dueDate: string): Child {
  const order = listTurnOrder(family, task, dueDate)
  const current = listAlternatives(family, { task, dueDate }).find((other) => !isDropped(other))
  if (current && dueDate <= family.today && order.includes(current.child!))
    if (current.child === order[0] || current.isSubstitute) return current.child!
  return order.find((child) => !isPaused(family, child, dueDate)) ?? order[0]!
}

/** An unclaimed job's assignee is undefined. */
function listAssignees(family: Family, task: Task, day: string): (Child | undefined)[] {
  if (!isDue(task, day)) return []
  if (task.assignment === 'each') return listChildren(family, task)
  return [task.assignment === 'rotate' ? findTurnHolder(family, task, day) : undefined]
}

function createOccurrence(
  family: Family,
  task: Task,
  child: Child | undefined,
  dueDate: string,
): Occurrence {
  const pausedState: OccurrenceState = {
    status: 'excused',
    excuseCause: 'pause',
    closedAt: family.now,
  }
  return {
    task,
    child,
    isSubstitute: task.assignment === 'rotate' && child !== listTurnOrder(family, task, dueDate)[0],
    dueDate,
    availableFrom: getAvailableFrom(task, dueDate),
    expiresAt: findDayEnd(dueDate, family.timeZone),
    rewardCents: task.rewardCents,
    state: child && isPaused(family, child, dueDate) ? pausedState : { status: 'todo' },
  }
}

export function addMissingOccurrences(family: Family, task: Task): void {
  for (const dueDate of listDays(family.today, addDays(family.today, PLANNED_DAY_COUNT)))
    for (const child of listAssignees(family, task, dueDate)) {
      const exists = listAlternatives(family, { task, child, dueDate }).some(
        (other) => !isDropped(other) || other.child === child,
      )
      if (!exists) family.occurrences.push(createOccurrence(family, task, child, dueDate))
    }
}

/** A one-off's occurrence moves with the task's date. */
function getPlannedDate({ task, dueDate }: Occurrence): string {
  return task.recurrence === 'once' ? task.startDate : dueDate
}

function isStillPlanned(family: Family, occurrence: Occurrence): boolean {
  const { task, child, state } = occurrence
  const day = getPlannedDate(occurrence)
  if (day < family.today && state.status !== 'todo') return false
  if (task.assignment === 'claim' && child)
    return isDue(task, day) && task.childIds.includes(child.id) && !isPaused(family, child, day)
  return listAssignees(family, task, day).includes(child)
}

function isKept(family: Family, occurrence: Occurrence): boolean {
  const alternatives = listAlternatives(family, occurrence)
  if (!alternatives.every((other) => isDropped(other) || isEditable(family, other))) return false
  const candidates = alternatives.filter((other) => isStillPlanned(family, other))
  return occurrence === (candidates.find((other) => !isDropped(other)) ?? candidates[0])
}

function updateOccurrence(family: Family, occurrence: Occurrence): void {
  const { task, child, dueDate, expiresAt, rewardCents } = occurrence
  const wasAvailable = isAvailable(family, occurrence)
  Object.assign(occurrence, createOccurrence(family, task, child, getPlannedDate(occurrence)))
  if (wasAvailable && !isAvailable(family, occurrence)) occurrence.postponedAt = family.now
  if (occurrence.dueDate !== dueDate) return
  occurrence.expiresAt = expiresAt
  if (wasAvailable && getLocalDay(task.createdAt, family.timeZone) < family.today)
    occurrence.rewardCents = Math.max(rewardCents, task.rewardCents)
}

export function markDropped(family: Family, occurrence: Occurrence): void {
  occurrence.state = { status: 'excused', excuseCause: 'edit', closedAt: family.now }
}

function dropOccurrence(family: Family, occurrence: Occurrence): void {
  const { dueDate, postponedAt, state } = occurrence
  if (isDropped(occurrence) || (state.status === 'excused' && dueDate < family.today)) return
  const wasAvailableToday = postponedAt && getLocalDay(postponedAt, family.timeZone) >= family.today
  if (isAvailable(family, occurrence) || wasAvailableToday) markDropped(family, occurrence)
  else family.occurrences = family.occurrences.filter((other) => other !== occurrence)
}

/** Brings the task's occurrences in line with the task and the pauses. */
export function replanTask(family: Family, task: Task): void {
  const editable = family.occurrences.filter(
    (occurrence) => occurrence.task === task && isEditable(family, occurrence),
  )
  const kept = editable.filter((occurrence) => isKept(family, occurrence))
  for (const occurrence of editable) {
    if (kept.includes(occurrence)) updateOccurrence(family, occurrence)
    else dropOccurrence(family, occurrence)
  }
  addMissingOccurrences(family, task)
}
