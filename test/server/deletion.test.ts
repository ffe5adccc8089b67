import { unseal } from '@tidyjar/backend/crypto/cipher'
import { lockFamily } from '@tidyjar/backend/repository/families'
import { afterEach, expect, test, vi } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf, submitNext } from '../support/chores'
import { Client, refusal } from '../support/client'
import { makeFamily, makeParent, PASSWORD } from '../support/family'
import { makeLivedInFamily } from '../support/lived-in-family'
import { storedFiles, submitWithPhoto } from '../support/media'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()
afterEach(() => void vi.restoreAllMocks())

const password = { password: PASSWORD }
const sweepSoonAfter = (time = '10:05') => server.goTo(MONDAY, time)
const holdMail = () => vi.spyOn(server.outbox.mailer, 'send').mockRejectedValue(new Error('down'))
const statusOf = async (member: Client) => (await member.send('GET', '/family')).status

const signInAgain = ({ email }: { email: string }) =>
  new Client(server.url).send('POST', '/auth/login', { email, ...password })

/** Every row of every table in PostgreSQL's catalogue, with all that the server's keys can open. */
async function readDatabase() {
  const keys = [server.runtime.database.keys.accounts]
  for (const { id } of await server.sql('select id from families'))
    keys.push((await lockFamily(server.runtime.database, id))!.familyKey)

  function open(value: unknown) {
    if (!Buffer.isBuffer(value)) return value
    for (const key of keys) {
      try {
        return unseal(key, value).toString()
      } catch {
        // It is a hash, or is sealed with another key.
      }
    }
    return value.toString('hex')
  }

  const rows: string[] = []
  for (const { name } of await server.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  )) {
    for (const row of await server.sql(`select * from ${name}`))
      rows.push(`${name} ${JSON.stringify(Object.values(row).map(open))}`)
  }
  return rows.sort()
}

async function rowsWith(...traces: string[]) {
  return (await readDatabase()).filter((row) => traces.some((trace) => row.includes(trace)))
}

async function idsInDatabase() {
  return new Set((await readDatabase()).join().match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g))
}

async function filesOf(child: Client) {
  const proofs = await server.sql('select storage_key from proofs where child_id = $1', [child.id])
  return (await storedFiles(server)).filter((path) =>
    proofs.some((proof) => path.includes(proof.storage_key)),
  )
}

test('nothing is left of a deleted family, and another family is untouched', async () => {
  const neighbors = await makeLivedInFamily(server, ['Ivy'])
  // The neighbors' review reminder must expire before the snapshot, or a later sweep deletes it.
  await sweepSoonAfter('10:10')
  const neighborsRows = await rowsWith(neighbors.family.id, neighbors.child.id)
  const neighborsFiles = await storedFiles(server)
  const idsBefore = await idsInDatabase()

  const { parent, coParent, children } = await makeLivedInFamily(server)
  const ids = [...(await idsInDatabase())].filter(
    (id) => !idsBefore.has(id) && id !== parent.id && id !== coParent.id,
  )
  expect((await rowsWith('Maya')).length).toBeGreaterThan(10)
  expect((await storedFiles(server)).length).toBeGreaterThan(neighborsFiles.length)

  const mailServer = holdMail()
  await parent.delete('/family', password)
  for (const member of [parent, coParent, ...children]) expect(await statusOf(member)).toBe(401)
  await sweepSoonAfter('10:11')
  expect(await rowsWith(...ids, 'Maya', 'Theo')).toEqual([])
  expect(await storedFiles(server)).toEqual(neighborsFiles)
  expect(await rowsWith(neighbors.family.id, neighbors.child.id)).toEqual(neighborsRows)

  mailServer.mockRestore()
  await sweepSoonAfter('10:30')
  await server.outbox.waitFor(coParent.email, /deleted your family/)
  for (const account of [parent, coParent]) {
    const again = new Client(server.url, (await signInAgain(account)).body)
    expect(await again.send('GET', '/family')).toMatchObject(refusal(404, 'NO_FAMILY'))
  }
})

test('nothing is left of a deleted child, even in unsent mail, and the sibling carries on', async () => {
  const { parent, coParent, child, children, sharedTask } = await makeLivedInFamily(server)
  const sibling = children[1]!
  const [siblingsFiles, siblingsLedger] = [await filesOf(sibling), await ledgerOf(sibling)]
  const records = [
    ...(await occurrencesOf(child, MONDAY, '2027-02-01')),
    ...(await ledgerOf(child)),
  ]
  const ids = records.flatMap(({ id, proofId }) => (proofId ? [id, proofId] : [id]))
  const mailServer = holdMail()
  const { code } = await parent.post(`/children/${child.id}/join-code`)
  await new Client(server.url).post('/auth/join', { code, pin: '4321', deviceId: 'second-device' })
  expect((await rowsWith('Maya')).join()).toContain('queued_mail')

  await parent.delete(`/children/${child.id}`)
  expect(await statusOf(child)).toBe(401)
  await sweepSoonAfter()
  expect(
    await rowsWith(child.id, child.deviceId, 'second-device', 'Maya', 'kid-number-0', ...ids),
  ).toEqual([])
  expect(await storedFiles(server)).toEqual(siblingsFiles)

  mailServer.mockRestore()
  await server.goTo('2027-01-05')
  await server.outbox.waitFor(coParent.email, /deleted a child's profile/)
  expect(await ledgerOf(sibling)).toEqual(siblingsLedger)
  expect((await parent.get('/tasks')).items).toMatchObject([
    { id: sharedTask.id, childIds: [sibling.id] },
    { title: 'Feed the fish of Theo' },
  ])
  expect(await submitWithPhoto(sibling)).toMatchObject({ status: 'submitted' })
})

test("a task that was handed on to the deleted child keeps the sibling's history", async () => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const [maya, theo] = children as [Client, Client]
  const task = await makeTask(parent, [theo])
  await parent.post(`/occurrences/${(await submitNext(theo)).id}/approve`)
  await parent.patch(`/tasks/${task.id}`, { childIds: [maya.id] })
  await parent.delete(`/children/${maya.id}`)
  expect(await occurrencesOf(theo, MONDAY)).toMatchObject([{ status: 'approved' }])
  expect(await parent.get(`/tasks/${task.id}`)).toMatchObject({ archived: true, childIds: [] })
})

test('repeating the request that added a deleted child does not bring the child back', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const key = { 'idempotency-key': crypto.randomUUID() }
  const add = () => parent.send('POST', '/children', { displayName: 'Maya' }, key)
  await parent.delete(`/children/${(await add()).body.id}`)
  expect((await add()).status).toBe(404)
  expect((await parent.get('/family')).children).toEqual([])
})

test('media that could not be removed at first goes with a later sweep', async () => {
  const { parent } = await makeLivedInFamily(server)
  vi.spyOn(server.runtime.logger, 'error').mockReturnValue()
  const disk = vi.spyOn(server.runtime.mediaStore, 'remove').mockRejectedValue(new Error('EIO'))
  await parent.delete('/family', password)
  await sweepSoonAfter()
  expect(await storedFiles(server)).not.toEqual([])
  disk.mockRestore()
  await sweepSoonAfter('10:55')
  expect(await storedFiles(server)).toEqual([])
})

test.each(['/family', '/me'])('DELETE %s needs a parent and the right password', async (path) => {
  const { parent, child } = await makeFamily(server)
  expect(await parent.send('DELETE', path, { password: 'a guess' })).toMatchObject(
    refusal(403, 'WRONG_PASSWORD'),
  )
  expect((await parent.send('DELETE', path)).status).toBe(422)
  expect(await child.send('DELETE', path, password)).toMatchObject(refusal(403, 'PARENTS_ONLY'))
  expect(await statusOf(child)).toBe(200)
})

test("the owner's account leaves the family to the other parent, whose account takes it along", async () => {
  const { family, parent, coParent, child } = await makeLivedInFamily(server)
  const mailServer = holdMail()
  await parent.delete('/me', password)
  expect(await statusOf(parent)).toBe(401)
  expect((await signInAgain(parent)).status).toBe(401)
  expect(await rowsWith(parent.email, 'Sam')).toEqual([])
  expect(await coParent.get('/family')).toMatchObject({
    ownerParentId: coParent.id,
    children: [{ balanceCents: 350 }, { balanceCents: 350 }],
  })
  mailServer.mockRestore()
  await sweepSoonAfter()
  await server.outbox.waitFor(coParent.email, /deleted their account/)

  await coParent.delete('/me', password)
  await sweepSoonAfter('10:10')
  expect(await rowsWith(family.id, child.id, parent.id, coParent.id, coParent.email)).toEqual([])
  expect(await storedFiles(server)).toEqual([])
})

test('two parents who delete their accounts at once leave no family behind', async () => {
  const { family, parent, coParent } = await makeLivedInFamily(server)
  await Promise.all([parent, coParent].map((account) => account.delete('/me', password)))
  expect(await rowsWith(family.id, parent.id, coParent.id)).toEqual([])
})

test('an account without a family can be deleted', async () => {
  const parent = await makeParent(server)
  await parent.delete('/me', password)
  expect(await rowsWith(parent.id, parent.email)).toEqual([])
})
