import { readSealed, writeSealed, type FileSlot, type SealedFile } from './sealed-file'

export interface Write {
  position: number
  data: Uint8Array
}

/**
 * A video container's writer goes back to fill in sizes, but a sealed file can only grow. So the
 * file is written as a draft, and then copied with those few corrections laid over it.
 */
export async function writePatched(
  draftSlot: FileSlot,
  slot: FileSlot,
  writes: AsyncIterable<Write>,
): Promise<SealedFile> {
  const patches: Write[] = []

  async function* appended(): AsyncGenerator<Uint8Array> {
    let length = 0
    for await (const { position, data } of writes) {
      const overlap = Math.max(length - position, 0)
      if (overlap > 0) patches.push({ position, data: Buffer.from(data.subarray(0, overlap)) })
      if (position > length) yield Buffer.alloc(position - length)
      yield data.subarray(overlap)
      length = Math.max(length, position + data.length)
    }
  }

  async function* patched(draft: SealedFile): AsyncGenerator<Buffer> {
    let offset = 0
    for await (const chunk of readSealed(draft)) {
      for (const { position, data } of patches) {
        const start = Math.max(position, offset)
        const end = Math.min(position + data.length, offset + chunk.length)
        if (start < end) chunk.set(data.subarray(start - position, end - position), start - offset)
      }
      offset += chunk.length
      yield chunk
    }
  }

  return writeSealed(slot, patched(await writeSealed(draftSlot, appended())))
}
