import { after, DAY_MS } from '@tidyjar/dates'
import { firstRefreshToken, nextRefreshToken, signAccessToken } from '../crypto/tokens'
import { Refusal } from '../domain/refusal'
import { publishSignOut } from '../repository/changes'
import { deleteHandOverSessions } from '../repository/devices'
import { deleteAttemptsBefore } from '../repository/join-codes'
import { deleteRepliesBefore } from '../repository/saved-replies'
import {
  deleteSession,
  deleteSessionsIdleSince,
  deleteSessionsOf,
  insertSession,
  lockSessionOf,
  renewSession,
  type Actor,
  type SessionOwner,
} from '../repository/sessions'
import type { AccountContext, SignedInContext } from './access'
import type { Context } from './context'
import { transact } from './transaction'

const IDLE_MS = 90 * DAY_MS

export interface SignIn {
  accessToken: string
  refreshToken: string
  role: Actor['role']
  memberId: string
}

function createSignIn(context: Context, actor: Actor, refreshToken: string): SignIn {
  const accessToken = signAccessToken(context.keys, actor.sessionId, context.now)
  return { accessToken, refreshToken, role: actor.role, memberId: actor.id }
}

export async function startSession(context: Context, owner: SessionOwner): Promise<SignIn> {
  const refreshToken = firstRefreshToken()
  return createSignIn(
    context,
    await insertSession(context, owner, refreshToken, context.now),
    refreshToken,
  )
}

export async function refreshSession(context: Context, refreshToken: string): Promise<SignIn> {
  const successor = nextRefreshToken(context.keys, refreshToken)
  const actor = await transact(context, async (inner) => {
    const session = await lockSessionOf(inner, refreshToken)
    if (!session) return undefined
    const isCurrent = session.isNewest(refreshToken) || session.isNewest(successor)
    if (isCurrent && inner.now < after(session.lastUsedAt, IDLE_MS)) {
      await renewSession(inner, session.actor.sessionId, successor, inner.now)
      return session.actor
    }
    // An older token has come back, so two parties may hold this sign-in.
    await deleteSession(inner, session.actor.sessionId)
    return undefined
  })
  if (!actor) throw new Refusal('unauthenticated', 'common.errors.UNAUTHENTICATED')
  return createSignIn(context, actor, successor)
}

export function endSession(context: SignedInContext): Promise<void> {
  return transact(context, (inner) => deleteSession(inner, context.actor.sessionId))
}

export async function endSessionsOf(
  context: Context,
  parentId: string,
  exceptSessionId?: string,
): Promise<void> {
  await deleteSessionsOf(context, { parentId }, exceptSessionId)
  await publishSignOut(context, parentId)
}

export function endAllSessions(context: AccountContext): Promise<void> {
  return transact(context, async (inner) => {
    await endSessionsOf(inner, inner.actor.id)
    await deleteHandOverSessions(inner, inner.actor.id)
  })
}

export async function pruneSignIns(context: Context): Promise<void> {
  await deleteSessionsIdleSince(context, after(context.now, -IDLE_MS))
  // A device can retry a request for as long as its sign-in lasts.
  await deleteRepliesBefore(context, after(context.now, -IDLE_MS))
  await deleteAttemptsBefore(context, after(context.now, -DAY_MS))
}
