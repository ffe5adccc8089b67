import { readAccessToken } from '../crypto/tokens'
import { notFound, Refusal } from '../domain/refusal'
import { childExists } from '../repository/children'
import type { OpenFamily } from '../repository/families'
import { findSignIn, type Actor } from '../repository/sessions'
import { withFamily, type Context, type FamilyContext } from './context'

// A use case says who may call it by the type of its context. Only this file makes these types.

export type SignedInContext = Context & { actor: Actor; membership: OpenFamily | null }
/** A parent, with or without a family. */
export type AccountContext = SignedInContext & { actor: { role: 'parent' } }
export type MemberContext = SignedInContext & FamilyContext
export type ParentContext = AccountContext & FamilyContext
export type ChildContext = MemberContext & { actor: { role: 'child' } }

function hasRole<Role extends Actor['role']>(
  context: SignedInContext,
  role: Role,
): context is SignedInContext & { actor: { role: Role } } {
  return context.actor.role === role
}

export async function authenticate(
  context: Context,
  accessToken: string,
): Promise<SignedInContext> {
  const sessionId = readAccessToken(context.keys, accessToken, context.now)
  const signIn = sessionId && (await findSignIn(context, sessionId))
  if (!signIn) throw new Refusal('unauthenticated', 'common.errors.UNAUTHENTICATED')
  return { ...context, ...signIn }
}

export function asAccount(context: SignedInContext): AccountContext {
  if (!hasRole(context, 'parent')) throw new Refusal('forbidden', 'common.errors.PARENTS_ONLY')
  return context
}

export function asMember<Caller extends SignedInContext>(context: Caller): Caller & FamilyContext {
  if (!context.membership) throw new Refusal('missing', 'common.errors.NO_FAMILY')
  return withFamily(context, context.membership)
}

export function asParent(context: SignedInContext): ParentContext {
  return asMember(asAccount(context))
}

export function asChild(context: SignedInContext): ChildContext {
  if (!hasRole(context, 'child')) throw new Refusal('forbidden', 'common.errors.CHILDREN_ONLY')
  return asMember(context)
}

/** For a row already found in the caller's family: a sibling's is as good as absent. */
export function isVisible({ actor }: MemberContext, row: { childId: string }): boolean {
  return actor.role === 'parent' || actor.id === row.childId
}

/** Answers 404 for a sibling's id, and for another family's. */
export async function checkChildVisible(context: MemberContext, childId: string): Promise<void> {
  const visible =
    context.actor.role === 'child'
      ? context.actor.id === childId
      : await childExists(context, childId)
  if (!visible) notFound()
}
