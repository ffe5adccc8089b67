import { Pool } from 'pg'

export interface MovableClock {
  now: () => Date
  /** The clock runs on from there. */
  moveTo: (instant: Date) => void
  save: () => Promise<void>
  close: () => Promise<void>
}

/** The offset is kept in the database, so that a restart doesn't put the data in the future. */
export async function openMovableClock(databaseUrl: string): Promise<MovableClock> {
  const pool = new Pool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 1000 })
  // An idle connection that drops is simply replaced.
  pool.on('error', () => undefined)
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('dev.clock'));
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::float8 as offset_ms`)
  const saved = await pool.query<{ offset_ms: number }>('select offset_ms from dev.clock')
  let offsetMs = saved.rows[0]?.offset_ms ?? 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    moveTo(instant): void {
      offsetMs = instant.getTime() - Date.now()
    },
    async save(): Promise<void> {
      await pool.query('update dev.clock set offset_ms = $1', [offsetMs])
    },
    close: () => pool.end(),
  }
}
