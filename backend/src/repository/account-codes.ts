import { and, eq, gt, lte, sql } from 'drizzle-orm'
import { seal, unseal } from '../crypto/cipher'
import { accountCodes } from './schema/accounts'
import type { Store } from './store'

export interface AccountCode {
  parentId: string
  purpose: typeof accountCodes.$inferSelect.purpose
  code: string
}

function hashCode(store: Store, { parentId, purpose, code }: AccountCode): Buffer {
  return store.keys.hash(`${purpose}-code`, parentId + code)
}

export async function replaceAccountCode(
  store: Store,
  code: AccountCode,
  terms: { sentTo: string; triesLeft: number; expiresAt: Date },
): Promise<void> {
  const fresh = {
    ...terms,
    sentTo: seal(store.keys.accounts, terms.sentTo),
    codeHash: hashCode(store, code),
  }
  await store.db
    .insert(accountCodes)
    .values({ parentId: code.parentId, purpose: code.purpose, ...fresh })
    .onConflictDoUpdate({ target: [accountCodes.parentId, accountCodes.purpose], set: fresh })
}

/** Uses up one try, in one statement, so that guesses sent at once all count. */
export async function spendCodeTry(
  store: Store,
  typed: AccountCode,
  now: Date,
): Promise<{ matches: boolean; sentTo: string } | undefined> {
  const [row] = await store.db
    .update(accountCodes)
    .set({ triesLeft: sql`${accountCodes.triesLeft} - 1` })
    .where(
      and(
        eq(accountCodes.parentId, typed.parentId),
        eq(accountCodes.purpose, typed.purpose),
        gt(accountCodes.triesLeft, 0),
        gt(accountCodes.expiresAt, now),
      ),
    )
    .returning()
  if (!row) return undefined
  return {
    matches: row.codeHash.equals(hashCode(store, typed)),
    sentTo: unseal(store.keys.accounts, row.sentTo).toString(),
  }
}

export async function deleteAccountCodes(store: Store, parentId: string): Promise<void> {
  await store.db.delete(accountCodes).where(eq(accountCodes.parentId, parentId))
}

export async function deleteAccountCodesExpiredBy(store: Store, instant: Date): Promise<void> {
  await store.db.delete(accountCodes).where(lte(accountCodes.expiresAt, instant))
}
