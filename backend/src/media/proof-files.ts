import { hkdfSync } from 'node:crypto'
import { KEY_BYTES, type VersionedKey } from '../crypto/cipher'
import type { MediaStore } from './media-store'
import type { FileSlot } from './sealed-file'

/** These exist only while an upload is worked on. They are sealed too, so a crash bares nothing. */
export const WORKING_PARTS = ['upload', 'draft'] as const
const PARTS = [...WORKING_PARTS, 'media', 'preview'] as const

type Part = (typeof PARTS)[number]

/** Names and opens all the files of one proof. */
export interface ProofFiles {
  storageKey: string
  key: VersionedKey
}

export function slotOf(store: MediaStore, { storageKey, key }: ProofFiles, part: Part): FileSlot {
  const secret = Buffer.from(hkdfSync('sha256', key.secret, '', part, KEY_BYTES))
  return { store, name: `${storageKey}.${part}`, secret }
}

export async function removeFiles(
  store: MediaStore,
  storageKey: string,
  parts: readonly Part[] = PARTS,
): Promise<void> {
  await Promise.all(parts.map((part) => store.remove(`${storageKey}.${part}`)))
}
