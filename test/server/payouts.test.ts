import { expect, test } from 'vitest'
import { ledgerOf } from '../support/chores'
import { refusal } from '../support/client'
import { addCoParent, makeFamily, standingOf } from '../support/family'
import { giveMoney, MONDAY_ALLOWANCE, postKeyed } from '../support/money'
import { useServer } from '../support/use-server'

const server = useServer()

async function familyWith(balanceCents: number) {
  const made = await makeFamily(server)
  const { parent, child } = made
  await giveMoney(parent, child, balanceCents)
  const cash = (amountCents: unknown, fields = {}) => ({
    childId: child.id,
    amountCents,
    method: 'cash',
    ...fields,
  })
  const balance = async () => (await standingOf(child)).balanceCents
  return { ...made, cash, balance }
}

test('a payout is a negative entry with its method', async () => {
  const { parent, cash, balance } = await familyWith(1000)
  expect(
    await parent.post('/payouts', cash(400, { method: 'venmo', note: ' Lego ' })),
  ).toMatchObject({
    type: 'payout',
    amountCents: -400,
    method: 'venmo',
    note: 'Lego',
    createdBy: parent.id,
  })
  expect(await balance()).toBe(600)
  expect((await parent.get('/activity')).items.slice(0, 2)).toMatchObject([
    { kind: 'payout', amountCents: -400 },
    { kind: 'adjustment', amountCents: 1000 },
  ])
})

test('when both parents pay out the whole balance at once, one succeeds', async () => {
  const { parent, cash, balance } = await familyWith(500)
  const parents = [parent, await addCoParent(server, parent)]
  const replies = await Promise.all(parents.map((one) => postKeyed(one, '/payouts', cash(500))))
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409])
  expect(await balance()).toBe(0)
})

test('an advance must be confirmed, and nothing passes the floor', async () => {
  const { parent, cash, balance } = await familyWith(1000)
  expect(await postKeyed(parent, '/payouts', cash(1001))).toMatchObject(
    refusal(409, 'EXCEEDS_BALANCE'),
  )
  expect(await postKeyed(parent, '/payouts', cash(51_001, { advance: true }))).toMatchObject(
    refusal(409, 'BALANCE_FLOOR'),
  )
  expect(
    await postKeyed(parent, '/payouts', cash(Number.MAX_SAFE_INTEGER, { advance: true })),
  ).toMatchObject(refusal(409, 'BALANCE_FLOOR'))
  await parent.post('/payouts', cash(51_000, { advance: true }))
  expect(await postKeyed(parent, '/adjustments', cash(-1, { note: 'Fine' }))).toMatchObject(
    refusal(409, 'BALANCE_FLOOR'),
  )
  expect(await balance()).toBe(-50_000)
})

test('savings above the largest single reward can be paid out at once', async () => {
  const { parent, child, cash, balance } = await familyWith(50_000)
  await giveMoney(parent, child, 30_000)
  await parent.post('/payouts', cash(80_000))
  expect(await balance()).toBe(0)
})

test.each(['/payouts', '/adjustments'])('%s needs a key, and writes once for it', async (path) => {
  const { parent, child, cash } = await familyWith(500)
  const body = cash(500, { note: 'Once' })
  expect(await parent.send('POST', path, body)).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(/idempotency-key/i) },
  })

  const key = crypto.randomUUID()
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => postKeyed(parent, path, body, key)),
  )
  expect(replies).toMatchObject(Array(5).fill({ status: 201, body: replies[0]!.body }))
  expect(await postKeyed(parent, path, { ...body, amountCents: 1 }, key)).toMatchObject(
    refusal(409, 'IDEMPOTENCY_KEY_REUSED'),
  )
  expect(await ledgerOf(child)).toHaveLength(2)
})

test('the key of a refused payout can record it as an advance', async () => {
  const { parent, cash, balance } = await familyWith(100)
  const key = crypto.randomUUID()
  expect((await postKeyed(parent, '/payouts', cash(400), key)).status).toBe(409)
  expect((await postKeyed(parent, '/payouts', cash(400, { advance: true }), key)).status).toBe(201)
  expect(await balance()).toBe(-300)
})

test('bad input names its field, and nothing is written', async () => {
  const { parent, child, cash } = await familyWith(1000)
  const note = 'Why'
  for (const [path, field, body] of [
    ...[0, -1, 1.5, '4.00', null, 1e30].map(
      (amount) => ['/payouts', 'amountCents', cash(amount)] as const,
    ),
    ['/payouts', 'method', cash(100, { method: 'paypal' })],
    ['/payouts', 'childId', cash(100, { childId: 'maya' })],
    ['/payouts', 'note', cash(100, { note: 'x'.repeat(201) })],
    ...[0, 0.5, 50_001, -50_001].map(
      (amount) => ['/adjustments', 'amountCents', cash(amount, { note })] as const,
    ),
    ...[undefined, '', '  ', 'a\0b'].map(
      (text) => ['/adjustments', 'note', cash(100, { note: text })] as const,
    ),
  ] as const) {
    const reply = await postKeyed(parent, path, body)
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]])
  }
  expect(await ledgerOf(child)).toHaveLength(1)
})

test('a currency with small units has higher limits', async () => {
  const { parent, child } = await makeFamily(server, { currency: 'INR' })
  await giveMoney(parent, child, -500_000)
  await expect(giveMoney(parent, child, -1)).rejects.toThrow('below -₹5,000.00')
  await expect(giveMoney(parent, child, 500_001)).rejects.toThrow('The most is ₹5,000.00')
})

test("only a child's own parents can move their money or see their handles", async () => {
  const { child, cash, balance } = await familyWith(1000)
  const stranger = (await makeFamily(server)).parent
  for (const [method, path, body] of [
    ['POST', '/payouts', cash(100)],
    ['POST', '/adjustments', cash(100, { note: 'Mine' })],
    ['PUT', `/children/${child.id}/allowance`, MONDAY_ALLOWANCE],
    ['PATCH', `/children/${child.id}/payment-handles`, { venmo: 'someone-else' }],
    ['GET', `/children/${child.id}/payment-handles`, undefined],
  ] as const) {
    const headers = { 'idempotency-key': crypto.randomUUID() }
    expect((await child.send(method, path, body, headers)).status).toBe(403)
    expect((await stranger.send(method, path, body, headers)).status).toBe(404)
  }
  expect(await balance()).toBe(1000)
})

test('handles are saved one at a time, and sealed', async () => {
  const { parent, child } = await makeFamily(server)
  const path = `/children/${child.id}/payment-handles`
  await parent.patch(path, { venmo: ' @maya-r ', googlepay: 'maya@bank' })
  await parent.patch(path, { zelle: 'maya@tidyjar.test', googlepay: '' })
  expect(await parent.get(path)).toEqual({
    venmo: '@maya-r',
    zelle: 'maya@tidyjar.test',
    googlepay: '',
  })
  const [{ handles }] = await server.sql('select handles from payment_handles')
  expect(handles.toString()).not.toContain('maya')
})
