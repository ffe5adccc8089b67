import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm'
import { children } from './schema/children'
import { families, parents } from './schema/families'
import { occurrences } from './schema/occurrences'
import { taskChildren, tasks } from './schema/tasks'
import type { FamilyStore, Store } from './store'

// Foreign keys take along every row and queued mail that belongs to these, and leave their media
// marked for the sweep, all in the same transaction.

/** A task that is left with nobody goes too, or is archived if it holds a sibling's history. */
export async function deleteChildRow(store: FamilyStore, id: string): Promise<void> {
  const { db, familyId } = store
  await db.delete(children).where(and(eq(children.familyId, familyId), eq(children.id, id)))

  const isUnassigned = and(
    eq(tasks.familyId, familyId),
    notExists(db.select().from(taskChildren).where(eq(taskChildren.taskId, tasks.id))),
  )
  // Neither an unclaimed job nor an occurrence that an edit dropped is a sibling's history.
  const hasNoHistory = notExists(
    db
      .select()
      .from(occurrences)
      .where(
        and(
          eq(occurrences.taskId, tasks.id),
          isNotNull(occurrences.childId),
          sql`${occurrences.excuseCause} is distinct from 'edit'`,
        ),
      ),
  )
  await db.delete(tasks).where(and(isUnassigned, hasNoHistory))
  await db.update(tasks).set({ archived: true }).where(isUnassigned)
}

/** The row holds the only copy of the family's key. */
export async function deleteFamilyRow(store: FamilyStore): Promise<void> {
  await store.db.delete(families).where(eq(families.id, store.familyId))
}

export async function deleteParentRow(store: Store, id: string): Promise<void> {
  await store.db.delete(parents).where(eq(parents.id, id))
}
