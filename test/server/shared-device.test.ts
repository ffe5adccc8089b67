import { expect, test } from 'vitest'
import { refusal, type Client } from '../support/client'
import { makeFamily } from '../support/family'
import { DEVICE_ID, joinSharedDevice, makeSharedDevice } from '../support/shared-device'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()
const sendPin = (child: Client, pin: string) => child.send('POST', '/auth/pin', { pin })

async function sendWrongPins(child: Client, count: number) {
  const replies = await Promise.all(Array.from({ length: count }, () => sendPin(child, '0000')))
  return replies.map(({ status }) => status).sort()
}

test('a child without a PIN joins a shared device with the same code once a PIN is set', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const { id, joinCode } = await parent.post('/children', { displayName: 'Theo' })
  expect(await joinSharedDevice(server, joinCode.code)).toMatchObject(refusal(409, 'PIN_NOT_SET'))

  await parent.patch(`/children/${id}`, { pin: '2222' })
  expect((await joinSharedDevice(server, joinCode.code, '2222')).body.profile).toEqual({
    displayName: 'Theo',
    avatarColor: expect.any(String),
    pinVersion: expect.stringMatching(/^[\w-]{43}$/),
  })
})

test('signing one child out of a shared device leaves the sibling signed in', async () => {
  const { parent, maya, theo } = await makeSharedDevice(server)
  await parent.delete(`/children/${maya.id}/devices/${DEVICE_ID}`)
  expect((await maya.send('GET', '/auth/profile')).status).toBe(401)
  expect(await theo.get('/auth/profile')).toMatchObject({ displayName: 'Theo' })
})

test('pinVersion changes with the PIN, and not with the name', async () => {
  const { parent, maya } = await makeSharedDevice(server)
  const { pinVersion } = maya.signIn.profile
  await parent.patch(`/children/${maya.id}`, { displayName: 'May' })
  expect(await maya.get('/auth/profile')).toMatchObject({ displayName: 'May', pinVersion })

  await parent.patch(`/children/${maya.id}`, { pin: '3333' })
  expect((await maya.get('/auth/profile')).pinVersion).not.toBe(pinVersion)
})

test('five wrong PINs lock one child for 15 minutes, even when sent concurrently', async () => {
  await server.goTo(MONDAY, '12:00')
  const { maya, theo } = await makeSharedDevice(server)
  expect(await sendWrongPins(maya, 6)).toEqual([422, 422, 422, 422, 429, 429])
  expect((await sendPin(theo, '2222')).status).toBe(200)

  await server.goTo(MONDAY, '12:14')
  expect(await sendPin(maya, '1111')).toMatchObject(refusal(429, 'PIN_LOCKED'))
  await server.goTo(MONDAY, '12:16')
  expect((await sendPin(maya, '1111')).status).toBe(200)
})

test('a new PIN ends the lockout', async () => {
  const { parent, maya } = await makeSharedDevice(server)
  await sendWrongPins(maya, 5)
  await parent.patch(`/children/${maya.id}`, { pin: '3333' })
  expect((await sendPin(maya, '3333')).status).toBe(200)
})

test('a PIN cannot be removed until the child no longer shares a device', async () => {
  const { parent, maya, theo } = await makeSharedDevice(server)
  const removePin = () => parent.send('PATCH', `/children/${maya.id}`, { pin: null })
  expect(await removePin()).toMatchObject(refusal(409, 'PIN_IN_USE'))

  await parent.delete(`/children/${theo.id}/devices/${DEVICE_ID}`)
  expect((await removePin()).body.hasPin).toBe(false)
})
