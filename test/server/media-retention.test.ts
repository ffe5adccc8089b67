import { readFile } from 'node:fs/promises'
import { shiftDay } from '@tidyjar/dates'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { occurrencesOf } from '../support/chores'
import { refusal } from '../support/client'
import { familyWithProofTask, makePhoto, storedFiles, submitWithPhoto } from '../support/media'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function familyWithPhoto() {
  const { parent, child } = await familyWithProofTask(server, 'photo')
  const { id, proofId } = await submitWithPhoto(child)
  const decide = (verb: string) =>
    parent.post(`/occurrences/${id}/${verb}`, { reason: 'Bed not made' })
  return { parent, child, proofId, decide }
}

const goToDay = (day: number, time?: string) => server.goTo(shiftDay(MONDAY, day), time)

/** Checks that the proof lasts until 10:00 on that day, and that its row and files then go. */
async function expectKeptUntil(day: number, proofId: string) {
  const rows = () => server.sql('select storage_key from proofs where id = $1', [proofId])
  await goToDay(day, '09:55')
  const [{ storage_key }] = await rows()
  const files = async () => (await storedFiles(server)).filter((file) => file.includes(storage_key))
  expect(await files()).toHaveLength(2)
  await goToDay(day, '10:05')
  expect([await rows(), await files()]).toEqual([[], []])
}

test('a proof that is never submitted goes after 8 days', async () => {
  const { child, occurrence, upload } = await familyWithProofTask(server, 'photo')
  const { body: proof } = await upload(await makePhoto())
  await expectKeptUntil(8, proof.id)
  const late = { proofId: proof.id, completedAt: proof.uploadedAt }
  expect(await child.send('POST', `/occurrences/${occurrence.id}/submit`, late)).toMatchObject(
    refusal(404, 'PROOF_GONE'),
  )
})

test('a proof waits for its review, goes 30 days after it, and leaves the record', async () => {
  const { child, proofId, decide } = await familyWithPhoto()
  await goToDay(20)
  await decide('approve')
  await expectKeptUntil(50, proofId)
  expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ status: 'approved', proofId: null }])
})

test('a rejected proof counts from its rejection, also once the task is missed', async () => {
  const { child, proofId, decide } = await familyWithPhoto()
  await decide('reject')
  await goToDay(3)
  expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ status: 'missed' }])
  await expectKeptUntil(30, proofId)
})

test('a replaced proof counts from its own rejection, while the new one waits', async () => {
  const { parent, child, proofId, decide } = await familyWithPhoto()
  await decide('reject')
  const again = await submitWithPhoto(child)
  await expectKeptUntil(30, proofId)
  expect((await parent.send('GET', `/proofs/${again.proofId}`)).status).toBe(200)
})

test('an undo keeps the proof until the next decision has had its time', async () => {
  const { parent, proofId, decide } = await familyWithPhoto()
  await parent.patch('/family', { mediaRetentionDays: 7 })
  await decide('approve')
  await decide('undo')
  await goToDay(10)
  await decide('approve')
  await expectKeptUntil(17, proofId)
})

test.each([
  [30, 7],
  [7, 30],
])('a change from %i to %i days applies to what is already decided', async (before, days) => {
  const { parent, proofId, decide } = await familyWithPhoto()
  await parent.patch('/family', { mediaRetentionDays: before })
  await decide('approve')
  await goToDay(2)
  await parent.patch('/family', { mediaRetentionDays: days })
  await expectKeptUntil(days, proofId)
})

test('a parent deletes a photo at once, and can still decide on the task', async () => {
  const { parent, proofId, decide } = await familyWithPhoto()
  await parent.delete(`/proofs/${proofId}`)
  expect(await storedFiles(server)).toEqual([])
  expect((await parent.send('GET', `/proofs/${proofId}`)).status).toBe(404)
  expect(await decide('approve')).toMatchObject({ status: 'approved', proofId: null })
})

test('deleting a photo also deletes the rejected photo that it replaced', async () => {
  const { parent, child, decide } = await familyWithPhoto()
  await decide('reject')
  const resubmission = await submitWithPhoto(child)
  await parent.delete(`/proofs/${resubmission.proofId}`)
  await server.goTo(MONDAY, '10:01')
  expect(await storedFiles(server)).toEqual([])
})

test.each(['occurrences', 'children', 'families'])('files go with their %s', async (table) => {
  await familyWithPhoto()
  await server.sql(`delete from ${table}`)
  await goToDay(0, '10:01')
  expect([await storedFiles(server), await server.sql('select from media_files')]).toEqual([[], []])
})

test('a dump of the database and the media folder shows no name, title or picture', async () => {
  const { parent, child, proofId, decide } = await familyWithPhoto()
  await parent.patch('/me/notifications', { pushToken: 'a push token' })
  await decide('reject')
  await submitWithPhoto(child)
  await decide('approve')

  const tables = await server.sql(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname !~ '^(pg_|information_)'",
  )
  let dump = ''
  for (const { name } of tables)
    dump += JSON.stringify(await server.sql(`select t::text from ${name} t`))
  expect(dump).toContain(proofId)
  for (const secret of [
    'Maya',
    'Riveras',
    'Make your bed',
    'Bed not made',
    'push token',
    parent.email,
  ]) {
    expect(dump).not.toContain(secret)
    expect(dump).not.toContain(Buffer.from(secret).toString('hex'))
  }

  const photo: Buffer = await parent.get(`/proofs/${proofId}`)
  const files = await storedFiles(server)
  expect(files).toHaveLength(4)
  for (const file of files) {
    expect((await readFile(file)).includes(photo.subarray(0, 32))).toBe(false)
    await expect(sharp(file).metadata()).rejects.toThrow('unsupported image format')
  }
})
