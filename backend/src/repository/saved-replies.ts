import { deserialize, serialize } from 'node:v8'
import { and, arrayContains, eq, inArray, lte, or, sql } from 'drizzle-orm'
import { seal, unseal } from '../crypto/cipher'
import { savedReplies } from './schema/system'
import { only, prepared, type Store } from './store'

export interface KeyedRequest {
  memberId: string
  idempotencyKey: string
  /** What makes two requests the same one. */
  content: string
}

const { placeholder } = sql
const isRequest = and(
  eq(savedReplies.memberId, placeholder('memberId')),
  eq(savedReplies.idempotencyKey, placeholder('idempotencyKey')),
)

const reservation = prepared((db) =>
  db
    .insert(savedReplies)
    .values({
      memberId: placeholder('memberId'),
      idempotencyKey: placeholder('idempotencyKey'),
      requestHash: placeholder('requestHash'),
      createdAt: placeholder('now'),
    })
    .onConflictDoNothing(),
)
const earlierUse = prepared((db) => db.select().from(savedReplies).where(isRequest))
const completion = prepared((db) =>
  db
    .update(savedReplies)
    .set({ reply: sql`${placeholder('reply')}`, childIds: sql`${placeholder('childIds')}` })
    .where(isRequest),
)

/** Reserves the key, or tells of its earlier use. A twin request waits here for the first to end. */
export async function reserveKey(
  store: Store,
  request: KeyedRequest,
  now: Date,
): Promise<{ sameContent: boolean; saved: { reply: unknown } | null } | undefined> {
  const requestHash = store.keys.hash('request', request.content)
  const reserved = await reservation(store).execute({ ...request, requestHash, now })
  if (reserved.rowCount === 1) return undefined
  const row = only(await earlierUse(store).execute({ ...request }))
  return {
    sameContent: row.requestHash.equals(requestHash),
    saved: row.reply && { reply: deserialize(unseal(store.keys.accounts, row.reply)) },
  }
}

export async function saveReply(
  store: Store,
  request: KeyedRequest,
  reply: unknown,
  childIds: string[],
): Promise<void> {
  // Unlike JSON, this format brings dates back as dates.
  await completion(store).execute({
    ...request,
    childIds,
    reply: seal(store.keys.accounts, serialize(reply)),
  })
}

export async function deleteRepliesBefore(store: Store, instant: Date): Promise<void> {
  await store.db.delete(savedReplies).where(lte(savedReplies.createdAt, instant))
}

export async function deleteRepliesOf(store: Store, memberIds: string[]): Promise<void> {
  await store.db.delete(savedReplies).where(inArray(savedReplies.memberId, memberIds))
}

/**
 * Empties these members' replies that may speak of the child. One that names no child is about the
 * whole family, so it goes too. The keys stay, or a repeated request would be carried out again.
 */
export async function eraseRepliesAbout(
  store: Store,
  childId: string,
  memberIds: string[],
): Promise<void> {
  const { childIds, memberId } = savedReplies
  await store.db
    .update(savedReplies)
    .set({ reply: null, childIds: sql`array_remove(${childIds}, ${childId})` })
    .where(
      and(
        inArray(memberId, memberIds),
        or(arrayContains(childIds, [childId]), sql`${childIds} = '{}'`),
      ),
    )
}
