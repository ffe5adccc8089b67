import { and, asc, eq, lte } from 'drizzle-orm'
import { invites } from './schema/invites'
import { only, openText, sealText, type FamilyStore, type Store } from './store'

export interface Invite {
  id: string
  email: string
  expiresAt: Date
}

function hashCode(store: Store, code: string, email: string): Buffer {
  return store.keys.hash('invite', `${code} ${email}`)
}

export async function insertInvite(
  store: FamilyStore,
  email: string,
  code: string,
  expiresAt: Date,
): Promise<Invite> {
  const rows = await store.db
    .insert(invites)
    .values({
      familyId: store.familyId,
      email: sealText(store, email),
      codeHash: hashCode(store, code, email),
      expiresAt,
    })
    .returning({ id: invites.id })
  return { ...only(rows), email, expiresAt }
}

export async function listInvites(store: FamilyStore): Promise<Invite[]> {
  const rows = await store.db
    .select({ id: invites.id, email: invites.email, expiresAt: invites.expiresAt })
    .from(invites)
    .where(eq(invites.familyId, store.familyId))
    .orderBy(asc(invites.expiresAt))
  return rows.map((row) => ({ ...row, email: openText(store, row.email) }))
}

export async function findInvite(
  store: Store,
  code: string,
  email: string,
): Promise<{ familyId: string; expiresAt: Date } | undefined> {
  const [row] = await store.db
    .select({ familyId: invites.familyId, expiresAt: invites.expiresAt })
    .from(invites)
    .where(eq(invites.codeHash, hashCode(store, code, email)))
  return row
}

/** Deletes all the family's invites, or only the one named. Says whether there was any. */
export async function deleteInvites(store: FamilyStore, id?: string): Promise<boolean> {
  const { rowCount } = await store.db
    .delete(invites)
    .where(and(eq(invites.familyId, store.familyId), id ? eq(invites.id, id) : undefined))
  return Boolean(rowCount)
}

export async function deleteInvitesExpiredBy(store: Store, instant: Date): Promise<void> {
  await store.db.delete(invites).where(lte(invites.expiresAt, instant))
}
