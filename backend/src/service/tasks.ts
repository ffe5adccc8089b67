import { randomUUID } from 'node:crypto'
import type { TaskFields, TaskInput } from '@tidyjar/api/inputs/task'
import { checkAmount } from '../domain/limits'
import { notFound, Refusal } from '../domain/refusal'
import type { Task } from '../domain/schedule'
import type { Page } from '../repository/paging'
import { countActiveTasks, findTask, listTasks, saveTask } from '../repository/tasks'
import type { ParentContext } from './access'
import { replanTask, startDay } from './planning'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

async function checkTask(change: Change, task: Task, before: Task | undefined): Promise<void> {
  checkAmount(task.rewardCents, change.family.currency, change.language, 'rewardCents')
  if (task.recurrence === 'weekdays' && task.weekdays.length === 0) {
    throw new Refusal('invalid', 'tasks.errors.WEEKDAYS_REQUIRED', { field: 'weekdays' })
  }
  const isRescheduled =
    before?.recurrence !== task.recurrence || before.startDate !== task.startDate
  if (task.recurrence === 'once' && isRescheduled && task.startDate < change.calendar.today) {
    throw new Refusal('invalid', 'tasks.errors.DATE_IN_PAST', { field: 'startDate' })
  }
  for (const childId of task.childIds) await touchChild(change, childId)

  const limit = change.runtime.limits.tasksPerFamily
  const becomesActive = !task.archived && (before?.archived ?? true)
  if (becomesActive && (await countActiveTasks(change)) >= limit) {
    throw new Refusal('conflict', 'tasks.errors.TOO_MANY_TASKS', { values: { limit } })
  }
}

async function applyTask(change: Change, task: Task, before?: Task): Promise<Task> {
  await checkTask(change, task, before)
  // Just after midnight, the edit must see yesterday as the sweep is about to leave it.
  if (change.family.nextDayAt <= change.now) await startDay(change)
  await saveTask(change, task)
  await replanTask(change, task)
  const kind = !before
    ? 'taskCreated'
    : task.archived && !before.archived
      ? 'taskArchived'
      : 'taskChanged'
  const childId = task.childIds.length === 1 ? task.childIds[0] : undefined
  await recordActivity(change, {
    kind,
    childId,
    subject: task.title,
    amountCents: task.rewardCents,
  })
  return task
}

export function createTask(context: ParentContext, input: TaskInput): Promise<Task> {
  return changeFamily(context, (change) =>
    applyTask(change, {
      id: randomUUID(),
      familyId: change.familyId,
      notes: '',
      icon: 'sparkles',
      weekdays: [],
      dueTime: null,
      startDate: change.calendar.today,
      archived: false,
      ...input,
      recurrenceSince: change.calendar.today,
      createdAt: change.now,
    }),
  )
}

export function editTask(
  context: ParentContext,
  id: string,
  patch: Partial<TaskFields>,
): Promise<Task> {
  return changeFamily(context, async (change) => {
    const { today } = change.calendar
    const before = (await findTask(change, id)) ?? notFound()
    const task = { ...before, ...patch }
    if (task.recurrence !== before.recurrence) {
      task.recurrenceSince = today
      if (!patch.startDate && task.startDate < today) task.startDate = today
    }
    return applyTask(change, task, before)
  })
}

export async function viewTask(context: ParentContext, id: string): Promise<Task> {
  return (await findTask(context, id)) ?? notFound()
}

export async function viewTasks(context: ParentContext, archived: boolean): Promise<Page<Task>> {
  return { items: await listTasks(context, archived), nextCursor: null }
}
