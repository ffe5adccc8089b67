import type { PasswordChangeInput, ResetInput } from '@tidyjar/api/inputs/auth'
import { hashSecret } from '../crypto/secrets'
import { Refusal } from '../domain/refusal'
import { deleteAccountCodes, spendCodeTry } from '../repository/account-codes'
import { findParentByEmail, lockParent, updateParent, type Parent } from '../repository/parents'
import type { AccountContext } from './access'
import { mailAccount, mailAccountCode } from './account-codes'
import { checkPassword, lockCaller } from './accounts'
import type { Context } from './context'
import { endSessionsOf, startSession, type SignIn } from './sessions'
import { transact } from './transaction'

/** Whoever knew the old password loses every sign-in but the caller's, and every code. */
async function setPassword(context: Context, parent: Parent, passwordHash: string): Promise<void> {
  await updateParent(context, parent.id, { passwordHash })
  await endSessionsOf(context, parent.id, context.actor?.sessionId)
  await deleteAccountCodes(context, parent.id)
  await mailAccount(context, parent, 'passwordChanged')
}

export async function changePassword(
  context: AccountContext,
  { password, newPassword }: PasswordChangeInput,
): Promise<void> {
  await checkPassword(context, password)
  const passwordHash = await hashSecret(newPassword)
  await transact(context, async (inner) =>
    setPassword(inner, await lockCaller(inner), passwordHash),
  )
}

/** Answers the same whether or not the address has an account. */
export function requestReset(context: Context, email: string): Promise<void> {
  return transact(context, async (inner) => {
    const parent = await findParentByEmail(inner, email)
    if (parent) await mailAccountCode(inner, parent, 'reset')
  })
}

export async function resetPassword(
  context: Context,
  { email, code, newPassword }: ResetInput,
): Promise<SignIn> {
  const passwordHash = await hashSecret(newPassword)
  const signIn = await transact(context, async (inner) => {
    const found = await findParentByEmail(inner, email)
    const parent = found && (await lockParent(inner, found.id))
    if (!parent) return undefined
    const typed = { parentId: parent.id, purpose: 'reset', code } as const
    const mailed = await spendCodeTry(inner, typed, inner.now)
    if (!mailed?.matches || mailed.sentTo !== parent.email) return undefined
    await setPassword(inner, parent, passwordHash)
    return startSession(inner, { parentId: parent.id })
  })
  // Thrown after the commit, so that the try counts. One answer for every cause reveals no account.
  if (!signIn) throw new Refusal('invalid', 'account.errors.INVALID_RESET_CODE', { field: 'code' })
  return signIn
}
