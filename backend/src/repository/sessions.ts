import { and, desc, eq, lte, ne, sql } from 'drizzle-orm'
import { chainOf } from '../crypto/tokens'
import { publishSignOut } from './changes'
import { openFamily, type OpenFamily } from './families'
import { selectJoinedAsJson } from './json-row'
import { children } from './schema/children'
import { families, parents } from './schema/families'
import { joinCodes, sessions } from './schema/sessions'
import { only, prepared, type Store } from './store'

/** Who is signed in. `id` is the parent's or the child's. */
export interface Actor {
  role: 'parent' | 'child'
  id: string
  sessionId: string
}

export type Device = Pick<
  typeof sessions.$inferSelect,
  'deviceKind' | 'handedOverBy' | 'lastUsedAt' | 'createdAt'
> & { deviceId: string }

export type SessionOwner =
  | { parentId: string }
  | { childId: string; deviceId: string; deviceKind?: Device['deviceKind']; handedOverBy?: string }

const actorColumns = {
  role: sql<Actor['role']>`case when ${sessions.parentId} is null then 'child' else 'parent' end`,
  id: sql<string>`coalesce(${sessions.parentId}, ${sessions.childId})`,
  sessionId: sessions.id,
}

/** A child's device has one sign-in, so joining again takes over the earlier one. */
export async function insertSession(
  store: Store,
  owner: SessionOwner,
  refreshToken: string,
  now: Date,
): Promise<Actor> {
  const tokens = {
    chainHash: store.keys.hash('chain', chainOf(refreshToken)),
    refreshHash: store.keys.hash('refresh', refreshToken),
    lastUsedAt: now,
  }
  const rows = await store.db
    .insert(sessions)
    .values({ ...owner, ...tokens, createdAt: now })
    .onConflictDoUpdate({
      target: [sessions.childId, sessions.deviceId],
      set: { handedOverBy: null, ...owner, ...tokens },
    })
    .returning(actorColumns)
  return only(rows)
}

const signInById = prepared((db) =>
  db
    .select({ ...actorColumns, family: selectJoinedAsJson(families, families.id) })
    .from(sessions)
    .leftJoin(parents, eq(parents.id, sessions.parentId))
    .leftJoin(children, eq(children.id, sessions.childId))
    .leftJoin(families, eq(families.id, sql`coalesce(${parents.familyId}, ${children.familyId})`))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
)

export async function findSignIn(
  store: Store,
  sessionId: string,
): Promise<{ actor: Actor; membership: OpenFamily | null } | undefined> {
  const [row] = await signInById(store).execute({ sessionId })
  if (!row) return undefined
  const { family, ...actor } = row
  return { actor, membership: family && openFamily(store, family) }
}

/** Finds a sign-in by any refresh token that it ever had. */
export async function lockSessionOf(
  store: Store,
  refreshToken: string,
): Promise<{ actor: Actor; lastUsedAt: Date; isNewest: (token: string) => boolean } | undefined> {
  const [row] = await store.db
    .select({ ...actorColumns, lastUsedAt: sessions.lastUsedAt, refreshHash: sessions.refreshHash })
    .from(sessions)
    .where(eq(sessions.chainHash, store.keys.hash('chain', chainOf(refreshToken))))
    .for('update')
  if (!row) return undefined
  const { lastUsedAt, refreshHash, ...actor } = row
  return {
    actor,
    lastUsedAt,
    isNewest: (token) => refreshHash.equals(store.keys.hash('refresh', token)),
  }
}

export async function renewSession(
  store: Store,
  sessionId: string,
  refreshToken: string,
  now: Date,
): Promise<void> {
  await store.db
    .update(sessions)
    .set({ refreshHash: store.keys.hash('refresh', refreshToken), lastUsedAt: now })
    .where(eq(sessions.id, sessionId))
}

/** Also ends the join code that the device used, which it could otherwise repeat. */
export async function deleteSession(store: Store, sessionId: string): Promise<void> {
  const [ended] = await store.db
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning({ memberId: actorColumns.id, deviceId: sessions.deviceId })
  if (!ended) return
  await publishSignOut(store, ended.memberId)
  if (!ended.deviceId) return
  await store.db
    .delete(joinCodes)
    .where(and(eq(joinCodes.childId, ended.memberId), eq(joinCodes.deviceId, ended.deviceId)))
}

export async function deleteSessionsIdleSince(store: Store, instant: Date): Promise<void> {
  await store.db.delete(sessions).where(lte(sessions.lastUsedAt, instant))
}

/** Ends all of a parent's or a child's sign-ins, or all but one. */
export async function deleteSessionsOf(
  store: Store,
  owner: { parentId: string } | { childId: string },
  exceptSessionId?: string,
): Promise<void> {
  await store.db
    .delete(sessions)
    .where(
      and(
        'parentId' in owner
          ? eq(sessions.parentId, owner.parentId)
          : eq(sessions.childId, owner.childId),
        exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
      ),
    )
  await publishSignOut(store, 'parentId' in owner ? owner.parentId : owner.childId)
}

/** The most recently used first. */
export function listDevices(store: Store, childId: string): Promise<Device[]> {
  const { deviceKind, handedOverBy, lastUsedAt, createdAt } = sessions
  return store.db
    .select({
      deviceId: sql<string>`${sessions.deviceId}`,
      deviceKind,
      handedOverBy,
      lastUsedAt,
      createdAt,
    })
    .from(sessions)
    .where(eq(sessions.childId, childId))
    .orderBy(desc(lastUsedAt))
}

export async function findDeviceSessionId(
  store: Store,
  childId: string,
  deviceId: string,
): Promise<string | undefined> {
  const [row] = await store.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.childId, childId), eq(sessions.deviceId, deviceId)))
  return row?.id
}
