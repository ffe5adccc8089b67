import { randomBytes, randomInt } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'

// Leaves out 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, U and V.
const UNMISTAKABLE = 'ACDEFGHJKMNPQRTWXY34679'

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('')
}

export function randomCode(length: number): string {
  return randomText(UNMISTAKABLE, length)
}

export function randomDigits(length: number): string {
  return randomText('0123456789', length)
}

export function randomToken(): string {
  return randomBytes(24).toString('base64url')
}

/** argon2id. Keyboards compose accents differently, so the text is normalised first. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'))
}

/** Without a hash it does the same work and says no, so timing reveals no account. */
export async function secretMatches(hashed: string | undefined, secret: string): Promise<boolean> {
  if (hashed !== undefined) return verify(hashed, secret.normalize('NFKC'))
  await hashSecret(secret)
  return false
}
