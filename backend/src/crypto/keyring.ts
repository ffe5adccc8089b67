import { createHmac, hkdfSync } from 'node:crypto'
import { KEY_BYTES, type VersionedKey } from './cipher'
import type { MasterKeys } from './master-keys'

export interface Keyring extends MasterKeys {
  /** Seals what belongs to no one family: accounts, queued mail and saved replies. */
  accounts: VersionedKey
  signing: string
  /** A keyed hash. The purpose keeps a hash from one table from matching in another. */
  hash: (purpose: string, value: string) => Buffer
}

/** All but `master` derive from the server key, so a new master key signs nobody out. */
export function createKeyring(master: VersionedKey, server: VersionedKey): Keyring {
  const derive = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', server.secret, '', use, KEY_BYTES))
  const hashing = derive('hashing')
  return {
    master,
    accounts: { version: server.version, secret: derive('accounts') },
    signing: derive('signing').toString('hex'),
    hash: (purpose, value) => createHmac('sha256', hashing).update(`${purpose}:${value}`).digest(),
  }
}
