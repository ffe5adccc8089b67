import { asc, eq } from 'drizzle-orm'
import { DatabaseError } from 'pg'
import { seal, unseal } from '../crypto/cipher'
import { parents } from './schema/families'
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

function sealEmail({ keys }: Store, email: string): Pick<ParentRow, 'email' | 'emailHash'> {
  return { email: seal(keys.accounts, email), emailHash: keys.hash('email', email) }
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
      ...sealEmail(store, parent.email),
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

export async function updateParent(
  store: Store,
  id: string,
  patch: Partial<Pick<Parent, 'displayName' | 'passwordHash' | 'language'>>,
): Promise<void> {
  const displayName = patch.displayName ? seal(store.keys.accounts, patch.displayName) : undefined
  await store.db
    .update(parents)
    .set({ ...patch, displayName })
    .where(eq(parents.id, id))
}

/** Says no if the address has another account. The transaction must then be undone. */
export async function setParentEmail(store: Store, id: string, email: string): Promise<boolean> {
  try {
    await store.db.update(parents).set(sealEmail(store, email)).where(eq(parents.id, id))
    return true
  } catch (error) {
    const cause = error instanceof Error && error.cause
    if (cause instanceof DatabaseError && cause.constraint === 'parents_email') return false
    throw error
  }
}
