import { and, asc, eq } from 'drizzle-orm'
import { seal, unseal } from '../crypto/cipher'
import { parents } from './schema/families'
import { queuedMail, savedReplies } from './schema/system'
import type { FamilyStore, Store } from './store'

type ParentRow = typeof parents.$inferSelect

export type Parent = Omit<ParentRow, 'emailHash' | 'email' | 'displayName'> & {
  email: string
  displayName: string
}

function openParent({ keys }: Store, { emailHash: _, ...row }: ParentRow): Parent {
  return {
    ...row,
    email: unseal(keys.accounts, row.email).toString(),
    displayName: unseal(keys.accounts, row.displayName).toString(),
  }
}

/** Gives nothing if the address already has an account. */
export async function insertParent(
  store: Store,
  parent: Pick<Parent, 'email' | 'displayName' | 'passwordHash' | 'language' | 'createdAt'>,
): Promise<Parent | undefined> {
  const [row] = await store.db
    .insert(parents)
    .values({
      ...parent,
      emailHash: store.keys.hash('email', parent.email),
      email: seal(store.keys.accounts, parent.email),
      displayName: seal(store.keys.accounts, parent.displayName),
    })
    .onConflictDoNothing()
    .returning()
  return row && openParent(store, row)
}

export async function findParentByEmail(store: Store, email: string): Promise<Parent | undefined> {
  const [row] = await store.db
    .select()
    .from(parents)
    .where(eq(parents.emailHash, store.keys.hash('email', email)))
  return row && openParent(store, row)
}

export async function findParent(store: Store, id: string): Promise<Parent | undefined> {
  const [row] = await store.db.select().from(parents).where(eq(parents.id, id))
  return row && openParent(store, row)
}

export async function lockParent(store: Store, id: string): Promise<Parent | undefined> {
  const [row] = await store.db.select().from(parents).where(eq(parents.id, id)).for('no key update')
  return row && openParent(store, row)
}

export async function listParents(store: FamilyStore): Promise<Parent[]> {
  const rows = await store.db
    .select()
    .from(parents)
    .where(eq(parents.familyId, store.familyId))
    .orderBy(asc(parents.createdAt))
  return rows.map((row) => openParent(store, row))
}

export async function setParentFamily(
  store: Store,
  id: string,
  familyId: string | null,
): Promise<void> {
  await store.db.update(parents).set({ familyId }).where(eq(parents.id, id))
}

/** Also drops the unsent mail and the saved replies in which the parent could still read of the family. */
export async function detachParent(store: FamilyStore, id: string): Promise<void> {
  await setParentFamily(store, id, null)
  await store.db.delete(savedReplies).where(eq(savedReplies.memberId, id))
  await store.db
    .delete(queuedMail)
    .where(and(eq(queuedMail.familyId, store.familyId), eq(queuedMail.parentId, id)))
}
