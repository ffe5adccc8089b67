import { createWriteStream } from 'node:fs'
import { mkdir, open, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { MediaStore } from './media-store'

const BUFFER_BYTES = 512 * 1024

/** A new file survives a power cut only once its directory entry is flushed too. */
async function flushDirectory(path: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

export function createFolderStore(directory: string): MediaStore {
  // Subdirectories keep any one directory from holding millions of files.
  const pathOf = (key: string): string => join(directory, key.slice(0, 2), key)
  const remove = (key: string): Promise<void> => rm(pathOf(key), { force: true })
  return {
    async put(key, content): Promise<void> {
      await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 })
      try {
        await pipeline(
          content,
          createWriteStream(pathOf(key), { flush: true, mode: 0o600, highWaterMark: BUFFER_BYTES }),
        )
        await flushDirectory(dirname(pathOf(key)))
      } catch (error) {
        await remove(key)
        throw error
      }
    },
    async read(key, start, end): Promise<Readable> {
      return (await open(pathOf(key))).createReadStream({ start, end, highWaterMark: BUFFER_BYTES })
    },
    remove,
  }
}
