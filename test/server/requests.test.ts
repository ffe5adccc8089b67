import { Writable } from 'node:stream'
import { createLogger } from '@tidyjar/backend/logger'
import { expect, test } from 'vitest'
import { makeTask } from '../support/chores'
import { Client, refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { useServer } from '../support/use-server'

let log = ''
const toLog = new Writable({
  write(chunk, _, done) {
    log += chunk
    done()
  },
})
const server = useServer({ logger: createLogger('info', toLog) })

test('repeating a key changes nothing, even at the same moment', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const headers = { 'idempotency-key': crypto.randomUUID() }
  const addChild = (displayName: string) =>
    parent.send('POST', '/children', { displayName }, headers)

  const [first, ...repeats] = await Promise.all([
    addChild('Maya'),
    addChild('Maya'),
    addChild('Maya'),
  ])
  for (const repeat of repeats) expect(repeat).toMatchObject({ status: 201, body: first.body })
  expect(await addChild('Theo')).toMatchObject(refusal(409, 'IDEMPOTENCY_KEY_REUSED'))
  expect((await parent.get('/family')).children).toHaveLength(1)
})

test('a key repeated with the same fields in another order is a repeat', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const headers = { 'idempotency-key': crypto.randomUUID() }
  const first = await parent.send(
    'POST',
    '/children',
    { displayName: 'Maya', pin: '1234' },
    headers,
  )
  const repeat = await parent.send(
    'POST',
    '/children',
    { pin: '1234', displayName: 'Maya' },
    headers,
  )
  expect(repeat).toMatchObject({ status: 201, body: first.body })
})

test('a refused request does not use up its key', async () => {
  const { parent, child } = await makeFamily(server)
  const headers = { 'idempotency-key': crypto.randomUUID() }
  const task = { title: 'Dishes', childIds: [child.id], proofType: 'none', recurrence: 'daily' }
  expect(
    await parent.send('POST', '/tasks', { ...task, rewardCents: 50_001 }, headers),
  ).toMatchObject({
    status: 422,
    body: { fields: { rewardCents: 'The most is $500.00.' } },
  })
  expect(
    (await parent.send('POST', '/tasks', { ...task, rewardCents: 50_000 }, headers)).status,
  ).toBe(201)
})

test.each([
  ['cut-off JSON', '{"displayName":', {}, refusal(422, 'MALFORMED_BODY')],
  ['no body', undefined, {}, refusal(422, 'INVALID_INPUT')],
  ['a form', 'displayName=Maya', { 'content-type': 'text/plain' }, refusal(422, 'MALFORMED_BODY')],
  ['an oversized body', { displayName: 'x'.repeat(100_000) }, {}, refusal(413, 'BODY_TOO_LARGE')],
  ['a name of 31 characters', { displayName: 'x'.repeat(31) }, {}, refusal(422, 'INVALID_INPUT')],
  ['a NUL byte', { displayName: 'Ma\0ya' }, {}, refusal(422, 'INVALID_INPUT')],
  ['a PIN of 3 digits', { displayName: 'Maya', pin: '123' }, {}, refusal(422, 'INVALID_INPUT')],
  [
    'a key that is no UUID',
    { displayName: 'Maya' },
    { 'idempotency-key': '1' },
    refusal(422, 'INVALID_IDEMPOTENCY_KEY'),
  ],
])('%s is refused and changes nothing', async (_, body, headers, expected) => {
  const { parent } = await makeFamily(server, { names: [] })
  expect(await parent.send('POST', '/children', body, headers)).toMatchObject(expected)
  expect((await parent.get('/family')).children).toEqual([])
})

test('a name of 30 emoji fits', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  expect(await parent.post('/children', { displayName: ` ${'🦊'.repeat(30)} ` })).toMatchObject({
    displayName: '🦊'.repeat(30),
  })
})

test('an unknown path answers in the same form as any error', async () => {
  expect(await new Client(server.url).send('GET', '/nothing')).toMatchObject(
    refusal(404, 'NOT_FOUND'),
  )
})

test('the log names routes, and holds nothing that a family typed', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  await parent.send('GET', '/children/Maya/ledger')
  expect(log).toContain('"method":"POST","route":"/api/tasks","status":201')
  expect(log).not.toMatch(/Maya|Rivera|Make your bed|tidyjar\.test/)
})
