import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { Task } from '../domain/schedule'
import { taskChildren, tasks } from './schema/tasks'
import { openText, sealText, type FamilyStore } from './store'

async function selectTasks(store: FamilyStore, condition: SQL): Promise<Task[]> {
  const childIds = store.db
    .select({ id: taskChildren.childId })
    .from(taskChildren)
    .where(eq(taskChildren.taskId, tasks.id))
    .orderBy(asc(taskChildren.position))
  const rows = await store.db
    .select({ ...getTableColumns(tasks), childIds: sql<string[]>`array${childIds}` })
    .from(tasks)
    .where(and(eq(tasks.familyId, store.familyId), condition))
    .orderBy(asc(tasks.createdAt))
  return rows.map((row) => ({
    ...row,
    title: openText(store, row.title),
    notes: openText(store, row.notes) ?? '',
  }))
}

export function listTasks(store: FamilyStore, archived: boolean): Promise<Task[]> {
  return selectTasks(store, eq(tasks.archived, archived))
}

export async function findTask(store: FamilyStore, id: string): Promise<Task | undefined> {
  return (await selectTasks(store, eq(tasks.id, id)))[0]
}

export async function countActiveTasks(store: FamilyStore): Promise<number> {
  return store.db.$count(tasks, and(eq(tasks.familyId, store.familyId), eq(tasks.archived, false)))
}

export async function saveTask(store: FamilyStore, { childIds, ...task }: Task): Promise<void> {
  const { familyId } = store
  const row = {
    ...task,
    familyId,
    title: sealText(store, task.title),
    notes: sealText(store, task.notes || null),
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
