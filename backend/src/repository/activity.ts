import type { ActivityKind } from '@tidyjar/api/inputs/activity'
import { activity } from './schema/activity'
import { sealText, type FamilyStore } from './store'

export interface Deed {
  kind: ActivityKind
  childId?: string
  /** What it was done to, in the family's words: a task's title, a note. */
  subject?: string
  amountCents?: number
}

export async function insertActivity(
  store: FamilyStore,
  deed: Deed,
  actorId: string | null,
  createdAt: Date,
): Promise<void> {
  await store.db.insert(activity).values({
    ...deed,
    familyId: store.familyId,
    subject: sealText(store, deed.subject),
    actorId,
    createdAt,
  })
}
