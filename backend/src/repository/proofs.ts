import { and, eq } from 'drizzle-orm'
import { proofs } from './schema/proofs'
import type { FamilyStore } from './store'

export async function findProof(
  store: FamilyStore,
  id: string,
): Promise<typeof proofs.$inferSelect | undefined> {
  const [row] = await store.db
    .select()
    .from(proofs)
    .where(and(eq(proofs.familyId, store.familyId), eq(proofs.id, id)))
  return row
}
