import { ApiError, connect, dataOf } from '@tidyjar/api'
import { SERVER_URL } from '../config/server-url'
import { secureStorage } from '../lib/secure-storage'
import { send, unreachable } from './send'
import { currentMember, getSignIn, updateMemberSignIn, type SignIn } from './session'
import { readSignIn } from './session-storage'

const anonymous = connect(SERVER_URL, { fetch: send })

function toAuthHeaders({ accessToken }: SignIn): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` }
}

/** Resolves to null if the server has ended the session. Only that answer signs anyone out. */
async function requestTokens(refreshToken: string): Promise<SignIn | null> {
  try {
    return await dataOf(anonymous.POST('/auth/refresh', { body: { refreshToken } }))
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) return null
    throw unreachable()
  }
}

/** The lock is per member, so that one child's slow refresh doesn't block a profile switch. */
function renewSignIn({ memberId, refreshToken }: SignIn): Promise<SignIn | null> {
  return secureStorage.exclusively(`refresh.${memberId}`, async () => {
    const stored = await readSignIn(memberId)
    // Another call or another tab has already renewed it.
    if (stored?.refreshToken !== refreshToken) return stored
    const tokens = await requestTokens(refreshToken)
    await updateMemberSignIn(memberId, (latest) => {
      // The member may have signed in again during the request.
      if (latest.refreshToken !== refreshToken) return latest
      return tokens && { ...latest, ...tokens }
    })
    return getSignIn(memberId)
  })
}

/** Makes a call as `memberId`. After a 401 it renews that member's token and calls once more. */
export async function withAccessToken<Reply extends { status: number }>(
  call: (headers: Record<string, string>) => Promise<Reply>,
  memberId = currentMember.get()?.memberId,
): Promise<Reply> {
  const signIn = getSignIn(memberId)
  if (!signIn) return call({})
  const reply = await call(toAuthHeaders(signIn))
  if (reply.status !== 401) return reply

  const renewed = await renewSignIn(signIn)
  return renewed ? call(toAuthHeaders(renewed)) : reply
}

/** Ends the server session of a `signIn` that is no longer stored. On failure it expires unused. */
export async function revokeSignIn(signIn: SignIn): Promise<void> {
  await anonymous.POST('/auth/logout', { headers: toAuthHeaders(signIn) }).catch(() => undefined)
}
