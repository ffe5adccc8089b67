import { randomUUID } from 'node:crypto'

export const JOIN_CODE = 'MAYA2345'
export const CHILD_ID = 'maya'

export const refusal = (status: number, code: string, message = code, more = {}) => ({
  status,
  body: { code, message, ...more },
})

/** Issues a child's tokens, and locks entry for 15 minutes at the fifth wrong code. */
export function createFakeSignIn() {
  // Both map a token to its member id.
  const accessTokens = new Map<string, string>()
  const refreshTokens = new Map<string, string>()
  const profile = { displayName: 'Maya', avatarColor: '#7443e0', pinVersion: null as string | null }
  let currentPin: string | null = null
  let failures = 0
  let lockedUntil = new Date(0)

  function issue(memberId = CHILD_ID) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() }
    accessTokens.set(`Bearer ${tokens.accessToken}`, memberId)
    refreshTokens.set(tokens.refreshToken, memberId)
    return { status: 200, body: { role: 'child' as const, memberId, ...tokens } }
  }

  return {
    issue,
    getMemberId: (headers: Headers) => accessTokens.get(headers.get('authorization') ?? ''),
    getProfile: () => ({ status: 200, body: profile }),
    setPin(pin: string | null) {
      currentPin = pin
      profile.pinVersion = pin && randomUUID()
    },
    verifyPin: ({ pin }: { pin: string }) =>
      pin === currentPin ? { status: 200, body: profile } : refusal(422, 'INVALID_PIN'),
    join({ code }: { code: string }) {
      if (new Date() >= lockedUntil) {
        if (code === JOIN_CODE)
          return { status: 200, body: { ...issue().body, profile: { ...profile } } }
        if (++failures % 5) return refusal(422, 'INVALID_CODE', `Wrong code, try ${failures}`)
        lockedUntil = new Date(Date.now() + 15 * 60_000)
      }
      return refusal(429, 'JOIN_LOCKED', 'Locked', { lockedUntil })
    },
    refresh: ({ refreshToken }: { refreshToken: string }) =>
      refreshTokens.has(refreshToken)
        ? issue(refreshTokens.get(refreshToken))
        : refusal(401, 'UNAUTHENTICATED'),
    expireAccess: () => accessTokens.clear(),
    removeDevice(memberId = CHILD_ID) {
      for (const tokens of [accessTokens, refreshTokens])
        for (const [token, ownerId] of tokens) if (ownerId === memberId) tokens.delete(token)
    },
  }
}
