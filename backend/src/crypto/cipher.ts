import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

export const KEY_BYTES = 32
const NONCE_BYTES = 12
const TAG_BYTES = 16
const HEADER_BYTES = 1 + NONCE_BYTES

export interface VersionedKey {
  version: number
  secret: Buffer
}

export function newKey(): VersionedKey {
  return { version: 1, secret: randomBytes(KEY_BYTES) }
}

/** AES-256-GCM. The result is the key's version (one byte), the nonce, the data and the tag. */
export function seal(key: VersionedKey, plain: Buffer | string): Buffer {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv('aes-256-gcm', key.secret, nonce)
  return Buffer.concat([
    Buffer.of(key.version),
    nonce,
    cipher.update(plain),
    cipher.final(),
    cipher.getAuthTag(),
  ])
}

export function unseal(key: VersionedKey, sealed: Buffer): Buffer {
  if (sealed[0] !== key.version) {
    throw new Error(`Sealed with key version ${sealed[0]}, but the key has version ${key.version}`)
  }
  const decipher = createDecipheriv('aes-256-gcm', key.secret, sealed.subarray(1, HEADER_BYTES), {
    authTagLength: TAG_BYTES,
  })
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
  const plain = decipher.update(sealed.subarray(HEADER_BYTES, -TAG_BYTES))
  decipher.final()
  return plain
}

export function wrapKey(wrapper: VersionedKey, key: VersionedKey): Buffer {
  return seal(wrapper, Buffer.concat([Buffer.of(key.version), key.secret]))
}

export function unwrapKey(wrapper: VersionedKey, wrapped: Buffer): VersionedKey {
  const plain = unseal(wrapper, wrapped)
  return { version: plain.readUInt8(0), secret: plain.subarray(1) }
}
