import { dayAt } from '@tidyjar/dates'
import { expect, onTestFinished, test, vi } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf } from '../support/chores'
import type { Client } from '../support/client'
import { makeFamily, standingOf } from '../support/family'
import { MONDAY_ALLOWANCE, setAllowance } from '../support/money'
import { ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function paydaysOf(child: Client, zone = ZONE) {
  return (await ledgerOf(child)).map((entry) => dayAt(new Date(entry.createdAt), zone)).reverse()
}

test('a 25-hour day ends at its own midnight, and the allowance follows at 00:05, once', async () => {
  await server.goTo('2027-11-07')
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { recurrence: 'once' })
  const rule = await setAllowance(parent, child)
  expect(rule).toMatchObject({
    ...MONDAY_ALLOWANCE,
    monthDay: null,
    nextRunAt: '2027-11-08T05:05:00.000Z',
  })

  const paid = [{ type: 'allowance', amountCents: 500, createdBy: null, createdAt: rule.nextRunAt }]
  for (const [time, status, ledger] of [
    ['04:30', 'todo', []],
    ['05:00', 'missed', []],
    ['05:05', 'missed', paid],
    ['06:05', 'missed', paid],
  ] as const) {
    await server.moveClock(new Date(`2027-11-08T${time}Z`))
    expect(await occurrencesOf(child, '2027-11-07')).toMatchObject([{ status }])
    expect(await ledgerOf(child)).toMatchObject(ledger)
  }
})

test('after an outage each missed run is paid once, dated on its day, even by several sweeps', async () => {
  await server.goTo('2027-01-03')
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  await Promise.all([1, 2, 3].map(() => server.goTo('2027-01-19')))
  expect(await paydaysOf(child)).toEqual(['2027-01-04', '2027-01-11', '2027-01-18'])
  expect(await standingOf(child)).toMatchObject({ balanceCents: 1500 })
  expect(await parent.get('/allowances')).toMatchObject({ items: [{ nextDay: '2027-01-25' }] })
})

test.each([
  ['skipped', 'America/Santiago', '2027-09-03', '2027-09-06', '2027-09-05T04:00:00.000Z'],
  ['repeated', 'America/Havana', '2027-11-05', '2027-11-08', '2027-11-07T04:05:00.000Z'],
])('a %s 00:05 pays once', async (_, timeZone, before, later, createdAt) => {
  await server.goTo(before)
  const { parent, child } = await makeFamily(server, { timeZone })
  await setAllowance(parent, child, { weekday: 7 })
  await server.moveClock(new Date(createdAt))
  await server.goTo(later)
  expect(await ledgerOf(child)).toMatchObject([{ createdAt }])
})

test.each([
  ['moved to Tuesday', [{ weekday: 2 }], '2027-01-19'],
  ['moved to Sunday', [{ weekday: 7 }], '2027-01-24'],
  ['raised', [{ amountCents: 900 }], '2027-01-18'],
  ['turned off and on', [{ enabled: false }, { weekday: 3 }], '2027-01-20'],
  ['made monthly', [{ frequency: 'monthly', monthDay: 12 }], '2027-02-12'],
  ['made monthly and back', [{ frequency: 'monthly', monthDay: 1 }, { weekday: 2 }], '2027-01-19'],
])("Monday's allowance, once paid and then %s, doesn't pay again", async (_, edits, nextDay) => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  await server.goTo('2027-01-11')
  for (const edit of edits) await setAllowance(parent, child, edit)
  await server.goTo(nextDay)
  expect(await paydaysOf(child)).toEqual(['2027-01-11', nextDay])
})

test('a monthly allowance pays once a month, however its day moves', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child, { frequency: 'monthly', monthDay: 5 })
  await server.goTo('2027-01-06')
  const rule = await setAllowance(parent, child, { frequency: 'monthly', monthDay: 28 })
  expect(rule).toMatchObject({ weekday: null, monthDay: 28, nextDay: '2027-02-28' })
  await server.goTo('2027-04-01')
  expect(await paydaysOf(child)).toEqual(['2027-01-05', '2027-02-28', '2027-03-28'])
})

test('making a rule or turning it on again never pays for the past', async () => {
  const { parent, child } = await makeFamily(server)
  expect(await setAllowance(parent, child)).toMatchObject({ nextDay: '2027-01-11' })
  expect(await setAllowance(parent, child, { enabled: false })).toMatchObject({
    enabled: false,
    nextRunAt: null,
  })
  await server.goTo('2027-01-25')
  await setAllowance(parent, child)
  await server.goTo('2027-02-01')
  expect(await paydaysOf(child)).toEqual(['2027-02-01'])
})

test('an edit that comes before the sweep still pays what the old rule owed', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  const clock = vi
    .spyOn(server.runtime.clock, 'now')
    .mockReturnValue(new Date('2027-01-11T05:05:20Z'))
  onTestFinished(() => clock.mockRestore())
  await setAllowance(parent, child, { amountCents: 100, enabled: false })
  expect(await ledgerOf(child)).toMatchObject([{ amountCents: 500, createdBy: null }])
})

test('moving west, to where it is still Sunday, does not pay Monday again', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  await server.goTo('2027-01-11', '00:10')
  await parent.patch('/family', { timeZone: 'Pacific/Honolulu' })
  const next = { nextRunAt: '2027-01-18T10:05:00.000Z' }
  expect(await parent.get('/allowances')).toMatchObject({ items: [next] })
  expect(await setAllowance(parent, child)).toMatchObject(next)
  await server.goTo('2027-01-17')
  expect(await paydaysOf(child)).toEqual(['2027-01-11'])
})

test('moving east, to where Monday has begun, does not lose that week', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  await server.goTo('2027-01-10', '20:00')
  await parent.patch('/family', { timeZone: 'Asia/Tokyo' })
  await server.goTo('2027-01-19')
  expect(await paydaysOf(child, 'Asia/Tokyo')).toEqual(['2027-01-11', '2027-01-18'])
})

test('paydays pass unpaid while collecting is stopped for the child', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  await server.sql('update children set active = false')
  await server.goTo('2027-01-19')
  await server.sql('update children set active = true')
  await server.goTo('2027-01-25')
  expect(await paydaysOf(child)).toEqual(['2027-01-25'])
})

test('a bad rule names its field, and nothing is saved', async () => {
  const { parent, child } = await makeFamily(server)
  for (const [field, edit] of [
    ['monthDay', { frequency: 'monthly', monthDay: 29 }],
    ['monthDay', { frequency: 'monthly', monthDay: 0 }],
    ['monthDay', { frequency: 'monthly' }],
    ['weekday', { weekday: null }],
    ['weekday', { weekday: 8 }],
    ['frequency', { frequency: 'daily' }],
    ['amountCents', { amountCents: 0 }],
    ['amountCents', { amountCents: 2.5 }],
    ['amountCents', { amountCents: 50_001 }],
  ] as const) {
    const reply = await parent.send('PUT', `/children/${child.id}/allowance`, {
      ...MONDAY_ALLOWANCE,
      ...edit,
    })
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]])
  }
  expect(await parent.get('/allowances')).toEqual({ items: [], nextCursor: null })
})

test('the next payday that is shown skips a pause of the allowance', async () => {
  const { parent, child } = await makeFamily(server)
  await setAllowance(parent, child)
  await parent.post(`/children/${child.id}/pauses`, {
    from: '2027-01-10',
    to: '2027-01-18',
    pausesAllowance: true,
  })
  expect((await parent.get('/allowances')).items).toMatchObject([{ nextDay: '2027-01-25' }])
  expect((await child.get(`/children/${child.id}/money`)).allowance.nextDay).toBe('2027-01-25')
})
