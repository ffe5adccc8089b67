import { expect, test } from 'vitest'
import { Client, refusal } from '../support/client'
import { makeFamily, makeParent } from '../support/family'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()
const join = (code: string, deviceId: string, pin?: string) =>
  new Client(server.url).send('POST', '/auth/join', { code, deviceId, pin })

async function childWithCode(pin?: string) {
  const { parent } = await makeFamily(server, { names: [] })
  const { id, joinCode } = await parent.post('/children', { displayName: 'Maya', pin })
  return { parent, id, code: joinCode.code as string }
}

test('a code joins one device, however it is typed, and the parent is told', async () => {
  const { parent, id, code } = await childWithCode()
  const typed = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)} `
  expect(await join(typed, 'tablet')).toMatchObject({
    status: 200,
    body: { role: 'child', memberId: id },
  })
  expect((await join(code, 'tablet')).status).toBe(200)
  expect(await join(code, 'phone')).toMatchObject(refusal(422, 'INVALID_CODE'))
  expect((await parent.get('/family')).children[0].deviceIds).toEqual(['tablet'])
  await expect(server.outbox.waitFor(parent.email, /signed in as Maya/)).resolves.toBeTruthy()
})

test('a code ends when a new one is made, and after 7 days', async () => {
  const { parent, id, code } = await childWithCode()
  const fresh = await parent.post(`/children/${id}/join-code`)
  expect(await join(code, 'tablet')).toMatchObject(refusal(422, 'INVALID_CODE'))
  await server.goTo('2027-01-11', '10:01')
  expect(await join(fresh.code, 'tablet')).toMatchObject(refusal(422, 'CODE_EXPIRED'))
})

test('the fifth failure locks a device for 15 minutes, even for the right code', async () => {
  const { code } = await childWithCode()
  const tries = await Promise.all(Array.from({ length: 8 }, () => join('AAAAAAAA', 'tablet')))
  expect(tries.filter((reply) => reply.status === 422)).toHaveLength(4)
  const locked = await join(code, 'tablet')
  expect(locked).toMatchObject(refusal(429, 'JOIN_LOCKED'))
  expect(locked.body.lockedUntil).toMatch(/^2027-01-04T15:15/)
  await server.goTo(MONDAY, '10:16')
  expect((await join(code, 'tablet')).status).toBe(200)
})

test('being asked for the PIN is not a failure', async () => {
  const { code } = await childWithCode('0042')
  for (let i = 0; i < 6; i++)
    expect(await join(code, 'tablet')).toMatchObject(refusal(422, 'PIN_REQUIRED'))
  expect((await join(code, 'tablet', '0042')).status).toBe(200)
})

test('wrong PINs lock the code across devices, and fifteen end it', async () => {
  const { code } = await childWithCode('0042')
  for (const hour of [11, 12, 13]) {
    const statuses = []
    for (let i = 0; i < 5; i++)
      statuses.push((await join(code, crypto.randomUUID(), '9999')).status)
    expect(statuses).toEqual([422, 422, 422, 422, 429])
    await server.goTo(MONDAY, `${hour}:00`)
  }
  expect(await join(code, 'tablet', '0042')).toMatchObject(refusal(422, 'INVALID_CODE'))
})

test('no child is added before consent, and five wrong tries end the consent code', async () => {
  const parent = await makeParent(server)
  await parent.post('/family', { name: 'Us', timeZone: ZONE })
  const code = await server.outbox.waitFor(parent.email, /\b\d{6}\b/)
  const consent = (typed: string) => parent.send('POST', '/family/consent', { code: typed })
  expect(await parent.send('POST', '/children', { displayName: 'Maya' })).toMatchObject(
    refusal(403, 'CONSENT_REQUIRED'),
  )

  const wrong = code === '000000' ? '111111' : '000000'
  for (let i = 0; i < 5; i++)
    expect(await consent(wrong)).toMatchObject(refusal(422, 'INVALID_CONSENT_CODE'))
  expect(await consent(code)).toMatchObject(refusal(422, 'CONSENT_CODE_ENDED'))

  server.outbox.items.length = 0
  await parent.post('/family/consent/resend')
  expect((await consent(await server.outbox.waitFor(parent.email, /\b\d{6}\b/))).status).toBe(200)
  expect((await parent.send('POST', '/children', { displayName: 'Maya' })).status).toBe(201)
})
