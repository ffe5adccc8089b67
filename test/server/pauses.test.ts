import { dayRange } from '@tidyjar/dates'
import { expect, test } from 'vitest'
import {
  daysOf,
  makeTask,
  occurrencesOf,
  submitNext,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/chores'
import { makeChild, makeFamily, standingOf } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function createFamilyWithTask() {
  const { parent, child } = await makeFamily(server)
  const task = await makeTask(parent, [child])
  const addPause = (from: string, to = from, fields = {}) =>
    parent.post(`/children/${child.id}/pauses`, { from, to, ...fields })
  const completeToday = async () =>
    parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  return { parent, child, task, addPause, completeToday }
}

test('a pause excuses its first and last day and those between', async () => {
  const { child, addPause } = await createFamilyWithTask()
  await addPause(MONDAY, WEDNESDAY)
  expect(await daysOf(child, 'excused')).toEqual([MONDAY, TUESDAY, WEDNESDAY])
})

test('a pause leaves a submitted occurrence in the review queue', async () => {
  const { child, addPause } = await createFamilyWithTask()
  await submitNext(child)
  await addPause(MONDAY)
  expect(await daysOf(child, 'submitted')).toEqual([MONDAY])
})

test("a child's pause does not affect a sibling", async () => {
  const { parent, addPause } = await createFamilyWithTask()
  const sibling = await makeChild(parent, 'Theo')
  await makeTask(parent, [sibling])
  await addPause(MONDAY)
  expect(await daysOf(sibling, 'excused')).toEqual([])
})

test("the family's pause covers a child and a task added later", async () => {
  const { parent } = await createFamilyWithTask()
  await parent.post('/family/pauses', { from: TUESDAY, to: TUESDAY })
  const sibling = await makeChild(parent, 'Theo')
  await makeTask(parent, [sibling])
  expect(await daysOf(sibling, 'excused')).toEqual([TUESDAY])
})

test('a pause of a past day restores the streak and pays its bonus', async () => {
  const { parent, child, addPause, completeToday } = await createFamilyWithTask()
  await parent.post('/streak-rules', { days: 2, bonusCents: 100, repeatable: true })
  await completeToday()
  await server.goTo(WEDNESDAY)
  await completeToday()
  await addPause(TUESDAY)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 500 })
})

test('a repeating pause excuses every other week', async () => {
  const { child, addPause } = await createFamilyWithTask()
  await addPause(MONDAY, '2027-01-10', { repeatWeeks: 2 })
  for (const day of ['2027-01-11', '2027-01-18']) await server.goTo(day)
  expect(await daysOf(child, 'excused')).toEqual([
    ...dayRange(MONDAY, '2027-01-10'),
    ...dayRange('2027-01-18', '2027-01-24'),
  ])
})

test('a rejection whose retry day is paused is excused, also after an outage', async () => {
  const { parent, child, addPause } = await createFamilyWithTask()
  await addPause(TUESDAY)
  await parent.post(`/occurrences/${(await submitNext(child)).id}/reject`, { reason: 'Not made' })
  await server.goTo('2027-01-20')
  expect(await daysOf(child, 'excused')).toEqual([MONDAY, TUESDAY])
})

test('undoing a decision on a paused past day excuses the occurrence', async () => {
  const { parent, child, addPause } = await createFamilyWithTask()
  const [{ id }] = await occurrencesOf(child)
  await parent.post(`/occurrences/${id}/mark-done`)
  await addPause(MONDAY)
  await server.goTo(TUESDAY)
  expect(await parent.post(`/occurrences/${id}/undo`)).toMatchObject({ status: 'excused' })
})

test('an edit keeps paused days excused', async () => {
  const { parent, child, task, addPause } = await createFamilyWithTask()
  await addPause(MONDAY, TUESDAY)
  for (const archived of [true, false]) await parent.patch(`/tasks/${task.id}`, { archived })
  expect(await daysOf(child, 'excused')).toEqual([MONDAY, TUESDAY])
})

test('removing a pause restores today and later days, and leaves past days excused', async () => {
  const { parent, child, addPause } = await createFamilyWithTask()
  const pause = await addPause(MONDAY, THURSDAY)
  await server.goTo(TUESDAY)
  await parent.delete(`/pauses/${pause.id}`)
  expect(await daysOf(child, 'excused')).toEqual([MONDAY])
})

test('removing a pause does not restore an archived task', async () => {
  const { parent, child, task, addPause } = await createFamilyWithTask()
  const pause = await addPause(MONDAY, THURSDAY)
  await parent.patch(`/tasks/${task.id}`, { archived: true })
  await parent.delete(`/pauses/${pause.id}`)
  expect(await daysOf(child, 'todo')).toEqual([])
})

test.each([
  { pausesAllowance: undefined, balanceCents: 1000 },
  { pausesAllowance: true, balanceCents: 500 },
])(
  'with pausesAllowance $pausesAllowance, two paydays pay $balanceCents',
  async ({ pausesAllowance, balanceCents }) => {
    const { parent, child, addPause } = await createFamilyWithTask()
    await parent.put(`/children/${child.id}/allowance`, {
      amountCents: 500,
      frequency: 'weekly',
      weekday: 2,
      enabled: true,
    })
    await addPause(TUESDAY, TUESDAY, { pausesAllowance })
    await server.goTo('2027-01-13')
    expect(await standingOf(child)).toMatchObject({ balanceCents })
  },
)

test.each([
  ['to', { from: TUESDAY, to: MONDAY }],
  ['repeatWeeks', { from: MONDAY, to: '2027-01-10', repeatWeeks: 1 }],
  ['repeatUntil', { from: MONDAY, to: TUESDAY, repeatWeeks: 1, repeatUntil: MONDAY }],
])('an impossible pause is refused at %s', async (field, body) => {
  const { parent } = await makeFamily(server, { names: [] })
  expect(await parent.send('POST', '/family/pauses', body)).toMatchObject({
    status: 422,
    body: { fields: { [field]: expect.any(String) } },
  })
})

test('the week grid counts each day by status and marks paused days', async () => {
  const { parent, child, addPause, completeToday } = await createFamilyWithTask()
  const sibling = await makeChild(parent, 'Theo')
  await makeTask(parent, [child], { recurrence: 'once' })
  await completeToday()
  await addPause(WEDNESDAY)
  await server.goTo(TUESDAY)
  const { days, rows } = await parent.get(`/week?day=${THURSDAY}`)
  expect(days).toEqual(dayRange(MONDAY, '2027-01-10'))
  expect(rows).toMatchObject([{ childId: child.id }, { childId: sibling.id }])
  expect(rows[0].cells.slice(0, 3)).toMatchObject([
    { approved: 1, missed: 1, todo: 0, paused: false },
    { todo: 1 },
    { excused: 1, paused: true },
  ])
})

test('a resubmission for a paused day is excused when taken back, however old the pause', async () => {
  const { parent, child, addPause } = await createFamilyWithTask()
  const path = `/occurrences/${(await submitNext(child)).id}`
  await addPause(MONDAY)
  await server.goTo('2027-01-10')
  await parent.post(`${path}/reject`, { reason: 'Not made' })
  await child.post(`${path}/submit`)
  expect(await child.post(`${path}/take-back`)).toMatchObject({ status: 'excused' })
})
