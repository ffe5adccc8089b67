import { once } from 'node:events'
import { readFile, rm } from 'node:fs/promises'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { DEFAULT_LIMITS } from '@tidyjar/backend/domain/limits'
import { createLogger } from '@tidyjar/backend/logger'
import { afterEach, expect, test, vi } from 'vitest'
import { occurrencesOf } from '../support/chores'
import { refusal, type Client } from '../support/client'
import { makeFamily } from '../support/family'
import { familyWithProofTask, makePhoto, makeVideo, proofForm, storedFiles } from '../support/media'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer({ logger: createLogger('silent') })
const filesSoon = () => expect.poll(() => storedFiles(server), { timeout: 10_000 })

afterEach(() => {
  vi.restoreAllMocks()
  server.runtime.limits.mediaBytesPerFamily = DEFAULT_LIMITS.mediaBytesPerFamily
})

/** Sends a form up to the end of `start`, and keeps the request open. */
function beginUpload(child: Client, occurrenceId: string, start: Buffer, headers = {}) {
  const upload = request(`${child.url}/api/proofs`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${child.signIn.accessToken}`,
      'content-type': 'multipart/form-data; boundary=cut',
      ...headers,
    },
  })
  const part = '--cut\r\nContent-Disposition: form-data; name='
  upload.write(
    `${part}"occurrenceId"\r\n\r\n${occurrenceId}\r\n${part}"file"; filename="a"\r\n\r\n`,
  )
  upload.write(start)
  const reply = new Promise((resolve) => {
    upload.on('error', resolve).on('response', async (response) => {
      resolve({ status: response.statusCode, body: await json(response) })
    })
  })
  return { upload, reply, finish: () => once(upload.end('\r\n--cut--\r\n'), 'finish') }
}

test("only that child and the family's parents can reach a proof", async () => {
  const { parent, child, children, occurrence, upload } = await familyWithProofTask(server, 'photo')
  const strangers = await makeFamily(server)
  const photo = await makePhoto()
  const path = `/proofs/${(await upload(photo)).body.id}`

  expect(await child.get(path)).toEqual(await parent.get(path))
  for (const other of [children[1]!, strangers.parent, strangers.child]) {
    for (const file of [path, `${path}/preview`])
      expect(await other.send('GET', file)).toMatchObject(refusal(404, 'NOT_FOUND'))
  }
  for (const other of [children[1]!, strangers.child])
    expect((await other.send('POST', '/proofs', proofForm(occurrence.id, photo))).status).toBe(404)
  expect((await strangers.parent.send('DELETE', path)).status).toBe(404)
  expect((await child.send('DELETE', path)).status).toBe(403)
})

test('a repeated key makes one proof, and is refused with another file', async () => {
  const { child, occurrence, upload } = await familyWithProofTask(server, 'photo')
  const [photo, key] = [await makePhoto(), crypto.randomUUID()]
  const replies = await Promise.all([1, 2, 3].map(() => upload(photo, key)))
  const proof = replies[0]!.body
  await child.post(`/occurrences/${occurrence.id}/submit`, { proofId: proof.id })
  replies.push(await upload(photo, key))

  expect(replies).toMatchObject(Array(4).fill({ status: 201, body: proof }))
  expect(await upload(await makePhoto({ color: 'red' }), key)).toMatchObject(
    refusal(409, 'IDEMPOTENCY_KEY_REUSED'),
  )
  expect(await server.sql('select id from proofs')).toEqual([{ id: proof.id }])
  expect(await storedFiles(server)).toHaveLength(2)
})

test('a body that is not the form gets a message that says what to send', async () => {
  const { child, occurrence } = await familyWithProofTask(server, 'photo')
  const photo = await makePhoto()
  const [noFile, fileFirst] = [proofForm(occurrence.id, photo), proofForm(occurrence.id, photo)]
  noFile.delete('file')
  fileFirst.delete('occurrenceId')
  fileFirst.set('occurrenceId', occurrence.id)
  for (const body of [undefined, {}, noFile, fileFirst, proofForm('no id', photo)])
    expect(await child.send('POST', '/proofs', body)).toMatchObject(
      refusal(422, 'MALFORMED_UPLOAD'),
    )
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=cut']) {
    for (const body of ['', 'words'])
      expect((await child.send('POST', '/proofs', body, { 'content-type': type })).status).toBe(422)
  }

  const unfinished = beginUpload(child, occurrence.id, photo)
  unfinished.upload.end()
  expect(await unfinished.reply).toMatchObject(refusal(422, 'MALFORMED_UPLOAD'))
  expect(await storedFiles(server)).toEqual([])
})

test('a file that is too large is refused before it has all arrived', async () => {
  const { child, occurrence } = await familyWithProofTask(server, 'photo')
  const declared = beginUpload(child, occurrence.id, Buffer.alloc(999), { 'content-length': 1e9 })
  const undeclared = beginUpload(child, occurrence.id, Buffer.alloc(11 * 1024 ** 2))
  for (const { upload, reply } of [declared, undeclared]) {
    expect(await reply).toMatchObject(refusal(413, 'FILE_TOO_LARGE'))
    upload.destroy()
  }
  expect(await storedFiles(server)).toEqual([])
})

test('uploads under way are sealed, hold no database connection, and vanish if cut', async () => {
  const { child, occurrence } = await familyWithProofTask(server, 'video')
  const count = server.runtime.database.pool.options.max + 2
  const uploads = Array.from({ length: count }, () =>
    beginUpload(child, occurrence.id, Buffer.alloc(600_000, 'in the clear')),
  )
  await filesSoon().toHaveLength(count)

  expect(await occurrencesOf(child)).toHaveLength(1)
  const [file] = await storedFiles(server)
  await expect.poll(async () => (await readFile(file!)).length).toBeGreaterThan(0)
  expect((await readFile(file!)).includes('in the clear')).toBe(false)

  for (const { upload } of uploads) upload.destroy()
  await filesSoon().toEqual([])
})

test('the sweep removes the files of an upload that never ended, as after a crash', async () => {
  const { child, occurrence } = await familyWithProofTask(server, 'photo')
  const stuck = beginUpload(child, occurrence.id, await makePhoto())
  await filesSoon().toHaveLength(1)
  await server.goTo(MONDAY, '10:30')
  expect(await storedFiles(server)).toHaveLength(1)
  await server.goTo(MONDAY, '10:59')
  expect(await storedFiles(server)).toEqual([])

  await stuck.finish()
  expect(await stuck.reply).toMatchObject(refusal(503, 'STORAGE_UNAVAILABLE'))
})

test('an upload is dropped if its device is signed out before it ends', async () => {
  const { child, occurrence } = await familyWithProofTask(server, 'photo')
  const { reply, finish } = beginUpload(child, occurrence.id, await makePhoto())
  await filesSoon().toHaveLength(1)
  await child.post('/auth/logout')
  await finish()
  expect(await reply).toMatchObject({ status: 401 })
  expect(await storedFiles(server)).toEqual([])
})

test.each(['upload', 'draft', 'media'])(
  'a disk that fills at the %s answers 503, and the retry succeeds',
  async (part) => {
    const { upload } = await familyWithProofTask(server, 'video')
    const [video, key] = [await makeVideo(2, { sizeBytes: 1e6 }), crypto.randomUUID()]
    const { put } = server.runtime.mediaStore
    vi.spyOn(server.runtime.mediaStore, 'put').mockImplementation(async (name, content) => {
      if (!name.endsWith(part)) return put(name, content)
      await once(content, 'readable')
      const full = Object.assign(new Error('No space left'), { code: 'ENOSPC' })
      await once(content.destroy(full), 'error')
      throw full
    })
    expect(await upload(video, key)).toMatchObject(refusal(503, 'STORAGE_UNAVAILABLE'))
    expect(await storedFiles(server)).toEqual([])

    vi.restoreAllMocks()
    expect(await upload(video, key)).toMatchObject({ status: 201 })
  },
)

test("a family's space is limited, and deleting makes room", async () => {
  const { parent, upload } = await familyWithProofTask(server, 'photo')
  const [photo, key] = [await makePhoto(), crypto.randomUUID()]
  const { body: first } = await upload(photo, key)
  server.runtime.limits.mediaBytesPerFamily = first.sizeBytes

  expect(await upload(photo)).toMatchObject(refusal(413, 'MEDIA_FULL'))
  expect(await upload(photo, key)).toMatchObject({ body: first })
  await parent.delete(`/proofs/${first.id}`)
  expect(await upload(photo)).toMatchObject({ status: 201 })
})

test('a file that is lost from the disk is an error and not an empty picture', async () => {
  const { parent, upload } = await familyWithProofTask(server, 'photo')
  const { body: proof } = await upload(await makePhoto())
  for (const file of await storedFiles(server)) await rm(file)
  expect(await parent.send('GET', `/proofs/${proof.id}`)).toMatchObject(refusal(500, 'INTERNAL'))
})
