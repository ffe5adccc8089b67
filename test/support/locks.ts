import type { TestServer } from './test-server'

export async function countLockWaiters(server: TestServer): Promise<number> {
  const rows = await server.sql(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  )
  return rows.length
}

/** Holds the row locks of `table` while `work` runs. */
export async function withRowLocks(server: TestServer, table: string, work: () => Promise<void>) {
  const client = await server.runtime.database.pool.connect()
  try {
    await client.query('begin')
    await client.query(`select from ${table} for no key update`)
    await work()
  } finally {
    await client.query('rollback')
    client.release()
  }
}
