import { and, asc, eq } from 'drizzle-orm'
import type { StreakRule } from '../domain/bonus'
import { streakRules } from './schema/streaks'
import type { FamilyStore } from './store'

export function listStreakRules(store: FamilyStore): Promise<StreakRule[]> {
  return store.db
    .select()
    .from(streakRules)
    .where(eq(streakRules.familyId, store.familyId))
    .orderBy(asc(streakRules.days), asc(streakRules.startedAt))
}

export async function saveStreakRule(store: FamilyStore, rule: StreakRule): Promise<void> {
  await store.db
    .insert(streakRules)
    .values(rule)
    .onConflictDoUpdate({
      target: streakRules.id,
      set: rule,
      setWhere: eq(streakRules.familyId, store.familyId),
    })
}

export async function deleteStreakRule(store: FamilyStore, id: string): Promise<void> {
  await store.db
    .delete(streakRules)
    .where(and(eq(streakRules.familyId, store.familyId), eq(streakRules.id, id)))
}
