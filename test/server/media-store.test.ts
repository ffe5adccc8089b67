import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { newKey } from '@tidyjar/backend/crypto/cipher'
import { createFolderStore } from '@tidyjar/backend/media/folder-store'
import { takeIn } from '@tidyjar/backend/media/intake'
import type { MediaStore } from '@tidyjar/backend/media/media-store'
import { slotOf } from '@tidyjar/backend/media/proof-files'
import { createS3Client, openS3Store } from '@tidyjar/backend/media/s3-store'
import { readSealed } from '@tidyjar/backend/media/sealed-file'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { makeVideo } from '../support/media'

/** More than two parts of a multipart upload. */
const LARGE_FILE_BYTES = 11 * 1024 ** 2

function testContract(getStore: () => MediaStore) {
  const read = async (key: string, start = 0, end = LARGE_FILE_BYTES) =>
    buffer(await getStore().read(key, start, end))

  async function put(content: Buffer | string) {
    const key = randomUUID()
    await getStore().put(key, Readable.from([Buffer.from(content)]))
    return key
  }

  test.each([1, LARGE_FILE_BYTES])('returns the %i bytes that were stored', async (sizeBytes) => {
    const content = randomBytes(sizeBytes)
    expect((await read(await put(content))).equals(content)).toBe(true)
  })

  test('a range includes both ends', async () => {
    expect(String(await read(await put('0123456789'), 2, 4))).toBe('234')
  })

  test('a range may extend past the end of the file', async () => {
    expect(String(await read(await put('0123456789'), 8, 99))).toBe('89')
  })

  test('removing deletes that key only, and can be repeated', async () => {
    const key = await put('removed')
    await getStore().put(`${key}.other`, Readable.from([Buffer.from('kept')]))
    await getStore().remove(key)
    await getStore().remove(key)
    await expect(read(key)).rejects.toThrow()
    expect(String(await read(`${key}.other`))).toBe('kept')
  })

  test.each([1, LARGE_FILE_BYTES])(
    'a source that fails after %i bytes stores nothing',
    async (sizeBytes) => {
      async function* generateContent() {
        yield Buffer.alloc(sizeBytes)
        throw new Error('source failed')
      }
      const key = randomUUID()
      await expect(getStore().put(key, Readable.from(generateContent()))).rejects.toThrow()
      await expect(read(key)).rejects.toThrow()
    },
  )

  test('a video is cleaned, sealed and read back', async () => {
    const video = await makeVideo(5, { sizeBytes: LARGE_FILE_BYTES })
    const files = { storageKey: randomUUID(), key: newKey() }
    const { sizeBytes, durationSec } = await takeIn(getStore(), files, 'video', [video])
    const stored = await buffer(readSealed({ ...slotOf(getStore(), files, 'media'), sizeBytes }))
    expect([durationSec, stored.length]).toEqual([5, sizeBytes])
  })
}

describe('the directory store', () => {
  let directory: string
  beforeAll(async () => void (directory = await mkdtemp(join(tmpdir(), 'tidyjar-media-'))))
  afterAll(() => rm(directory, { recursive: true }))

  testContract(() => createFolderStore(directory))
})

/** Like http://ACCESS_KEY_ID:SECRET@127.0.0.1:8333. The test creates and deletes its own bucket. */
const { TEST_S3_URL } = process.env

describe.runIf(TEST_S3_URL)('the S3 store', () => {
  const bucket = `tidyjar-test-${randomUUID()}`
  let store: MediaStore

  function getOptions() {
    const { origin, username, password } = new URL(TEST_S3_URL!)
    const credentials = { accessKeyId: username, secretAccessKey: password }
    return { endpoint: origin, region: 'us-east-1', bucket, credentials }
  }

  beforeAll(async () => {
    await createS3Client(getOptions()).createBucket({ Bucket: bucket })
    store = await openS3Store(getOptions())
  })
  afterAll(async () => {
    const client = createS3Client(getOptions())
    const { Contents = [] } = await client.listObjectsV2({ Bucket: bucket })
    for (const { Key } of Contents) await store.remove(Key!)
    await client.deleteBucket({ Bucket: bucket })
  })

  testContract(() => store)

  test('removing a key aborts the multipart upload that a killed server left', async () => {
    const client = createS3Client(getOptions())
    const listUploads = async () =>
      (await client.listMultipartUploads({ Bucket: bucket })).Uploads ?? []
    const key = randomUUID()
    await client.createMultipartUpload({ Bucket: bucket, Key: key })
    expect(await listUploads()).toHaveLength(1)
    await store.remove(key)
    expect(await listUploads()).toEqual([])
  })

  test('opening fails with a wrong secret', async () => {
    const options = getOptions()
    options.credentials.secretAccessKey = 'wrong'
    await expect(openS3Store(options)).rejects.toThrow('is not accessible')
  })
})
