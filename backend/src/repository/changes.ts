import { sql } from 'drizzle-orm'
import type { Store } from './store'

const CHANNEL = 'family_changes'

export interface FamilyChange {
  familyId: string
  /** The children whose data changed. */
  childIds: string[]
}

export async function publishChange(store: Store, change: FamilyChange): Promise<void> {
  await store.db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(change)})`)
}
