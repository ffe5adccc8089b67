import { eq } from 'drizzle-orm'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Pool, type PoolClient } from 'pg'
import type { Logger } from 'pino'
import { newKey, unwrapKey, wrapKey, type VersionedKey } from '../crypto/cipher'
import { createKeyring, type Keyring } from '../crypto/keyring'
import { MIGRATIONS_DIRECTORY } from '../paths'
import { serverKey } from './schema/system'
import { only } from './store'

export interface Database {
  pool: Pool
  db: NodePgDatabase
  keys: Keyring
}

const MIGRATION_LOCK = 7_410_001
const CONFIG = { casing: 'snake_case' } as const

async function loadKeyring(db: NodePgDatabase, master: VersionedKey): Promise<Keyring> {
  await db
    .insert(serverKey)
    .values({ wrappedKey: wrapKey(master, newKey()) })
    .onConflictDoNothing()
  const { wrappedKey } = only(
    await db.select().from(serverKey).where(eq(serverKey.singleton, true)),
  )
  try {
    return await createKeyring(master, unwrapKey(master, wrappedKey))
  } catch (cause) {
    throw new Error('MASTER_KEY is not the key that this database is sealed with.', { cause })
  }
}

/** Connects, migrates, and checks the master key. */
export async function openDatabase(
  url: string,
  master: VersionedKey,
  logger: Logger,
): Promise<Database> {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 10_000 })
  // Without listeners, a dropped connection would end the process.
  const handleError = (err: Error): void => logger.warn({ err }, 'database connection lost')
  pool.on('error', handleError).on('connect', (client) => client.on('error', handleError))
  try {
    const client = await pool.connect()
    try {
      // Servers that start together take turns. Closing the connection frees the lock.
      await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
      await migrate(drizzle(client, CONFIG), { migrationsFolder: MIGRATIONS_DIRECTORY })
    } finally {
      client.release(true)
    }
    const db = drizzle(pool, CONFIG)
    return { pool, db, keys: await loadKeyring(db, master) }
  } catch (error) {
    await pool.end()
    throw error
  }
}

// Prepared queries belong to a Drizzle instance, so each connection keeps one for its lifetime.
const instances = new WeakMap<PoolClient, NodePgDatabase>()

export async function inTransaction<Result>(
  pool: Pool,
  work: (db: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  const db = instances.get(client) ?? drizzle(client, CONFIG)
  instances.set(client, db)
  try {
    return await db.transaction(() => work(db))
  } finally {
    client.release()
  }
}

export async function ping(pool: Pool): Promise<void> {
  await pool.query('select 1')
}
