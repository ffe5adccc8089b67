import { createLogger } from '@tidyjar/backend/logger'
import { after, dayRange, MINUTE_MS } from '@tidyjar/dates'
import { expect, test } from 'vitest'
import {
  daysOf,
  historyOf,
  makeTask,
  occurrencesOf,
  submitNext,
  TUESDAY,
  WEDNESDAY,
} from '../support/chores'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

// One test breaks a family on purpose, which the sweep logs.
const server = useServer({ logger: createLogger('silent') })

test.each([
  ['of 25 hours', 'America/New_York', '2027-11-07', '2027-11-08T05:00Z'],
  ['of 23 hours', 'America/New_York', '2027-03-14', '2027-03-15T04:00Z'],
  ['whose midnight is skipped', 'America/Havana', '2027-03-13', '2027-03-14T05:00Z'],
  ['whose midnight comes twice', 'America/Havana', '2027-11-06', '2027-11-07T04:00Z'],
  ['at a quarter-hour offset', 'Asia/Kathmandu', '2027-06-01', '2027-06-01T18:15Z'],
  ['far behind UTC', 'Pacific/Pago_Pago', '2027-12-31', '2028-01-01T11:00Z'],
])("a day %s ends at the family's midnight", async (_kind, timeZone, day, midnight) => {
  const moveBy = (minutes: number) =>
    server.moveClock(after(new Date(midnight), minutes * MINUTE_MS))
  await moveBy(-600)
  const { parent, child } = await makeFamily(server, { timeZone })
  await makeTask(parent, [child])
  for (const [minutes, missed] of [
    [-30, []],
    [-1, []],
    [0, [day]],
    [65, [day]],
  ] as const) {
    await moveBy(minutes)
    expect(await daysOf(child, 'missed')).toEqual(missed)
    expect(await daysOf(child, 'todo')).toHaveLength(8)
  }
})

test("on Auckland's Wednesday morning, a Tuesday task is not due", async () => {
  await server.moveClock(`${WEDNESDAY}T09:00+13:00`)
  const { parent, child } = await makeFamily(server, { timeZone: 'Pacific/Auckland' })
  await makeTask(parent, [child], { title: 'Tuesdays', recurrence: 'weekdays', weekdays: [2] })
  await makeTask(parent, [child], { title: 'Wednesdays', recurrence: 'weekdays', weekdays: [3] })
  expect(await occurrencesOf(child)).toMatchObject([{ title: 'Wednesdays', dueDate: WEDNESDAY }])
  expect(await occurrencesOf(child, TUESDAY)).toEqual([])
})

test('after an outage no past day is planned, and work done during it still arrives', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  await server.goTo('2027-01-19')
  expect(await daysOf(child, 'missed')).toEqual(dayRange(MONDAY, '2027-01-11'))
  expect(await daysOf(child, 'todo')).toEqual(dayRange('2027-01-19', '2027-01-26'))

  const [{ id }] = await occurrencesOf(child, TUESDAY)
  await child.post(`/occurrences/${id}/submit`, { completedAt: `${TUESDAY}T20:00:00-05:00` })
  expect(await daysOf(child, 'submitted')).toEqual([TUESDAY])
})

test('sweeps that repeat or overlap change nothing more', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  await submitNext(child)
  await server.goTo(WEDNESDAY)
  const once = await historyOf(child)
  // As if each sweep had found the family due before any of them got its lock.
  await server.sql(`update families set next_day_at = next_day_at - interval '2 days'`)
  await Promise.all([1, 2, 3].map(() => server.goTo(WEDNESDAY, '10:01')))
  expect(await historyOf(child)).toEqual(once)
  expect(await daysOf(child, 'missed')).toEqual([TUESDAY])
})

test("one family's failure stops no other, and it catches up once mended", async () => {
  const families = []
  for (let count = 0; count < 6; count++) {
    const made = await makeFamily(server)
    families.push({ ...made, task: await makeTask(made.parent, [made.child]) })
  }
  const { task, child } = families.shift()!
  const [{ title }] = await server.sql('select title from tasks where id = $1', [task.id])
  const setTitle = (sealed: Buffer) =>
    server.sql('update tasks set title = $2 where id = $1', [task.id, sealed])

  await setTitle(Buffer.alloc(40))
  await server.goTo(TUESDAY)
  expect(await daysOf(child, 'missed')).toEqual([])
  for (const other of families) expect(await daysOf(other.child, 'missed')).toEqual([MONDAY])

  await setTitle(title)
  await server.goTo(TUESDAY, '10:01')
  expect(await daysOf(child, 'missed')).toEqual([MONDAY])
})
