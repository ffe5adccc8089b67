import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import type { MediaStore } from './media-store'
import { writePatched } from './patched-file'
import { readSealed, StorageFailure, writeSealed } from './sealed-file'

const CHUNK = 256 * 1024
const SEALED_CHUNK = CHUNK + 16
const CONTENT = randomBytes(3 * CHUNK + 2)

const files = new Map<string, Buffer>()
const store: MediaStore = {
  put: async (key, content) => void files.set(key, await buffer(content)),
  read: async (key, start, end) => Readable.from([files.get(key)!.subarray(start, end + 1)]),
  remove: async (key) => void files.delete(key),
}
const slot = (name = 'file') => ({ store, name, secret: randomBytes(32) })

test('any range reads back as written, also at the edges of chunks', async () => {
  const nearAnEdge = fc
    .tuple(fc.nat(3), fc.integer({ min: -1, max: 1 }))
    .map(([chunks, offset]) => Math.max(chunks * CHUNK + offset, 0))
  const property = fc.asyncProperty(nearAnEdge, nearAnEdge, nearAnEdge, async (...positions) => {
    const [start, end, last] = positions.sort((a, b) => a - b)
    const file = await writeSealed(slot(), [
      CONTENT.subarray(0, start),
      CONTENT.subarray(start, last + 1),
    ])
    expect(file.sizeBytes).toBe(last + 1)
    return (await buffer(readSealed(file, start, end))).equals(CONTENT.subarray(start, end + 1))
  })
  await fc.assert(property, { seed: 1, numRuns: 150 })
})

test.each<[string, (sealed: Buffer) => Buffer[]]>([
  ['a changed byte', (sealed) => [Buffer.of(sealed[0]! ^ 1), sealed.subarray(1)]],
  ['a missing last chunk', (sealed) => [sealed.subarray(0, 3 * SEALED_CHUNK)]],
  [
    'swapped chunks',
    (sealed) => [
      sealed.subarray(SEALED_CHUNK, 2 * SEALED_CHUNK),
      sealed.subarray(0, SEALED_CHUNK),
      sealed.subarray(2 * SEALED_CHUNK),
    ],
  ],
])('a file with %s is not read', async (_, damage) => {
  const file = await writeSealed(slot(), [CONTENT])
  files.set('file', Buffer.concat(damage(files.get('file')!)))
  await expect(buffer(readSealed(file))).rejects.toThrow(StorageFailure)
})

test('a write that goes back lands in its place, also across two chunks', async () => {
  const writes = [
    { position: 0, data: CONTENT },
    { position: CHUNK - 2, data: Buffer.from('size') },
    { position: CONTENT.length - 1, data: Buffer.from('end') },
  ]
  const expected = Buffer.alloc(CONTENT.length + 2)
  for (const { position, data } of writes) expected.set(data, position)
  const file = await writePatched(slot('draft'), slot(), Readable.from(writes))
  expect((await buffer(readSealed(file))).equals(expected)).toBe(true)
})
