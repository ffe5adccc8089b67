import { expect, test } from 'vitest'
import { Client, refusal } from '../support/client'
import { addCoParent, makeChild, makeFamily, PASSWORD } from '../support/family'
import { useServer } from '../support/use-server'

const server = useServer()
const PHONE = { deviceId: 'phone', deviceKind: 'iphone' }

async function handOver(parent: Client, child: Client) {
  return new Client(server.url, await parent.post(`/children/${child.id}/hand-over`, PHONE))
}

const getFamilyStatus = async (client: Client) => (await client.send('GET', '/family')).status

test("a hand-over token has one child's access", async () => {
  const { parent, child } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const phone = await handOver(parent, child)
  expect((await phone.get('/family')).children).toMatchObject([{ displayName: 'Maya' }])
  expect(await phone.send('GET', '/reviews')).toMatchObject(refusal(403, 'PARENTS_ONLY'))
})

test("repeated hand-overs list the phone once among the child's devices", async () => {
  const { parent, child } = await makeFamily(server)
  await handOver(parent, child)
  await handOver(parent, child)
  const { items } = await parent.get(`/children/${child.id}/devices`)
  expect(items.filter(({ deviceId }: any) => deviceId === PHONE.deviceId)).toMatchObject([
    { ...PHONE, handedOverBy: parent.id },
  ])
})

test('a hand-over is refused while collecting is stopped', async () => {
  const { parent, child } = await makeFamily(server)
  await parent.patch(`/children/${child.id}`, { active: false })
  expect(await parent.send('POST', `/children/${child.id}/hand-over`, PHONE)).toMatchObject(
    refusal(409, 'COLLECTING_STOPPED'),
  )
})

test('a new password keeps the hand-over session, which may have uploads queued', async () => {
  const { parent, child } = await makeFamily(server)
  const phone = await handOver(parent, child)
  await parent.put('/me/password', { password: PASSWORD, newPassword: 'battery staple' })
  expect(await getFamilyStatus(phone)).toBe(200)
})

test("signing out everywhere ends the hand-over session, and not the child's own", async () => {
  const { parent, child } = await makeFamily(server)
  const phone = await handOver(parent, child)
  await parent.delete('/me/sign-ins')
  expect([await getFamilyStatus(phone), await getFamilyStatus(child)]).toEqual([401, 200])
})

test('a removed co-parent keeps no access through a hand-over session', async () => {
  const { parent, child } = await makeFamily(server)
  const coParent = await addCoParent(server, parent)
  const phone = await handOver(coParent, child)
  await parent.delete(`/family/parents/${coParent.id}`)
  expect(await getFamilyStatus(phone)).toBe(401)
})

test('a phone handed to two children is not a shared device that requires a PIN', async () => {
  const { parent, child } = await makeFamily(server)
  const sibling = await makeChild(parent, 'Theo', '2222')
  await handOver(parent, child)
  await handOver(parent, sibling)
  expect((await parent.patch(`/children/${sibling.id}`, { pin: null })).hasPin).toBe(false)
})
