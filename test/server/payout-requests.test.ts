import { expect, test } from 'vitest'
import { ledgerOf } from '../support/chores'
import { refusal } from '../support/client'
import { addCoParent, makeFamily, standingOf } from '../support/family'
import {
  addGoal,
  fillJars,
  getJars,
  getMoneySummary,
  giveMoney,
  sendPayout,
} from '../support/money'
import { useServer } from '../support/use-server'

const server = useServer()

async function makePendingRequest() {
  const { parent, child } = await makeFamily(server)
  await fillJars(parent, child, { spend: 600, give: 400 })
  const { id } = await child.post('/payout-requests', {
    amountCents: 300,
    note: 'Animal shelter',
    jar: 'give',
  })
  return { parent, child, requestId: id, path: `/payout-requests/${id}` }
}

test('a request reaches the parent and writes no entry', async () => {
  const { parent, requestId } = await makePendingRequest()
  expect((await parent.get('/family')).children).toMatchObject([
    {
      balanceCents: 1000,
      payoutRequest: { id: requestId, amountCents: 300, note: 'Animal shelter' },
    },
  ])
  expect((await parent.get('/activity')).items[0]).toMatchObject({
    kind: 'payoutRequested',
    actorName: 'Maya',
  })
  expect((await parent.get('/reviews')).total).toBe(0)
})

test('a request above the balance is refused', async () => {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 500)
  expect(await child.send('POST', '/payout-requests', { amountCents: 501 })).toMatchObject(
    refusal(409, 'EXCEEDS_BALANCE'),
  )
  expect((await standingOf(child)).payoutRequest).toBeNull()
})

test('a child can ask again only after the pending request is closed', async () => {
  const { child, path } = await makePendingRequest()
  const sendRequest = () => child.send('POST', '/payout-requests', { amountCents: 100 })
  expect(await sendRequest()).toMatchObject(refusal(409, 'REQUEST_PENDING'))
  await child.post(`${path}/cancel`)
  expect((await sendRequest()).status).toBe(201)
})

test('two parents who pay a request concurrently record one payout, from its jar', async () => {
  const { parent, child, requestId } = await makePendingRequest()
  const parents = [parent, await addCoParent(server, parent)]
  const replies = await Promise.all(
    parents.map((payer) => sendPayout(payer, child, 300, { requestId })),
  )
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409])
  expect(await getJars(child)).toEqual([600, 0, 100])
  expect((await ledgerOf(child))[0].note).toBe('Animal shelter')
})

test('of a concurrent payout, decline and cancellation, exactly one succeeds', async () => {
  const { parent, child, requestId, path } = await makePendingRequest()
  const replies = await Promise.all([
    sendPayout(parent, child, 300, { requestId }),
    parent.send('POST', `${path}/decline`, { reason: 'No' }),
    child.send('POST', `${path}/cancel`),
  ])
  expect(replies.filter((reply) => reply.body.code === 'REQUEST_CLOSED')).toHaveLength(2)
  expect((await standingOf(child)).balanceCents).toBe(replies[0].status === 201 ? 700 : 1000)
})

test('a refused payout leaves the request pending', async () => {
  const { parent, child, requestId } = await makePendingRequest()
  await sendPayout(parent, child, 900)
  expect(await sendPayout(parent, child, 300, { requestId })).toMatchObject(
    refusal(409, 'EXCEEDS_BALANCE'),
  )
  expect((await standingOf(child)).payoutRequest.id).toBe(requestId)
})

test('the child sees the reason for a decline for 7 days', async () => {
  const { parent, child, path } = await makePendingRequest()
  await parent.post(`${path}/decline`, { reason: 'On Saturday' })
  expect((await getMoneySummary(child)).declinedRequest.declineReason).toBe('On Saturday')
  await server.goTo('2027-01-12')
  expect((await getMoneySummary(child)).declinedRequest).toBeNull()
})

test.each(['goalId', 'requestId'] as const)(
  'a payout with %s closes both a goal and the request for it',
  async (field) => {
    const { parent, child } = await makeFamily(server)
    await giveMoney(parent, child, 9000)
    const goalId = (await addGoal(child)).id
    const requestId = (await child.post('/payout-requests', { amountCents: 4000, goalId })).id
    await sendPayout(parent, child, 4000, { [field]: { goalId, requestId }[field] })
    expect((await standingOf(child)).payoutRequest).toBeNull()
    expect((await getMoneySummary(child)).goals).toEqual([])
  },
)

test('goal names, request notes and decline reasons are encrypted at rest', async () => {
  const { parent, child, path } = await makePendingRequest()
  await addGoal(child)
  await parent.post(`${path}/decline`, { reason: 'On Saturday' })
  const [row] = await server.sql('select name, note, decline_reason from goals, payout_requests')
  expect(Buffer.concat(Object.values(row)).toString()).not.toMatch(/helmet|shelter|Saturday/)
})
