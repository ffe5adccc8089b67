import { and, eq, isNull, ne, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Attempts } from '../domain/lockout'
import { publishSignOut } from './changes'
import type { ChildRecord } from './children'
import { children } from './schema/children'
import { sessions } from './schema/sessions'
import { openText, prepared, type FamilyStore, type Store } from './store'

export type ProfileRecord = Pick<ChildRecord, 'displayName' | 'avatarColor' | 'pinHash'>

const profileById = prepared((db) =>
  db
    .select({
      displayName: children.displayName,
      avatarColor: children.avatarColor,
      pinHash: children.pinHash,
    })
    .from(children)
    .where(
      and(
        eq(children.familyId, sql.placeholder('familyId')),
        eq(children.id, sql.placeholder('childId')),
      ),
    ),
)

export async function findProfile(
  store: FamilyStore,
  childId: string,
): Promise<ProfileRecord | undefined> {
  const [row] = await profileById(store).execute({ familyId: store.familyId, childId })
  return row && { ...row, displayName: openText(store, row.displayName) }
}

/** Whether `childId` and a sibling have joined the same device. Hand-over sessions don't count. */
export async function hasSharedDevice(store: FamilyStore, childId: string): Promise<boolean> {
  const siblingSessions = alias(sessions, 'sibling_sessions')
  const rows = await store.db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(siblingSessions, eq(siblingSessions.deviceId, sessions.deviceId))
    .innerJoin(children, eq(children.id, siblingSessions.childId))
    .where(
      and(
        eq(sessions.childId, childId),
        eq(children.familyId, store.familyId),
        ne(children.id, childId),
        isNull(sessions.handedOverBy),
        isNull(siblingSessions.handedOverBy),
      ),
    )
    .limit(1)
  return rows.length > 0
}

export async function lockPinAttempts(
  store: Store,
  sessionId: string,
): Promise<Attempts | undefined> {
  const [row] = await store.db
    .select({ failedAttempts: sessions.failedAttempts, lockedUntil: sessions.lockedUntil })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('update')
  return row
}

export async function savePinAttempts(
  store: Store,
  sessionId: string,
  attempts: Attempts,
): Promise<void> {
  await store.db.update(sessions).set(attempts).where(eq(sessions.id, sessionId))
}

/** Clears the failure count and the lockout in every session of `childId`. */
export async function resetPinAttempts(store: Store, childId: string): Promise<void> {
  await store.db
    .update(sessions)
    .set({ failedAttempts: 0, lockedUntil: null })
    .where(eq(sessions.childId, childId))
}

/** Ends the child sessions that `parentId` opened on their own devices. */
export async function deleteHandOverSessions(store: Store, parentId: string): Promise<void> {
  const rows = await store.db
    .delete(sessions)
    .where(eq(sessions.handedOverBy, parentId))
    .returning({ childId: sql<string>`${sessions.childId}` })
  for (const { childId } of rows) await publishSignOut(store, childId)
}
