import { sql } from 'drizzle-orm'
import type { Store } from './store'

/** A job carries no data: it finds its work in the tables, so losing one loses nothing. */
export type JobName = 'sweep' | 'deliver_mail'

/** Inside a transaction, the job starts only if that commits. */
export async function addJob(store: Store, name: JobName): Promise<void> {
  await store.db.execute(sql`select from graphile_worker.add_job(${name}, max_attempts => 1)`)
}
