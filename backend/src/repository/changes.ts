import { EventEmitter, once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'drizzle-orm'
import { Client } from 'pg'
import type { Logger } from 'pino'
import { prepared, type Store } from './store'

const CHANNEL = 'family_changes'
const RECONNECT_MS = 1000

export interface FamilyChange {
  familyId: string
  /** The children whose data changed. */
  childIds: string[]
}

type Message = FamilyChange | { memberId: string }

export interface ChangeFeed {
  /** `gap` means that the feed was down for a while, so anything may have happened. */
  subscribe: (
    to: { familyId: string; memberId: string },
    listener: (news: FamilyChange | 'signOut' | 'gap') => void,
  ) => () => void
  closed: AbortSignal
  close: () => Promise<void>
}

const notification = prepared((db) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`json_array_elements_text(${sql.placeholder('messages')}) as payload`),
)

async function publish(store: Store, messages: Message[]): Promise<void> {
  await notification(store).execute({ messages: JSON.stringify(messages) })
}

export function publishChanges(store: Store, changes: FamilyChange[]): Promise<void> {
  return publish(store, changes)
}

/** Has a member's open streams check their sign-ins. Inside a transaction, it waits for the commit. */
export function publishSignOut(store: Store, memberId: string): Promise<void> {
  return publish(store, [{ memberId }])
}

/** Hears what every server publishes, on one connection outside the pool. */
export async function openChangeFeed(databaseUrl: string, logger: Logger): Promise<ChangeFeed> {
  const subscribers = new EventEmitter().setMaxListeners(0)
  const closing = new AbortController()
  const { signal } = closing

  async function connect(): Promise<Client> {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      // This connection only listens, so without probes it would never notice a dead link.
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    })
    client.on('error', (err) => logger.warn({ err }, 'change feed lost'))
    client.on('notification', ({ payload = '' }) => {
      const message = JSON.parse(payload) as Message
      if ('memberId' in message) subscribers.emit(message.memberId, 'signOut')
      else subscribers.emit(message.familyId, message)
    })
    await client.connect()
    await client.query(`listen ${CHANNEL}`)
    return client
  }

  async function stayConnected(first: Client): Promise<void> {
    let client: Client | undefined = first
    for (;;) {
      if (client) await Promise.allSettled([once(client, 'end', { signal })])
      await Promise.allSettled([client?.end(), sleep(RECONNECT_MS, undefined, { signal })])
      if (signal.aborted) return
      client = await connect().catch(() => undefined)
      if (client) subscribers.emit('gap', 'gap')
    }
  }

  const listening = stayConnected(await connect())
  return {
    subscribe({ familyId, memberId }, listener): () => void {
      const topics = [familyId, memberId, 'gap']
      for (const topic of topics) subscribers.on(topic, listener)
      return () => topics.forEach((topic) => subscribers.off(topic, listener))
    },
    closed: signal,
    close(): Promise<void> {
      closing.abort()
      subscribers.emit('gap', 'gap')
      return listening
    },
  }
}
