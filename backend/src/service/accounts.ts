import type { ProfileInput, SignInInput, SignUpInput } from '@tidyjar/api/inputs/auth'
import type { Language } from '@tidyjar/i18n'
import { hashSecret, secretMatches } from '../crypto/secrets'
import { notFound, Refusal } from '../domain/refusal'
import {
  findParent,
  findParentByEmail,
  insertParent,
  lockParent,
  updateParent,
  type Parent,
} from '../repository/parents'
import type { AccountContext } from './access'
import { recheckAccess } from './access-recheck'
import { viewParent, type ParentView } from './co-parents'
import type { Context } from './context'
import { startSession, type SignIn } from './sessions'
import { transact } from './transaction'

export async function signUp(
  context: Context,
  { password, ...profile }: SignUpInput,
): Promise<SignIn> {
  const passwordHash = await hashSecret(password)
  return transact(context, async (inner) => {
    const parent = await insertParent(inner, {
      ...profile,
      passwordHash,
      language: inner.language,
      createdAt: inner.now,
    })
    if (!parent) throw new Refusal('conflict', 'auth.errors.EMAIL_TAKEN', { field: 'email' })
    return startSession(inner, { parentId: parent.id })
  })
}

export async function signIn(context: Context, { email, password }: SignInInput): Promise<SignIn> {
  const parent = await findParentByEmail(context, email)
  const matches = await secretMatches(parent?.passwordHash, password)
  const refusal = new Refusal('unauthenticated', 'auth.errors.INVALID_CREDENTIALS')
  if (!parent || !matches) throw refusal
  return transact(context, async (inner) => {
    // A reset during the slow check above must not leave a sign-in by the old password behind.
    if ((await lockParent(inner, parent.id))?.passwordHash !== parent.passwordHash) throw refusal
    await updateParent(inner, parent.id, { language: inner.language })
    return startSession(inner, { parentId: parent.id })
  })
}

/** Guards a weighty action. A wrong password is no 401, which the app takes for an old token. */
export async function checkPassword(context: AccountContext, password: string): Promise<void> {
  const parent = await findParent(context, context.actor.id)
  if (await secretMatches(parent?.passwordHash, password)) return
  throw new Refusal('forbidden', 'auth.errors.WRONG_PASSWORD', { field: 'password' })
}

export async function lockCaller(context: AccountContext): Promise<Parent> {
  const parent = await lockParent(context, context.actor.id)
  await recheckAccess(context)
  return parent ?? notFound()
}

export type AccountView = ParentView & Pick<Parent, 'language'>

export async function viewAccount(context: AccountContext): Promise<AccountView> {
  const parent = (await findParent(context, context.actor.id)) ?? notFound()
  return { ...viewParent(parent, context.membership?.family), language: parent.language }
}

export function setAccountLanguage(context: AccountContext, language: Language): Promise<void> {
  return updateParent(context, context.actor.id, { language })
}

export async function editProfile(
  context: AccountContext,
  profile: ProfileInput,
): Promise<AccountView> {
  await updateParent(context, context.actor.id, profile)
  return viewAccount(context)
}
