import { and, asc, eq, lte, sql } from 'drizzle-orm'
import { seal, unseal } from '../crypto/cipher'
import type { Mail } from '../mail/mailer'
import { queuedMail } from './schema/system'
import type { FamilyStore, Store } from './store'

/** Deleting any of these deletes the mail. */
export interface MailSubjects {
  familyId?: string
  parentId?: string
  childId?: string
}

function sealMail(store: Store, mail: Mail): Buffer {
  return seal(store.keys.accounts, JSON.stringify(mail))
}

function openMail(store: Store, content: Buffer): Mail {
  return JSON.parse(unseal(store.keys.accounts, content).toString()) as Mail
}

export async function insertMail(
  store: Store,
  mail: Mail,
  about: MailSubjects,
  sendAt: Date,
): Promise<void> {
  await store.db.insert(queuedMail).values({ ...about, content: sealMail(store, mail), sendAt })
}

export async function lockDueMail(
  store: Store,
  now: Date,
): Promise<{ id: number; attempts: number; mail: Mail } | undefined> {
  const [row] = await store.db
    .select()
    .from(queuedMail)
    .where(lte(queuedMail.sendAt, now))
    .orderBy(asc(queuedMail.sendAt), asc(queuedMail.id))
    .limit(1)
    .for('update', { skipLocked: true })
  return row && { ...row, mail: openMail(store, row.content) }
}

export async function postponeMail(store: Store, id: number, sendAt: Date): Promise<void> {
  await store.db
    .update(queuedMail)
    .set({ sendAt, attempts: sql`${queuedMail.attempts} + 1` })
    .where(eq(queuedMail.id, id))
}

export async function deleteMail(store: Store, id: number): Promise<void> {
  await store.db.delete(queuedMail).where(eq(queuedMail.id, id))
}

export async function deleteFamilyMailTo(store: FamilyStore, parentId: string): Promise<void> {
  await store.db
    .delete(queuedMail)
    .where(and(eq(queuedMail.familyId, store.familyId), eq(queuedMail.parentId, parentId)))
}

export async function readdressMail(store: Store, parentId: string, to: string): Promise<void> {
  const waiting = await store.db.select().from(queuedMail).where(eq(queuedMail.parentId, parentId))
  for (const { id, content } of waiting) {
    await store.db
      .update(queuedMail)
      .set({ content: sealMail(store, { ...openMail(store, content), to }) })
      .where(eq(queuedMail.id, id))
  }
}
