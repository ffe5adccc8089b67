import { expect, test } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf } from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()
const weekly = (amountCents: number) => ({
  amountCents,
  frequency: 'weekly',
  weekday: 2,
  enabled: true,
})

test('a patch changes only what it names', async () => {
  const { parent, child } = await makeFamily(server, { currency: 'EUR' })
  await parent.patch('/family', { mediaRetentionDays: 7 })
  const expected = { name: 'Us', currency: 'EUR', timeZone: ZONE, mediaRetentionDays: 7 }
  expect(await parent.patch('/family', { name: ' Us ' })).toMatchObject(expected)
  expect(await parent.patch('/family', {})).toMatchObject(expected)
  expect(await child.get('/family')).toMatchObject(expected)
})

test('a patch names each field that is wrong', async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const patch = { name: '', currency: 'ZZZ', timeZone: 'Mars/Base', mediaRetentionDays: 8 }
  const { status, body } = await parent.send('PATCH', '/family', patch)
  expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(patch)])
})

test.each([
  ['USD', 250, 'eur', 250],
  ['USD', 20_000, 'JPY', 200],
  ['USD', 250, 'JPY', 3],
  ['USD', 25, 'JPY', 1],
  ['USD', 250, 'KWD', 2500],
  ['JPY', 200, 'USD', 20_000],
  ['INR', 400_000, 'USD', 50_000],
])('amounts of %s %i become %s %i', async (from, before, currency, after) => {
  const { parent, child } = await makeFamily(server, { currency: from })
  await makeTask(parent, [child], { rewardCents: before })
  await makeTask(parent, [child], { rewardCents: 0 })
  await parent.put(`/children/${child.id}/allowance`, weekly(before))
  await parent.post('/streak-rules', { days: 3, bonusCents: before, repeatable: true })
  await parent.patch('/family', { currency })

  const rewards = async () =>
    new Set((await occurrencesOf(child)).map(({ rewardCents }) => rewardCents))
  expect(await rewards()).toEqual(new Set([after, 0]))
  expect((await parent.get('/streak-rules')).items).toMatchObject([{ bonusCents: after }])
  await server.goTo('2027-01-13')
  expect(await rewards()).toEqual(new Set([after, 0]))
  expect(await ledgerOf(child)).toMatchObject([{ amountCents: after }, { amountCents: after }])
})

test('the first ledger entry fixes the currency', async () => {
  const { parent, child } = await makeFamily(server)
  expect(await parent.get('/family/currency')).toEqual({ currency: 'USD', fixed: false })
  await parent.post('/adjustments', { childId: child.id, amountCents: 100, note: 'Gift' })
  expect(await parent.get('/family/currency')).toEqual({ currency: 'USD', fixed: true })
  expect(
    await parent.send('PATCH', '/family', { currency: 'EUR', timeZone: 'Europe/Paris' }),
  ).toMatchObject(refusal(409, 'CURRENCY_FIXED'))
  expect(await parent.patch('/family', { currency: 'USD' })).toMatchObject({ timeZone: ZONE })
})

test('tasks and allowance follow a new time zone', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  await parent.put(`/children/${child.id}/allowance`, weekly(500))
  const { days } = await parent.patch('/family', { timeZone: 'america/los angeles' })
  expect(days[0]).toEqual({ day: MONDAY, endsAt: '2027-01-05T08:00:00.000Z' })

  await server.moveClock('2027-01-05T06:00:00Z')
  expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ status: 'todo' }])
  expect(await ledgerOf(child)).toEqual([])
  await server.moveClock('2027-01-05T08:05:00Z')
  expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ status: 'missed' }])
  expect(await ledgerOf(child)).toMatchObject([{ type: 'allowance', amountCents: 500 }])
})
