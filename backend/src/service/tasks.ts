import { randomUUID } from 'node:crypto'
import type { TaskInput, TaskPatch } from '@tidyjar/api/inputs/task'
import { getMonthDay } from '@tidyjar/dates'
import { checkAmount } from '../domain/limits'
import { notFound, Refusal } from '../domain/refusal'
import { isCurrent, type Task } from '../domain/schedule'
import type { Page } from '../repository/paging'
import {
  countCurrentTasks,
  findTask,
  listCurrentTasks,
  listPastTasks,
  saveTask,
} from '../repository/tasks'
import type { ParentContext } from './access'
import { catchUpDay } from './day-start'
import { replanTasks } from './planning'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

async function checkTask(change: Change, task: Task, before: Task | undefined): Promise<void> {
  const { today } = change.calendar
  checkAmount(task.rewardCents, change.family.currency, change.locale, 'rewardCents')
  // A task's children can all have been deleted since it was saved.
  if (task.childIds.length === 0 && !task.archived) {
    throw new Refusal('invalid', 'tasks.errors.CHILD_REQUIRED', { field: 'childIds' })
  }
  if (task.recurrence === 'weekdays' && task.weekdays.length === 0) {
    throw new Refusal('invalid', 'tasks.errors.WEEKDAYS_REQUIRED', { field: 'weekdays' })
  }
  const isRescheduled =
    before?.recurrence !== task.recurrence || before.startDate !== task.startDate
  if (task.recurrence === 'once' && isRescheduled && task.startDate < today) {
    throw new Refusal('invalid', 'tasks.errors.DATE_IN_PAST', { field: 'startDate' })
  }
  if (task.endDate && task.endDate < task.startDate) {
    throw new Refusal('invalid', 'schedule.errors.END_BEFORE_START', { field: 'endDate' })
  }
  for (const childId of task.childIds) await touchChild(change, childId)
  // A rotation that a child's deletion left with one child can still be edited.
  const wasSoloRotation = before?.assignment === 'rotate' && before.childIds.length < 2
  if (task.assignment === 'rotate' && task.childIds.length < 2 && !wasSoloRotation) {
    throw new Refusal('invalid', 'schedule.errors.ROTATION_TOO_SMALL', { field: 'childIds' })
  }
  if (task.autoApprove && task.proofType !== 'none') {
    throw new Refusal('invalid', 'schedule.errors.AUTO_APPROVE_NEEDS_NO_PROOF', {
      field: 'autoApprove',
    })
  }

  const limit = change.runtime.limits.tasksPerFamily
  const becomesCurrent = isCurrent(task, today) && !(before && isCurrent(before, today))
  if (becomesCurrent && (await countCurrentTasks(change, today)) >= limit) {
    throw new Refusal('conflict', 'tasks.errors.TOO_MANY_TASKS', { values: { limit } })
  }
}

async function applyTask(change: Change, draft: Task, before?: Task): Promise<Task> {
  const task = draft.recurrence === 'once' ? { ...draft, endDate: null } : draft
  await checkTask(change, task, before)
  await catchUpDay(change)
  await saveTask(change, task)
  await replanTasks(change, [task])
  // A child removed from an extra job has no occurrence of their own, but their list changes.
  for (const childId of before?.childIds ?? []) change.touched.add(childId)
  const kind = !before
    ? 'taskCreated'
    : task.archived && !before.archived
      ? 'taskArchived'
      : 'taskChanged'
  const childId = task.childIds.length === 1 ? task.childIds[0] : undefined
  await recordActivity(change, {
    kind,
    childId,
    taskId: task.id,
    subject: task.title,
    amountCents: task.rewardCents,
  })
  return task
}

function addTask(change: Change, input: TaskInput): Promise<Task> {
  return applyTask(change, {
    id: randomUUID(),
    familyId: change.familyId,
    notes: '',
    icon: 'sparkles',
    assignment: 'each',
    autoApprove: false,
    checklist: [],
    weekdays: [],
    intervalWeeks: 1,
    monthDay: getMonthDay(input.startDate ?? change.calendar.today),
    endDate: null,
    allowEarly: false,
    dueTime: null,
    startDate: change.calendar.today,
    archived: false,
    ...input,
    recurrenceSince: change.calendar.today,
    quietDay: null,
    createdAt: change.now,
  })
}

export function createTask(context: ParentContext, input: TaskInput): Promise<Task> {
  return changeFamily(context, (change) => addTask(change, input))
}

/** Creates all of `inputs` in one transaction, or none. */
export function createTasks(context: ParentContext, inputs: TaskInput[]): Promise<Page<Task>> {
  return changeFamily(context, async (change) => {
    const items: Task[] = []
    for (const input of inputs) items.push(await addTask(change, input))
    return { items, nextCursor: null }
  })
}

export function editTask(
  context: ParentContext,
  id: string,
  { addsFromTomorrow, ...patch }: TaskPatch,
): Promise<Task> {
  return changeFamily(context, async (change) => {
    const { today } = change.calendar
    const before = (await findTask(change, id)) ?? notFound()
    const task = { ...before, ...patch }
    if (task.recurrence !== before.recurrence) {
      task.recurrenceSince = today
      if (!patch.startDate && task.startDate < today) task.startDate = today
      task.monthDay = patch.monthDay ?? getMonthDay(task.startDate)
    }
    if (task.proofType !== 'none' && patch.autoApprove === undefined) task.autoApprove = false
    if (addsFromTomorrow !== undefined) task.quietDay = addsFromTomorrow ? today : null
    // A one-off has no other day to start on.
    if (task.recurrence === 'once') task.quietDay = null
    return applyTask(change, task, before)
  })
}

export async function viewTask(context: ParentContext, id: string): Promise<Task> {
  return (await findTask(context, id)) ?? notFound()
}

export async function viewTasks(
  context: ParentContext,
  query: { past?: boolean; cursor?: string },
): Promise<Page<Task>> {
  const { today } = context.calendar
  if (query.past) return listPastTasks(context, today, query.cursor)
  return { items: await listCurrentTasks(context, today), nextCursor: null }
}
