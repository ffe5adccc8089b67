import { createCipheriv, createDecipheriv } from 'node:crypto'
import { Readable } from 'node:stream'
import type { MediaStore } from './media-store'

// AES-256-GCM in chunks, so that a range can be read and checked without the rest of the file.

const CHUNK_BYTES = 256 * 1024
const TAG_BYTES = 16
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES
const CACHED_CHUNKS = 16

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

/** A place for one file. Its secret seals that file and no other, so nonces can simply count. */
export interface FileSlot {
  store: MediaStore
  name: string
  secret: Buffer
}

export interface SealedFile extends FileSlot {
  /** Of the content in the clear. */
  sizeBytes: number
}

/** The store failed, as on a full disk. Nothing is wrong with the file itself. */
export class StorageFailure extends Error {}

function indexOf(position: number): number {
  return Math.floor(position / CHUNK_BYTES)
}

/** The index and the flag make a moved, dropped or appended chunk fail its check. */
function nonceOf(index: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(12)
  nonce.writeUInt32BE(index, 7)
  nonce.writeUInt8(Number(isLast), 11)
  return nonce
}

async function* sealChunks(secret: Buffer, plain: Bytes): AsyncGenerator<Buffer, number> {
  let sizeBytes = 0
  for await (const { chunk, isLast } of inChunks(plain, CHUNK_BYTES)) {
    const cipher = createCipheriv('aes-256-gcm', secret, nonceOf(sizeBytes / CHUNK_BYTES, isLast))
    yield cipher.update(chunk)
    cipher.final()
    yield cipher.getAuthTag()
    sizeBytes += chunk.length
  }
  return sizeBytes
}

/** Every chunk is the same buffer, filled anew: use it before asking for the next. */
async function* inChunks(
  source: Bytes,
  sizeBytes: number,
): AsyncGenerator<{ chunk: Buffer; isLast: boolean }> {
  const chunk = Buffer.alloc(sizeBytes)
  let filled = 0
  for await (let piece of source) {
    while (piece.length > 0) {
      if (filled === sizeBytes) {
        yield { chunk, isLast: false }
        filled = 0
      }
      const fitting = piece.subarray(0, sizeBytes - filled)
      chunk.set(fitting, filled)
      filled += fitting.length
      piece = piece.subarray(fitting.length)
    }
  }
  yield { chunk: chunk.subarray(0, filled), isLast: true }
}

/** Throws what `plain` throws, or else a `StorageFailure`. */
export async function writeSealed(slot: FileSlot, plain: Bytes): Promise<SealedFile> {
  let sizeBytes = 0
  let sourceError: unknown
  async function* watched(): AsyncGenerator<Uint8Array> {
    try {
      yield* plain
    } catch (error) {
      sourceError = error
      throw error
    }
  }
  async function* sealed(): AsyncGenerator<Buffer> {
    sizeBytes = yield* sealChunks(slot.secret, watched())
  }
  try {
    await slot.store.put(slot.name, Readable.from(sealed(), { objectMode: false }))
  } catch (cause) {
    throw sourceError ?? new StorageFailure('A file could not be stored', { cause })
  }
  return { ...slot, sizeBytes }
}

/** The content from `start` to `end`, both included. No byte is given out before its check. */
export async function* readSealed(
  file: SealedFile,
  start = 0,
  end = file.sizeBytes - 1,
): AsyncGenerator<Buffer> {
  if (end < start) return
  let index = indexOf(start)
  try {
    const sealed = await file.store.read(
      file.name,
      index * SEALED_CHUNK_BYTES,
      (indexOf(end) + 1) * SEALED_CHUNK_BYTES - 1,
    )
    for await (const { chunk } of inChunks(sealed, SEALED_CHUNK_BYTES)) {
      const nonce = nonceOf(index, index === indexOf(file.sizeBytes - 1))
      const decipher = createDecipheriv('aes-256-gcm', file.secret, nonce, {
        authTagLength: TAG_BYTES,
      }).setAuthTag(chunk.subarray(-TAG_BYTES))
      const plain = decipher.update(chunk.subarray(0, -TAG_BYTES))
      decipher.final()
      const offset = index++ * CHUNK_BYTES
      yield plain.subarray(Math.max(start - offset, 0), end - offset + 1)
    }
  } catch (cause) {
    throw new StorageFailure('A stored file is missing or damaged', { cause })
  }
  if (index <= indexOf(end)) throw new StorageFailure('A stored file is cut short')
}

/** For many small reads, each up to but without `end`, which would open each chunk many times. */
export function randomAccess(file: SealedFile): (start: number, end: number) => Promise<Buffer> {
  const recent: { index: number; chunk: Buffer }[] = []
  return async (start, end) => {
    const bytes = Buffer.alloc(end - start)
    for (let index = indexOf(start); index <= indexOf(end - 1); index++) {
      const offset = index * CHUNK_BYTES
      const cached = recent.find((entry) => entry.index === index)
      const chunks = cached ? [cached.chunk] : readSealed(file, offset, offset + CHUNK_BYTES - 1)
      for await (const chunk of chunks) {
        chunk.copy(bytes, Math.max(offset - start, 0), Math.max(start - offset, 0))
        if (!cached && recent.unshift({ index, chunk }) > CACHED_CHUNKS) recent.pop()
      }
    }
    return bytes
  }
}
