import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { newKey } from '@tidyjar/backend/crypto/cipher'
import { createLogger } from '@tidyjar/backend/logger'
import { createFolderStore } from '@tidyjar/backend/media/folder-store'
import { Client as PostgresClient } from 'pg'
import { onTestFinished } from 'vitest'
import { startDevServer } from '../../dev/server/dev-server'
import { databaseUrl, dropDatabase } from '../../dev/server/postgres'
import type { TestServer } from './test-server'

/** Opens a connection that lasts until the test ends. */
export async function connectToDatabase(url: string) {
  const client = new PostgresClient({ connectionString: url, application_name: 'test' })
  await client.connect()
  onTestFinished(() => client.end())
  return client
}

/**
 * Fills a new database through a dev server, and stops that server. Returns what `seed` returns,
 * and the `env` that starts a production server on the same data.
 */
export async function seedDatabase<Seeded>(seed: (server: TestServer) => Promise<Seeded>) {
  const databaseName = `tidyjar_test_${crypto.randomUUID().slice(0, 8)}`
  const masterKey = newKey()
  const env = {
    DATABASE_URL: databaseUrl(databaseName),
    MASTER_KEY: masterKey.secret.toString('base64'),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'tidyjar-media-')),
  }
  onTestFinished(async () => {
    await dropDatabase(env.DATABASE_URL)
    await rm(env.MEDIA_DIR, { recursive: true })
  })
  const server = await startDevServer({
    port: 0,
    host: '127.0.0.1',
    databaseUrl: env.DATABASE_URL,
    masterKey,
    mediaStore: createFolderStore(env.MEDIA_DIR),
    logger: createLogger('error'),
    publicUrl: 'https://tidyjar.test',
  })
  const seeded = await seed(server as TestServer).finally(server.stop)
  const database = await connectToDatabase(env.DATABASE_URL)
  /** Terminates the servers' connections to this database, and to no other. */
  const terminateConnections = () =>
    database.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and application_name <> 'test'`)
  return { ...seeded, env, database, databaseName, terminateConnections }
}

export async function countBlockedQueries(database: PostgresClient) {
  const { rowCount } = await database.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  )
  return rowCount
}
