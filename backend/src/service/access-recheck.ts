import { Refusal } from '../domain/refusal'
import type { OpenFamily } from '../repository/families'
import { findSignIn } from '../repository/sessions'
import type { Context } from './context'

/** Throws if the session or the `membership` that authenticated the request has ended since. */
export async function recheckAccess(
  context: Context & { membership?: OpenFamily | null },
): Promise<void> {
  const { actor, membership } = context
  if (!actor) return
  const signIn = await findSignIn(context, actor.sessionId)
  if (!signIn) throw new Refusal('unauthenticated', 'common.errors.UNAUTHENTICATED')
  if (membership && signIn.membership?.familyId !== membership.familyId)
    throw new Refusal('missing', 'common.errors.NO_FAMILY')
}
