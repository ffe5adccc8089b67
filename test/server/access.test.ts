import { afterAll, beforeAll, expect, test } from 'vitest'
import { Client } from '../support/client'
import { makeFamily } from '../support/family'
import { aimAt, makeFullFamily, OPERATIONS, type FullFamily } from '../support/every-route'
import { startTestServer, type TestServer } from '../support/test-server'

let server: TestServer
let ours: FullFamily
let strangers: Awaited<ReturnType<typeof makeFamily>>

beforeAll(async () => {
  server = await startTestServer()
  await server.reset()
  ours = await makeFullFamily(server)
  strangers = await makeFamily(server)
})
afterAll(() => server?.stop())

const withAccess = (...kinds: string[]) =>
  OPERATIONS.filter(({ access }) => kinds.includes(access ?? 'public'))
const namesSomething = ({ path, body, query }: (typeof OPERATIONS)[number]) =>
  path.includes('{') ||
  path === '/proofs' ||
  /"(id|childIds?|occurrenceIds?)"/.test(
    JSON.stringify([body?.properties, query.map(({ name }) => name)]),
  )

test('only the ways in are open without a sign-in', () => {
  const others = withAccess('public').filter(({ path }) => !path.startsWith('/auth/'))
  expect(others.map(({ name }) => name).sort()).toEqual(['GET /health', 'GET /server'])
})

test.each(OPERATIONS.filter(({ access }) => access))('$name needs a sign-in', async (operation) => {
  expect((await aimAt(ours, operation, new Client(server.url))).status).toBe(401)
})

test.each(withAccess('parent', 'account'))('$name refuses a child', async (operation) => {
  expect((await aimAt(ours, operation, ours.child)).status).toBe(403)
})

test.each(withAccess('child'))('$name refuses a parent', async (operation) => {
  expect((await aimAt(ours, operation, ours.parent)).status).toBe(403)
})

test.each(withAccess('parent', 'member').filter(namesSomething))(
  "$name hides our data from another family's parent",
  async (operation) => {
    expect(await aimAt(ours, operation, strangers.parent)).toMatchObject({
      status: 404,
      body: { code: 'NOT_FOUND' },
    })
  },
)

test.each(withAccess('child', 'member').filter(namesSomething))(
  "$name hides a child's data from a sibling, and from another family's child",
  async (operation) => {
    for (const other of [ours.sibling, strangers.child]) {
      expect(await aimAt(ours, operation, other)).toMatchObject({ status: 404 })
    }
  },
)
