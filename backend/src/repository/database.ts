import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import type { Pool, PoolClient } from 'pg'
import type { Logger } from 'pino'
import type { Keyring } from '../crypto/keyring'
import type { MasterKeys } from '../crypto/master-keys'
import { MIGRATIONS_DIRECTORY } from '../paths'
import { getApplicationName, loadKeyring } from './master-key'
import { PipelinedPool } from './pipelined-pool'

export interface Database {
  pool: Pool
  db: NodePgDatabase
  keys: Keyring
}

const MIGRATION_LOCK = 7_410_001
const CONFIG = { casing: 'snake_case' } as const

/** Connects, migrates, and checks the master key. */
export async function openDatabase(
  url: string,
  masterKeys: MasterKeys,
  logger: Logger,
): Promise<Database> {
  const pool = new PipelinedPool({
    connectionString: url,
    application_name: getApplicationName(masterKeys.master),
    connectionTimeoutMillis: 10_000,
    // A new connection must prepare and plan every statement again.
    idleTimeoutMillis: 600_000,
    // After a network partition, the probes fail this server's queries and the timeout frees its locks.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    idle_in_transaction_session_timeout: 120_000,
  })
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
    return { pool, db, keys: await loadKeyring(db, masterKeys) }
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

export async function closeDatabase({ pool }: Database): Promise<void> {
  // `end` abandons callers that still wait for a connection, such as the job queue recording its
  // last job. The pool serves callers in order, so after this query none is left.
  await Promise.allSettled([ping(pool)])
  await pool.end()
}
