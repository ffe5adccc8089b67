import { DEFAULT_LIMITS } from '@tidyjar/backend/domain/limits'
import { CALLS_PER_MINUTE, ROUTE_LIMITS } from '@tidyjar/backend/domain/rate-limits'
import { createContext } from '@tidyjar/backend/service/context'
import { createFloodGate } from '@tidyjar/backend/service/throttle'
import { beforeEach, expect, test } from 'vitest'
import openapi from '../../docs/api/openapi.json'
import { Client, refusal, type Reply } from '../support/client'
import { makeFamily, makeParent, PASSWORD } from '../support/family'
import { useServer } from '../support/use-server'

// Addresses that are reserved for documentation. They appear only in a header.
const HOME = '198.51.100.1'
const STRANGER = '203.0.113.9'
const LIMITED = refusal(429, 'RATE_LIMITED')

const server = useServer({ limits: { ...DEFAULT_LIMITS, trustedProxies: 1 } })
beforeEach(async () => void (await server.sql('delete from rate_limits')))

const postFrom = (address: string, path: string, body: unknown) =>
  new Client(server.url).send('POST', path, body, { 'x-forwarded-for': address })
const login = (address: string, email: string, password = PASSWORD) =>
  postFrom(address, '/auth/login', { email, password })

/** Sends the calls all at once, and counts the replies by status. */
async function burst(length: number, call: (index: number) => Promise<Reply>) {
  const counts: Record<number, number> = {}
  for (const { status } of await Promise.all(Array.from({ length }, (_, index) => call(index))))
    counts[status] = (counts[status] ?? 0) + 1
  return counts
}

test('ten wrong passwords stop a stranger for 15 minutes, and never the owner', async () => {
  const { email } = await makeParent(server)
  expect(
    await burst(14, (index) => login(STRANGER, email.toUpperCase() + ' '.repeat(index), 'guess')),
  ).toEqual({ 401: 10, 429: 4 })

  const stopped = await login(`${HOME}, ${STRANGER}`, email)
  expect(stopped).toMatchObject(LIMITED)
  expect(stopped.body.message).toBe('Too many tries. Try again in 15 minutes.')
  expect(stopped.body.lockedUntil).toMatch(/^2027-01-04T15:1[45]/)
  expect((await login(HOME, email)).status).toBe(200)
  expect(JSON.stringify(await server.sql('select key from rate_limits'))).not.toMatch(
    /tidyjar|203\.0/,
  )

  await server.sql('update rate_limits set expire = expire - 15 * 60000')
  expect((await login(STRANGER, email)).status).toBe(200)
})

test('right passwords and malformed requests are not counted', async () => {
  const { email } = await makeParent(server)
  for (let tries = 0; tries < 11; tries++) {
    expect((await login(HOME, email)).status).toBe(200)
    expect(await postFrom(HOME, '/auth/login', '{')).toMatchObject(refusal(422, 'MALFORMED_BODY'))
  }
})

test('sign-ups are limited by network', async () => {
  const signUp = (index: number) =>
    postFrom(`2001:db8::${index}`, '/auth/register', {
      email: `${index}@tidyjar.test`,
      password: PASSWORD,
      displayName: 'Al',
    })
  expect(await burst(21, signUp)).toEqual({ 201: 20, 429: 1 })
})

test('changing the device id gives no more tries at join codes', async () => {
  const { parent, child } = await makeFamily(server)
  const guess = (index: number) =>
    postFrom(STRANGER, '/auth/join', { code: '00000000', deviceId: `device-${index}` })
  expect(await burst(32, guess)).toEqual({ 422: 30, 429: 2 })
  const { code } = await parent.post(`/children/${child.id}/join-code`)
  expect((await postFrom(HOME, '/auth/join', { code, deviceId: 'tablet' })).status).toBe(200)
})

test("a stranger can neither flood a parent with reset mail nor spoil the parent's reset", async () => {
  const { email } = await makeParent(server)
  const ask = (address: string) => postFrom(address, '/auth/forgot-password', { email })
  const reset = (address: string, code: string) =>
    postFrom(address, '/auth/reset-password', { email, code, newPassword: 'battery staple' })
  expect(await burst(15, () => ask(STRANGER))).toEqual({ 204: 3, 429: 12 })
  await expect.poll(() => server.outbox.items, { timeout: 15_000 }).toHaveLength(3)
  server.outbox.items.length = 0

  expect((await ask(HOME)).status).toBe(204)
  const code = await server.outbox.waitFor(email, /(?<=reset code: )\w+/)
  expect(await burst(8, () => reset(STRANGER, '00000000'))).toEqual({ 422: 5, 429: 3 })
  expect((await reset(HOME, code)).status).toBe(200)
  expect(await burst(8, (index) => ask(`192.0.2.${index}`))).toEqual({ 204: 6, 429: 2 })
})

test("guessing the password on one device doesn't stop the owner on another", async () => {
  const stolen = await makeParent(server)
  const owner = new Client(server.url, (await login(HOME, stolen.email)).body)
  const change = (client: Client, password: string) =>
    client.send('PUT', '/me/password', { password, newPassword: stolen.email })
  expect(await burst(6, () => change(stolen, 'guess'))).toEqual({ 403: 5, 429: 1 })
  expect(await stolen.send('DELETE', '/me', { password: PASSWORD })).toMatchObject(LIMITED)
  expect((await change(owner, PASSWORD)).status).toBe(204)
  expect((await change(stolen, PASSWORD)).status).toBe(401)
})

test("an account's mail has one limit for all routes", async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const invite = (index: number) =>
    parent.send('POST', '/family/invites', { email: `${index}@tidyjar.test` })
  expect(await burst(16, invite)).toEqual({ 201: 14, 429: 2 })
  expect(await parent.send('POST', '/family/consent/resend')).toMatchObject(LIMITED)
})

test('the limit on all calls is per network, and writes nothing to the database', async () => {
  const { parent } = await makeFamily(server)
  await server.sql('delete from rate_limits')
  await parent.get('/family')
  expect(await server.sql('select from rate_limits')).toEqual([])

  const [gate, context] = [createFloodGate(), createContext(server.runtime)]
  for (let calls = 0; calls < CALLS_PER_MINUTE; calls++) await gate(context, STRANGER)
  await expect(gate(context, STRANGER)).rejects.toMatchObject({ kind: 'throttled' })
  await gate(context, HOME)
})

test('each limited route exists, and each route that takes a password or a code is limited', () => {
  const routes = Object.entries(openapi.paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, { requestBody }]) => ({
      name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      fields: requestBody?.content['application/json']?.schema.properties ?? {},
    })),
  )
  const limited = ROUTE_LIMITS.map(([method, path]) => `${method} ${path}`)
  expect(limited.filter((name) => routes.every((route) => route.name !== name))).toEqual([])
  const guessable = routes
    .filter(({ fields }) => fields.password || fields.code)
    .map(({ name }) => name)
  expect(guessable).toContain('POST /auth/login')
  expect(limited).toEqual(expect.arrayContaining(guessable))
})
