import { describe, expect, test, vi } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf, submitNext } from '../support/chores'
import { Client, refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

const join = (body: object) =>
  new Client(server.url).send('POST', '/auth/join', { deviceId: crypto.randomUUID(), ...body })

const newCode = async (parent: Client, child: Client): Promise<string> =>
  (await parent.post(`/children/${child.id}/join-code`)).code

test('an edit changes only what it names', async () => {
  const { parent, child } = await makeFamily(server)
  const edit = (patch: object) => parent.patch(`/children/${child.id}`, patch)
  await edit({ displayName: ' Zoë ', pin: '0042' })
  await edit({ avatarColor: 'Teal', balanceCents: 999 })
  expect(await edit({})).toMatchObject({
    displayName: 'Zoë',
    avatarColor: '#0b7a83',
    hasPin: true,
    balanceCents: 0,
    active: true,
  })
  for (const patch of [{ displayName: ' ' }, { pin: '' }, { pin: '123' }, { active: 'no' }])
    expect(await parent.send('PATCH', `/children/${child.id}`, patch)).toMatchObject(
      refusal(422, 'INVALID_INPUT'),
    )
})

test('joining follows the PIN as it is set, changed and removed', async () => {
  const { parent, child } = await makeFamily(server)
  const setPin = (pin: string | null) => parent.patch(`/children/${child.id}`, { pin })
  const code = await newCode(parent, child)
  await setPin('1111')
  expect(await join({ code })).toMatchObject(refusal(422, 'PIN_REQUIRED'))
  await setPin('2222')
  expect(await join({ code, pin: '1111' })).toMatchObject(refusal(422, 'INVALID_PIN'))
  expect((await join({ code, pin: '2222' })).status).toBe(200)
  await setPin(null)
  expect((await join({ code: await newCode(parent, child) })).status).toBe(200)
  expect((await child.send('GET', '/family')).status).toBe(200)
})

test('a device that is signed out gets 401 and its code is refused, while another stays', async () => {
  const { parent, child } = await makeFamily(server)
  const code = await newCode(parent, child)
  await server.goTo('2027-01-05')
  const tablet = new Client(
    server.url,
    (await join({ code, deviceId: 'tab', deviceKind: 'ipad' })).body,
  )
  expect((await parent.get(`/children/${child.id}/devices`)).items).toMatchObject([
    { deviceId: 'tab', deviceKind: 'ipad', lastUsedAt: expect.stringContaining('2027-01-05') },
    { deviceId: child.deviceId, deviceKind: null, lastUsedAt: expect.stringContaining(MONDAY) },
  ])

  await parent.delete(`/children/${child.id}/devices/tab`)
  expect((await tablet.send('GET', '/family')).status).toBe(401)
  expect(await join({ code, deviceId: 'tab' })).toMatchObject(refusal(422, 'INVALID_CODE'))
  expect((await child.get('/family')).children[0].deviceIds).toEqual([child.deviceId])
})

test("another family's parent finds no such child", async () => {
  const { child } = await makeFamily(server)
  const { parent: stranger } = await makeFamily(server)
  for (const [method, path, body] of [
    ['PATCH', '', { active: false }],
    ['DELETE', '', undefined],
    ['GET', '/devices', undefined],
    ['DELETE', `/devices/${child.deviceId}`, undefined],
    ['POST', '/join-code/send', { code: child.code, email: 'kid@tidyjar.test' }],
  ] as const) {
    expect(await stranger.send(method, `/children/${child.id}${path}`, body)).toMatchObject(
      refusal(404, 'NOT_FOUND'),
    )
  }
  expect((await child.send('GET', '/family')).status).toBe(200)
})

describe('sending a join code', () => {
  async function setUp() {
    const { parent, child } = await makeFamily(server)
    const code = await newCode(parent, child)
    const send = (body: object) =>
      parent.send('POST', `/children/${child.id}/join-code/send`, { code, ...body })
    return { child, code, send }
  }

  test.each([
    [{ email: ' Kid@Tidyjar.test ' }, 'kid@tidyjar.test'],
    [{ phone: '+1 (212) 555-0123' }, '+12125550123'],
    [{ phone: '0044 (0)7700 900.123' }, '+447700900123'],
  ])('%o reaches %s, without any name', async (address, to) => {
    const { code, send } = await setUp()
    expect((await send(address)).status).toBe(204)
    const text = await server.outbox.waitFor(to, /.+/s)
    expect(text).toContain(code)
    expect(text).not.toMatch(/Maya|Sam|Rivera/)
  })

  test('is refused for a code that no longer works, or without a usable address', async () => {
    const { child, code, send } = await setUp()
    const email = 'kid@tidyjar.test'
    expect((await send({})).body.fields).toHaveProperty('email')
    expect((await send({ phone: '212 555 0123' })).body.fields.phone).toContain('country code')
    expect(await send({ email, code: child.code })).toMatchObject(refusal(409, 'JOIN_CODE_ENDED'))
    await join({ code })
    expect(await send({ email })).toMatchObject(refusal(409, 'JOIN_CODE_ENDED'))
  })

  test('says so when the text does not go out', async () => {
    const { send } = await setUp()
    vi.spyOn(server.outbox.smsSender, 'send').mockRejectedValueOnce(new Error('no route'))
    expect(await send({ phone: '+12125550123' })).toMatchObject(refusal(422, 'SMS_NOT_SENT'))
  })
})

test('while collecting is stopped nothing is added, and the history and streak wait', async () => {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children)
  await parent.put(`/children/${child.id}/allowance`, {
    amountCents: 500,
    frequency: 'weekly',
    weekday: 5,
    enabled: true,
  })
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  await server.goTo('2027-01-05')
  const code = await newCode(parent, child)

  await parent.patch(`/children/${child.id}`, { active: false })
  expect((await child.send('GET', '/family')).status).toBe(401)
  expect(await join({ code })).toMatchObject(refusal(422, 'INVALID_CODE'))
  expect(await parent.send('POST', `/children/${child.id}/join-code`)).toMatchObject(
    refusal(409, 'COLLECTING_STOPPED'),
  )
  await server.goTo('2027-01-19')
  expect(
    (await parent.get(`/children/${child.id}/occurrences?from=${MONDAY}`)).items,
  ).toMatchObject([{ status: 'approved' }, { status: 'excused' }])
  expect(await occurrencesOf(children[1]!)).toMatchObject([{ status: 'todo' }])

  expect(await parent.patch(`/children/${child.id}`, { active: true })).toMatchObject({
    currentStreak: 1,
    balanceCents: 200,
    deviceIds: [],
  })
  child.signIn = (await join({ code: await newCode(parent, child) })).body
  await server.goTo('2027-01-19', '11:00')
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'todo', dueDate: '2027-01-19' }])
  expect(await ledgerOf(child)).toHaveLength(1)
})

test('a day after consent, one e-mail confirms it and says how to withdraw', async () => {
  const { parent } = await makeFamily(server)
  const confirmations = () =>
    server.outbox.items.filter(({ subject }) => /gave consent/.test(subject))
  await server.goTo('2027-01-05', '09:55')
  expect(confirmations()).toEqual([])
  await server.goTo('2027-01-05', '10:05')
  const text = await server.outbox.waitFor(parent.email, /withdraw your consent.+/s)
  expect(text).toMatch(/30 days.+privacy@tidyjar\.test/s)
  await server.goTo('2027-01-07')
  expect(confirmations()).toHaveLength(1)
})

test('a rejection that expires while collecting is stopped is excused', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const path = `/occurrences/${(await submitNext(child)).id}`
  await parent.patch(`/children/${child.id}`, { active: false })
  await parent.post(`${path}/reject`, { reason: 'Bed not made' })
  await server.goTo('2027-01-07')
  expect(await parent.get(path)).toMatchObject({ status: 'excused' })
})
