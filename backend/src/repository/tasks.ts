import type { Day } from '@tidyjar/dates'
import { and, asc, desc, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm'
import type { Task } from '../domain/schedule'
import { selectAsJson } from './json-row'
import { pageOf, readCursor, type Page } from './paging'
import { taskChildren, tasks } from './schema/tasks'
import { openText, prepared, sealText, type FamilyStore } from './store'

const PAGE_SIZE = 50

const { lastDay: _lastDay, position: _position, ...columns } = getTableColumns(tasks)

export function openChecklist(store: FamilyStore, sealed: Buffer | null): string[] {
  return sealed ? (JSON.parse(openText(store, sealed)) as string[]) : []
}

const taskJson = selectAsJson({
  ...columns,
  childIds: sql<
    string[]
  >`array(select child_id from ${taskChildren} where task_id = tasks.id order by position)`,
})

function openTask(
  store: FamilyStore,
  row: Omit<typeof tasks.$inferSelect, 'lastDay' | 'position'> & Pick<Task, 'childIds'>,
): Task {
  return {
    ...row,
    title: openText(store, row.title),
    notes: openText(store, row.notes) ?? '',
    checklist: openChecklist(store, row.checklist),
  }
}

/** Oldest first, or only the `newest` few, newest first. */
async function selectTasks(
  store: FamilyStore,
  condition: SQL | undefined,
  newest?: number,
): Promise<{ position: number; task: Task }[]> {
  const query = store.db
    .select({ position: tasks.position, task: taskJson })
    .from(tasks)
    .where(and(eq(tasks.familyId, store.familyId), condition))
  const rows = await (newest
    ? query.orderBy(desc(tasks.position)).limit(newest)
    : query.orderBy(asc(tasks.position)))
  return rows.map(({ position, task }) => ({ position, task: openTask(store, task) }))
}

const currentTasks = prepared((db) =>
  db
    .select({ task: taskJson })
    .from(tasks)
    .where(
      and(
        eq(tasks.familyId, sql.placeholder('familyId')),
        gte(tasks.lastDay, sql.placeholder('today')),
      ),
    )
    .orderBy(asc(tasks.position)),
)

/** The tasks that can still come due. */
export async function listCurrentTasks(store: FamilyStore, today: Day): Promise<Task[]> {
  const rows = await currentTasks(store).execute({ familyId: store.familyId, today })
  return rows.map(({ task }) => openTask(store, task))
}

/** The archived tasks, and those whose last day has passed. */
export async function listPastTasks(
  store: FamilyStore,
  today: Day,
  cursor?: string,
): Promise<Page<Task>> {
  const place = readCursor(cursor)
  const condition = and(lt(tasks.lastDay, today), place && lt(tasks.position, place.position))
  return pageOf(
    await selectTasks(store, condition, PAGE_SIZE + 1),
    PAGE_SIZE,
    ({ task, position }) => ({ at: task.createdAt, position }),
    (row) => row.task,
  )
}

export async function findTask(store: FamilyStore, id: string): Promise<Task | undefined> {
  return (await selectTasks(store, eq(tasks.id, id)))[0]?.task
}

export async function countCurrentTasks(store: FamilyStore, today: Day): Promise<number> {
  return store.db.$count(tasks, and(eq(tasks.familyId, store.familyId), gte(tasks.lastDay, today)))
}

export async function saveTask(store: FamilyStore, { childIds, ...task }: Task): Promise<void> {
  const { familyId } = store
  const row = {
    ...task,
    familyId,
    title: sealText(store, task.title),
    notes: sealText(store, task.notes || null),
    checklist: task.checklist.length > 0 ? sealText(store, JSON.stringify(task.checklist)) : null,
  }
  await store.db
    .insert(tasks)
    .values(row)
    .onConflictDoUpdate({ target: tasks.id, set: row, setWhere: eq(tasks.familyId, familyId) })
  await store.db
    .delete(taskChildren)
    .where(and(eq(taskChildren.familyId, familyId), eq(taskChildren.taskId, task.id)))
  if (childIds.length === 0) return
  await store.db
    .insert(taskChildren)
    .values(childIds.map((childId, position) => ({ familyId, taskId: task.id, childId, position })))
}
