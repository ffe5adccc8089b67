import { createHmac } from 'node:crypto'
import { unwrapKey, type VersionedKey } from './cipher'

export interface MasterKeys {
  /** Wraps the server key and each family's key, and nothing else. */
  master: VersionedKey
  /** The key that `master` replaces. Set only during a rotation. */
  previousMaster?: VersionedKey
}

/** Returns the master key whose version is in the first byte of `wrappedKey`. */
export function selectMasterKey(keys: MasterKeys, wrappedKey: Buffer): VersionedKey {
  const { master, previousMaster } = keys
  return previousMaster && previousMaster.version === wrappedKey[0] ? previousMaster : master
}

export function unwrapWithMasterKey(keys: MasterKeys, wrappedKey: Buffer): VersionedKey {
  return unwrapKey(selectMasterKey(keys, wrappedKey), wrappedKey)
}

/** Identifies `key` without revealing it. */
export function getFingerprint(key: VersionedKey): string {
  const digest = createHmac('sha256', key.secret).update('fingerprint').digest('hex')
  return `${key.version}-${digest.slice(0, 12)}`
}
