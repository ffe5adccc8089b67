import { expect, test } from 'vitest'
import { ledgerOf } from '../support/chores'
import type { Client } from '../support/client'
import { makeFamily } from '../support/family'
import {
  fillJars,
  getJars,
  getMoneySummary,
  giveMoney,
  INTEREST,
  setAllowance,
  setInterest,
} from '../support/money'
import { useServer } from '../support/use-server'

const server = useServer()

async function makeSaver(balanceCents: number) {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, balanceCents)
  await setInterest(parent, child)
  return { parent, child }
}

/** The date and amount of each interest entry, oldest first. */
async function listInterest(child: Client) {
  const entries = (await ledgerOf(child)).filter((entry) => entry.type === 'interest')
  return entries.map((entry) => [entry.createdAt, entry.amountCents]).toReversed()
}

test('interest is paid once, at 00:05 on the first of the month', async () => {
  const { child } = await makeSaver(1009)
  await server.goTo('2027-02-01', '00:03')
  expect(await listInterest(child)).toEqual([])
  await Promise.all([server.goTo('2027-02-01', '00:05'), server.goTo('2027-02-01', '00:06')])
  expect(await listInterest(child)).toEqual([['2027-02-01T05:05:00.000Z', 100]])
})

test('after an outage, each month is paid on the savings of its scheduled time', async () => {
  const { parent, child } = await makeSaver(1000)
  await setAllowance(parent, child, { amountCents: 1500, frequency: 'monthly', monthDay: 15 })
  await server.goTo('2027-04-02')
  expect(await listInterest(child)).toEqual([
    ['2027-02-01T05:05:00.000Z', 250],
    ['2027-03-01T05:05:00.000Z', 425],
    ['2027-04-01T04:05:00.000Z', 500],
  ])
})

test('with jars, interest is paid on the Save jar and into it', async () => {
  const { parent, child } = await makeSaver(1000)
  await fillJars(parent, child, { save: 300, give: 200 })
  await server.goTo('2027-02-01')
  expect(await getJars(child)).toEqual([1000, 330, 200])
})

test('a negative balance earns no entry', async () => {
  const { child } = await makeSaver(-1000)
  await server.goTo('2027-02-01')
  expect(await listInterest(child)).toEqual([])
})

test('enabling the rule again does not pay for the past', async () => {
  const { parent, child } = await makeSaver(1000)
  await setInterest(parent, child, { enabled: false })
  await server.goTo('2027-02-01')
  expect(await setInterest(parent, child)).toMatchObject({ nextDay: '2027-03-01' })
  await server.goTo('2027-02-02')
  expect(await listInterest(child)).toEqual([])
})

test('moving to a zone where the month has not begun pays nothing twice', async () => {
  const { parent, child } = await makeSaver(1000)
  await server.goTo('2027-02-01', '00:10')
  await parent.patch('/family', { timeZone: 'Pacific/Honolulu' })
  expect((await getMoneySummary(child)).interest.nextRunAt).toBe('2027-03-01T10:05:00.000Z')
  await setInterest(parent, child, { rateBasisPoints: 2000 })
  await server.goTo('2027-02-02')
  expect(await listInterest(child)).toHaveLength(1)
})

test('no interest is paid while collecting is stopped', async () => {
  const { parent, child } = await makeSaver(1000)
  await parent.patch(`/children/${child.id}`, { active: false })
  await server.goTo('2027-02-01')
  expect((await parent.get('/family')).children[0].balanceCents).toBe(1000)
})

test('an invalid rate or cap is refused and names its field', async () => {
  const { parent, child } = await makeFamily(server)
  for (const fields of [
    { rateBasisPoints: 0 },
    { rateBasisPoints: 10_001 },
    { capCents: 50_001 },
  ]) {
    const reply = await parent.send('PUT', `/children/${child.id}/interest`, {
      ...INTEREST,
      ...fields,
    })
    expect(Object.keys(reply.body.fields)).toEqual(Object.keys(fields))
  }
  expect((await getMoneySummary(child)).interest).toBeNull()
})
