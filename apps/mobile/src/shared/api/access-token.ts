import { ApiError, connect, dataOf } from '@tidyjar/api'
import { SERVER_URL } from '../config/server-url'
import { send, unreachable } from './send'
import { currentSignIn, updateSignIn, type SignIn } from './session'

const anonymous = connect(SERVER_URL, { fetch: send })

async function renew(stored: SignIn | null, refused: SignIn): Promise<SignIn | null> {
  // Another call or another tab got there first.
  if (stored?.refreshToken !== refused.refreshToken) return stored
  try {
    return await dataOf(
      anonymous.POST('/auth/refresh', { body: { refreshToken: stored.refreshToken } }),
    )
  } catch (error) {
    // Only this answer signs anyone out.
    if (error instanceof ApiError && error.status === 401) return null
    throw unreachable()
  }
}

/** Makes a call as the signed-in member. After a 401 it renews the token and calls once more. */
export async function withAccessToken<Reply extends { status: number }>(
  call: (headers: Record<string, string>) => Promise<Reply>,
): Promise<Reply> {
  const signIn = currentSignIn()
  if (!signIn) return call({})
  const reply = await call({ authorization: `Bearer ${signIn.accessToken}` })
  if (reply.status !== 401) return reply

  await updateSignIn((stored) => renew(stored, signIn))
  const renewed = currentSignIn()
  return renewed?.memberId === signIn.memberId
    ? call({ authorization: `Bearer ${renewed.accessToken}` })
    : reply
}
