import type { Day } from '@tidyjar/dates'
import { and, asc, eq, getTableColumns, gte, sql } from 'drizzle-orm'
import type { Pause } from '../domain/pause'
import { pauses } from './schema/pauses'
import { only, prepared, type FamilyStore } from './store'

const { familyId: _familyId, lastDay: _lastDay, ...columns } = getTableColumns(pauses)

const pausesSince = prepared((db) =>
  db
    .select(columns)
    .from(pauses)
    .where(
      and(
        eq(pauses.familyId, sql.placeholder('familyId')),
        gte(pauses.lastDay, sql.placeholder('firstDay')),
      ),
    )
    .orderBy(asc(pauses.from), asc(pauses.createdAt)),
)

/** The pauses that had not ended before `firstDay`. */
export function listPauses(store: FamilyStore, firstDay: Day): Promise<Pause[]> {
  return pausesSince(store).execute({ familyId: store.familyId, firstDay })
}

export async function insertPause(store: FamilyStore, pause: Omit<Pause, 'id'>): Promise<Pause> {
  const row = { ...pause, familyId: store.familyId }
  return only(await store.db.insert(pauses).values(row).returning(columns))
}

export async function deletePause(store: FamilyStore, id: string): Promise<Pause | undefined> {
  const [pause] = await store.db
    .delete(pauses)
    .where(and(eq(pauses.familyId, store.familyId), eq(pauses.id, id)))
    .returning(columns)
  return pause
}
