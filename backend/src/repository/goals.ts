import { and, asc, eq, isNull, type SQL } from 'drizzle-orm'
import { goals } from './schema/goals'
import { only, openText, sealText, type FamilyStore } from './store'

type GoalRow = typeof goals.$inferSelect

export type Goal = Omit<GoalRow, 'familyId' | 'name'> & { name: string }

export function decryptGoal(store: FamilyStore, { familyId: _, ...row }: GoalRow): Goal {
  return { ...row, name: openText(store, row.name) }
}

function matchGoal(store: FamilyStore, id: string): SQL | undefined {
  return and(eq(goals.familyId, store.familyId), eq(goals.id, id))
}

export async function findGoal(store: FamilyStore, id: string): Promise<Goal | undefined> {
  const [row] = await store.db.select().from(goals).where(matchGoal(store, id))
  return row && decryptGoal(store, row)
}

/** The `sortOrder` of each open goal, ascending. */
export async function listGoalSortOrders(store: FamilyStore, childId: string): Promise<number[]> {
  const rows = await store.db
    .select({ sortOrder: goals.sortOrder })
    .from(goals)
    .where(
      and(eq(goals.familyId, store.familyId), eq(goals.childId, childId), isNull(goals.closedAt)),
    )
    .orderBy(asc(goals.sortOrder))
  return rows.map((row) => row.sortOrder)
}

export async function insertGoal(
  store: FamilyStore,
  goal: Omit<Goal, 'id' | 'closedAt'>,
): Promise<Goal> {
  const values = { ...goal, familyId: store.familyId, name: sealText(store, goal.name) }
  return decryptGoal(store, only(await store.db.insert(goals).values(values).returning()))
}

export async function updateGoal(store: FamilyStore, goal: Goal): Promise<Goal> {
  const { id, name, icon, priceCents, sortOrder, closedAt } = goal
  await store.db
    .update(goals)
    .set({ name: sealText(store, name), icon, priceCents, sortOrder, closedAt })
    .where(matchGoal(store, id))
  return goal
}

export async function deleteGoal(store: FamilyStore, id: string): Promise<void> {
  await store.db.delete(goals).where(matchGoal(store, id))
}
