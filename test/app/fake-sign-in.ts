import { randomUUID } from 'node:crypto'

export const JOIN_CODE = 'MAYA2345'
export const CHILD_ID = 'maya'

export const refusal = (status: number, code: string, message = code, more = {}) => ({
  status,
  body: { code, message, ...more },
})

/** Issues a child's tokens, and locks entry for 15 minutes at the fifth wrong code. */
export function createFakeSignIn() {
  const accessTokens = new Set<string>()
  const refreshTokens = new Set<string>()
  let failures = 0
  let lockedUntil = new Date(0)

  function issue() {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() }
    accessTokens.add(`Bearer ${tokens.accessToken}`)
    refreshTokens.add(tokens.refreshToken)
    return { status: 200, body: { role: 'child' as const, memberId: CHILD_ID, ...tokens } }
  }

  return {
    issue,
    accepts: (headers: Headers) => accessTokens.has(headers.get('authorization') ?? ''),
    join({ code }: { code: string }) {
      if (new Date() >= lockedUntil) {
        if (code === JOIN_CODE) return issue()
        if (++failures % 5) return refusal(422, 'INVALID_CODE', `Wrong code, try ${failures}`)
        lockedUntil = new Date(Date.now() + 15 * 60_000)
      }
      return refusal(429, 'JOIN_LOCKED', 'Locked', { lockedUntil })
    },
    refresh: ({ refreshToken }: { refreshToken: string }) =>
      refreshTokens.has(refreshToken) ? issue() : refusal(401, 'UNAUTHENTICATED'),
    expireAccess: () => accessTokens.clear(),
    removeDevice() {
      accessTokens.clear()
      refreshTokens.clear()
    },
  }
}
