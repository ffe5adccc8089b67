import { expect, test } from 'vitest'
import { makeTask, submitNext } from '../support/chores'
import { Client, refusal } from '../support/client'
import { addCoParent, makeFamily, makeParent, PASSWORD } from '../support/family'
import { useServer } from '../support/use-server'

const server = useServer()
const accept = (client: Client, code: string, headers?: Record<string, string>) =>
  client.send('POST', '/family/invites/accept', { code }, headers)

async function makeInvite() {
  const made = await makeFamily(server)
  const guest = await makeParent(server, 'Alex')
  const invite = await made.parent.post('/family/invites', {
    email: ` ${guest.email.toUpperCase()} `,
  })
  return { ...made, guest, invite }
}

test('the mailed code, as people type it, gives a second parent the same rights', async () => {
  const { family, parent, child, guest, invite } = await makeInvite()
  const code = await server.outbox.waitFor(guest.email, /(?<=invite code: )\w+/)
  expect(code).toBe(invite.code)
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()
  expect(await accept(guest, typed)).toMatchObject({ status: 200, body: { id: family.id } })

  await makeTask(guest, [child])
  const { id } = await submitNext(child)
  expect(await guest.post(`/occurrences/${id}/approve`)).toMatchObject({ decidedBy: guest.id })
  expect((await parent.get('/family/parents')).items).toEqual([
    { id: parent.id, familyId: family.id, displayName: 'Sam', email: parent.email, role: 'owner' },
    {
      id: guest.id,
      familyId: family.id,
      displayName: 'Alex',
      email: guest.email,
      role: 'coparent',
    },
  ])
  await server.outbox.waitFor(parent.email, /Alex has accepted/)
})

test('an invite works only for its address, and not for a parent who has a family', async () => {
  const { guest, invite } = await makeInvite()
  expect(await accept(await makeParent(server), invite.code)).toMatchObject(
    refusal(422, 'INVALID_INVITE'),
  )
  await guest.post('/family', { name: 'Others', timeZone: 'UTC' })
  expect(await accept(guest, invite.code)).toMatchObject(refusal(409, 'ALREADY_IN_FAMILY'))
})

test('an invite ends when it is replaced, canceled or 7 days old', async () => {
  const { parent, guest, invite } = await makeInvite()
  const { code, ...second } = await parent.post('/family/invites', { email: guest.email })
  expect((await parent.get('/family/invites')).items).toEqual([second])
  expect(await accept(guest, invite.code)).toMatchObject(refusal(422, 'INVALID_INVITE'))

  await parent.delete(`/family/invites/${second.id}`)
  expect(await accept(guest, code)).toMatchObject(refusal(422, 'INVALID_INVITE'))

  const third = await parent.post('/family/invites', { email: guest.email })
  await server.goTo('2027-01-11', '10:05')
  expect(await accept(guest, third.code)).toMatchObject(refusal(422, 'INVITE_EXPIRED'))
  expect((await parent.get('/family/invites')).items).toEqual([])
  await server.goTo('2027-02-11')
  expect(await server.sql('select from invites')).toEqual([])
})

test('a repeated acceptance with the same key succeeds', async () => {
  const { guest, invite } = await makeInvite()
  const key = { 'idempotency-key': crypto.randomUUID() }
  const { body } = await accept(guest, invite.code, key)
  expect(await accept(guest, invite.code, key)).toMatchObject({ status: 200, body })
})

test('a family takes one more parent, even when two accept at once', async () => {
  const { parent, guest, invite } = await makeInvite()
  const inviteTo = (email: string) => parent.send('POST', '/family/invites', { email })
  expect(await inviteTo(parent.email)).toMatchObject(refusal(422, 'OWN_ADDRESS'))
  const rival = await makeParent(server)
  const { code } = (await inviteTo(rival.email)).body
  const replies = await Promise.all([accept(guest, invite.code), accept(rival, code)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422])
  expect(await inviteTo('third@tidyjar.test')).toMatchObject(refusal(409, 'FAMILY_FULL'))
})

test('when the owner leaves, the other becomes the owner and cannot leave', async () => {
  const { parent } = await makeFamily(server)
  const coParent = await addCoParent(server, parent)
  await parent.delete(`/family/parents/${parent.id}`)
  expect(await parent.get('/me')).toMatchObject({ familyId: null, role: null })
  expect(await coParent.get('/family')).toMatchObject({ ownerParentId: coParent.id })
  await server.outbox.waitFor(coParent.email, /Sam has left/)
  expect(await coParent.send('DELETE', `/family/parents/${coParent.id}`)).toMatchObject(
    refusal(409, 'LAST_PARENT'),
  )
})

test('a removed parent loses access at once, also by a join code that they saw', async () => {
  const { parent, child } = await makeFamily(server)
  const coParent = await addCoParent(server, parent)
  const { code } = await coParent.post(`/children/${child.id}/join-code`)
  await parent.delete(`/family/parents/${coParent.id}`)

  for (const path of ['/family', '/reviews', `/children/${child.id}/ledger`])
    expect(await coParent.sendOnce('GET', path)).toMatchObject(refusal(404, 'NO_FAMILY'))
  expect(
    await new Client(server.url).send('POST', '/auth/join', { code, deviceId: 'theirs' }),
  ).toMatchObject(refusal(422, 'INVALID_CODE'))
  expect(await server.sql('select from saved_replies where member_id = $1', [coParent.id])).toEqual(
    [],
  )
  expect((await child.send('GET', '/family')).status).toBe(200)
  await server.outbox.waitFor(coParent.email, /Sam has removed you/)
})

test.each(['leaves', 'deletes their account'])(
  'a parent who %s cannot come back by a join code that they saw',
  async (action) => {
    const { parent, child } = await makeFamily(server)
    const coParent = await addCoParent(server, parent)
    const { code } = await coParent.post(`/children/${child.id}/join-code`)
    const path = action === 'leaves' ? `/family/parents/${coParent.id}` : '/me'
    await coParent.delete(path, { password: PASSWORD })
    expect(
      await new Client(server.url).send('POST', '/auth/join', { code, deviceId: 'theirs' }),
    ).toMatchObject(refusal(422, 'INVALID_CODE'))
  },
)

test('two parents who remove each other at once leave one owner', async () => {
  const { parent } = await makeFamily(server)
  const coParent = await addCoParent(server, parent)
  await Promise.all([
    parent.send('DELETE', `/family/parents/${coParent.id}`),
    coParent.send('DELETE', `/family/parents/${parent.id}`),
  ])
  const roles = [(await parent.get('/me')).role, (await coParent.get('/me')).role]
  expect(new Set(roles)).toEqual(new Set(['owner', null]))
})

test("another family's invite and parent answer 404", async () => {
  const { parent, invite } = await makeInvite()
  const stranger = (await makeFamily(server, { names: [] })).parent
  for (const path of [`/family/invites/${invite.id}`, `/family/parents/${parent.id}`])
    expect(await stranger.send('DELETE', path)).toMatchObject(refusal(404, 'NOT_FOUND'))
})
