import { and, eq, ne, or, sql } from 'drizzle-orm'
import type { Occurrence } from '../domain/occurrence'
import { occurrences } from './schema/occurrences'
import { taskChildren, tasks } from './schema/tasks'
import type { FamilyStore } from './store'

/** The children to whom an extra job is offered. Empty for any other occurrence. */
export async function listJobChildIds(store: FamilyStore, occurrenceId: string): Promise<string[]> {
  const rows = await store.db
    .select({ childId: taskChildren.childId })
    .from(occurrences)
    .innerJoin(taskChildren, eq(taskChildren.taskId, occurrences.taskId))
    .where(
      and(
        eq(occurrences.familyId, store.familyId),
        eq(occurrences.id, occurrenceId),
        eq(occurrences.assignment, 'claim'),
      ),
    )
  return rows.map((row) => row.childId)
}

/** The occurrences that stand for the same work as `dropped`, since an edit reassigned it. */
export function listReplacements(
  store: FamilyStore,
  dropped: Occurrence,
): Promise<(Pick<Occurrence, 'id' | 'status' | 'dueDate'> & { childId: string | null })[]> {
  const { id, childId, status, dueDate } = occurrences
  const isSameOneOff = sql`${tasks.recurrence} = 'once' and least(${dueDate}, ${dropped.dueDate}::date) >= ${tasks.recurrenceSince}`
  return store.db
    .select({ id, childId, status, dueDate })
    .from(occurrences)
    .innerJoin(tasks, eq(tasks.id, occurrences.taskId))
    .where(
      and(
        eq(occurrences.familyId, store.familyId),
        eq(occurrences.taskId, dropped.taskId),
        or(eq(dueDate, dropped.dueDate), isSameOneOff),
        or(eq(childId, dropped.childId), ne(occurrences.assignment, 'each')),
        sql`${occurrences.excuseCause} is distinct from 'edit'`,
      ),
    )
}
