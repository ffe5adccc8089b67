import { after, MINUTE_MS } from '@tidyjar/dates'
import { errors, jwtVerify, SignJWT } from 'jose'
import type { Keyring } from './keyring'
import { randomToken } from './secrets'

const ACCESS_TOKEN_MS = 15 * MINUTE_MS

export function signAccessToken(keys: Keyring, sessionId: string, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(after(now, ACCESS_TOKEN_MS))
    .sign(keys.signing)
}

/** The id of the token's sign-in, unless the token is forged or expired. */
export async function readAccessToken(
  keys: Keyring,
  token: string,
  now: Date,
): Promise<string | undefined> {
  try {
    const options = { algorithms: ['HS256'], currentDate: now }
    return (await jwtVerify(token, keys.signing, options)).payload.sub
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined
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
