import { MINUTE_MS } from '@tidyjar/dates'
import { createSigner, createVerifier, TokenError } from 'fast-jwt'
import type { Keyring } from './keyring'
import { randomToken } from './secrets'

const ACCESS_TOKEN_MS = 15 * MINUTE_MS

// fast-jwt is synchronous. WebCrypto's trip through the thread pool costs several times the HMAC.
export function signAccessToken(keys: Keyring, sessionId: string, now: Date): string {
  const sign = createSigner({
    key: keys.signing,
    algorithm: 'HS256',
    clockTimestamp: now.getTime(),
    expiresIn: ACCESS_TOKEN_MS,
  })
  return sign({ sub: sessionId })
}

/** The id of the token's sign-in, unless the token is forged or expired. */
export function readAccessToken(keys: Keyring, token: string, now: Date): string | undefined {
  const verify = createVerifier({
    key: keys.signing,
    algorithms: ['HS256'],
    clockTimestamp: now.getTime(),
  })
  try {
    return (verify(token) as { sub: string }).sub
  } catch (error) {
    if (error instanceof TokenError) return undefined
    throw error
  }
}

/** A refresh token is `chain.link`. The chain stays the same for the whole sign-in. */
export function firstRefreshToken(): string {
  return `${randomToken()}.${randomToken()}`
}

export function chainOf(refreshToken: string): string {
  return refreshToken.split('.', 1).join()
}

/** Derived and not drawn, so that repeating a refresh whose reply was lost gives the same token. */
export function nextRefreshToken(keys: Keyring, refreshToken: string): string {
  return `${chainOf(refreshToken)}.${keys.hash('next-link', refreshToken).toString('base64url')}`
}
