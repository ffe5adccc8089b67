import { after, dayRange, MINUTE_MS } from '@tidyjar/dates'
import { expect, test } from 'vitest'
import { daysOf, makeTask, occurrencesOf, submitNext, TUESDAY, WEDNESDAY } from '../support/chores'
import { makeFamily, standingOf } from '../support/family'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function familyIn(timeZone: string, fields = {}) {
  const { parent, child } = await makeFamily(server, { timeZone })
  const task = await makeTask(parent, [child], fields)
  const moveTo = (zone: string) => parent.patch('/family', { timeZone: zone })
  async function expectMissedAt(day: string, instant: string) {
    await server.moveClock(after(new Date(instant), -MINUTE_MS))
    expect(await occurrencesOf(child)).toContainEqual(
      expect.objectContaining({ dueDate: day, status: 'todo' }),
    )
    await server.moveClock(instant)
    expect(await occurrencesOf(child, day)).toMatchObject([{ status: 'missed' }])
  }
  return { parent, child, task, moveTo, expectMissedAt }
}

test.each([
  ['America/Los_Angeles', `${TUESDAY}T08:00Z`, `${WEDNESDAY}T08:00Z`],
  ['Europe/Berlin', `${TUESDAY}T05:00Z`, `${TUESDAY}T23:00Z`],
  // It is already Tuesday there, so that day has begun too.
  ['Pacific/Auckland', `${TUESDAY}T05:00Z`, `${WEDNESDAY}T05:00Z`],
])(
  "from New York to %s, today's tasks keep the later midnight",
  async (zone, mondayEnds, tuesdayEnds) => {
    const { moveTo, expectMissedAt } = await familyIn(ZONE)
    await moveTo(zone)
    await expectMissedAt(MONDAY, mondayEnds)
    await expectMissedAt(TUESDAY, tuesdayEnds)
  },
)

test('a move that skips a whole day misses nothing at once', async () => {
  await server.moveClock(`${MONDAY}T23:30-11:00`)
  const { child, moveTo } = await familyIn('Pacific/Pago_Pago')
  await moveTo('Pacific/Kiritimati')
  expect(await daysOf(child, 'todo')).toEqual(dayRange(MONDAY, '2027-01-13'))
})

test('moving to and fro across the date line pays nothing twice', async () => {
  const { parent, child, moveTo } = await familyIn(ZONE)
  await parent.post('/streak-rules', { days: 2, bonusCents: 100, repeatable: true })
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  await moveTo('Pacific/Auckland')
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  for (const zone of [ZONE, 'Pacific/Auckland', ZONE]) await moveTo(zone)
  await server.goTo(TUESDAY)
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'approved' }])
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 500 })
})

test('work done offline is taken although a move turned its day into tomorrow', async () => {
  const { child, moveTo } = await familyIn('Pacific/Auckland')
  const [{ id }] = await occurrencesOf(child, TUESDAY)
  await server.goTo(MONDAY, '12:00')
  await moveTo(ZONE)
  await child.post(`/occurrences/${id}/submit`, { completedAt: `${MONDAY}T11:00:00-05:00` })
  expect(await daysOf(child, 'submitted')).toEqual([TUESDAY])
})

test('a rejected task keeps the whole of its extra day', async () => {
  const { parent, child, moveTo } = await familyIn(ZONE)
  await parent.post(`/occurrences/${(await submitNext(child)).id}/reject`, { reason: 'Again' })
  await moveTo('America/Los_Angeles')
  expect(await occurrencesOf(child)).toMatchObject([{ expiresAt: `${WEDNESDAY}T08:00:00.000Z` }])
})

test.each(['daily', 'once'])(
  'edits reach a %s task that a move left open from yesterday',
  async (recurrence) => {
    const { parent, child, task, moveTo } = await familyIn(ZONE, { recurrence })
    await moveTo('Pacific/Auckland')
    await parent.patch(`/tasks/${task.id}`, { title: 'Tidy up' })
    expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ title: 'Tidy up', status: 'todo' }])
    await parent.patch(`/tasks/${task.id}`, { archived: true })
    expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ status: 'excused' }])
  },
)

test("an unclaimed job follows the new zone's midnight", async () => {
  const { child, moveTo } = await familyIn(ZONE, { assignment: 'claim' })
  await moveTo('America/Los_Angeles')
  expect(await occurrencesOf(child)).toMatchObject([{ expiresAt: `${TUESDAY}T08:00:00.000Z` }])
})

test('a late arrival is accepted although a move west dates its completion a day early', async () => {
  const { child, moveTo } = await familyIn('Pacific/Auckland')
  const [{ id }] = await occurrencesOf(child, TUESDAY)
  await server.goTo(WEDNESDAY)
  await moveTo(ZONE)
  await child.post(`/occurrences/${id}/submit`, { completedAt: `${TUESDAY}T08:00:00+13:00` })
  expect(await daysOf(child, 'submitted')).toEqual([TUESDAY])
})

test('archiving a task that a move left open from yesterday recounts the streak', async () => {
  const { parent, child, task, moveTo } = await familyIn(ZONE)
  await moveTo('Pacific/Auckland')
  const [{ id }] = await occurrencesOf(child, TUESDAY)
  await parent.post(`/occurrences/${id}/mark-done`)
  await parent.patch(`/tasks/${task.id}`, { archived: true })
  expect(await standingOf(child)).toMatchObject({ currentStreak: 1 })
})
