import { shiftDay } from '@tidyjar/dates'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  daysOf,
  historyOf,
  ledgerOf,
  makeTask,
  occurrencesOf,
  submitNext,
  TUESDAY,
  WEDNESDAY,
} from '../support/chores'
import { refusal } from '../support/client'
import { makeChild, makeFamily, standingOf } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function familyWithTask(fields = {}) {
  const { parent, child } = await makeFamily(server)
  const task = await makeTask(parent, [child], fields)
  const edit = (patch: object) => parent.patch(`/tasks/${task.id}`, patch)
  const finish = async () => parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  return { parent, child, edit, finish }
}

test('an edit changes only what is still to do, and keeps the ids', async () => {
  const { child, edit } = await familyWithTask()
  await submitNext(child)
  const [monday, , wednesday] = await historyOf(child)
  await edit({ title: 'Tidy up', recurrence: 'weekdays', weekdays: [3], dueTime: '18:00' })
  expect(await historyOf(child)).toEqual([
    monday,
    { ...wednesday, title: 'Tidy up', dueTime: '18:00' },
  ])
})

test('a submission is paid the reward that it was sent for', async () => {
  const { parent, child, edit } = await familyWithTask({ startDate: TUESDAY })
  await server.goTo(TUESDAY)
  const sent = await submitNext(child)
  await edit({ rewardCents: 50 })
  await parent.post(`/occurrences/${sent.id}/approve`)
  expect(await ledgerOf(child)).toMatchObject([{ amountCents: 200 }])
  expect(await occurrencesOf(child, WEDNESDAY)).toMatchObject([{ rewardCents: 50 }])
})

test.each([
  [MONDAY, { rewardCents: 50, proofType: 'photo' }, { rewardCents: 50, proofType: 'photo' }],
  [TUESDAY, { rewardCents: 50, proofType: 'photo' }, { rewardCents: 200, proofType: 'none' }],
  [TUESDAY, { rewardCents: 300 }, { rewardCents: 300 }],
])("on %s, editing Monday's new task to %j leaves today's at %j", async (day, patch, today) => {
  const { child, edit } = await familyWithTask()
  await server.goTo(day, '12:00')
  await edit(patch)
  await edit({ notes: 'A second edit changes no terms' })
  expect(await occurrencesOf(child, day, shiftDay(day, 1))).toMatchObject([today, patch])
})

test("archiving excuses today's, and restoring brings it back", async () => {
  const { child, edit } = await familyWithTask()
  const [today] = await occurrencesOf(child)
  await edit({ archived: true })
  expect(await historyOf(child)).toMatchObject([{ id: today.id, status: 'excused' }])
  await edit({ archived: false })
  expect(await occurrencesOf(child)).toEqual([today])
  expect(await daysOf(child, 'todo')).toHaveLength(8)
})

test('days spent archived are neither missed nor made up', async () => {
  const { child, edit, finish } = await familyWithTask()
  await finish()
  await edit({ archived: true })
  await server.goTo(WEDNESDAY)
  await edit({ archived: false })
  expect(await occurrencesOf(child, TUESDAY)).toEqual([])
  await finish()
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2 })
})

test("an edit doesn't undo a parent's excuse", async () => {
  const { parent, child, edit } = await familyWithTask()
  await parent.post(`/occurrences/${(await occurrencesOf(child))[0].id}/excuse`)
  await edit({ title: 'Tidy up' })
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'excused' }])
})

test.each([
  [{}, [{ archived: true }]],
  [{}, [{ startDate: TUESDAY }]],
  [{}, [{ recurrence: 'weekdays', weekdays: [2] }]],
  [{ recurrence: 'once' }, [{ startDate: TUESDAY }]],
  [{ recurrence: 'once' }, [{ startDate: TUESDAY }, { archived: true }]],
])('work done offline on %j is paid once after the edits %j', async (fields, patches) => {
  const { parent, child, edit } = await familyWithTask(fields)
  const [{ id }] = await occurrencesOf(child)
  await server.goTo(MONDAY, '12:00')
  for (const patch of patches) await edit(patch)
  await child.post(`/occurrences/${id}/submit`, { completedAt: `${MONDAY}T11:00:00-05:00` })
  await parent.post(`/occurrences/${id}/approve`)
  expect(await ledgerOf(child)).toMatchObject([{ amountCents: 200 }])
})

test("a moved one-off keeps its id, and can't be done before its new day", async () => {
  const { child, edit } = await familyWithTask({ recurrence: 'once' })
  const [{ id }] = await occurrencesOf(child)
  await edit({ startDate: '2027-02-01' })
  await server.goTo(MONDAY, '12:00')
  for (const body of [{}, { completedAt: `${MONDAY}T11:59:00-05:00` }]) {
    expect(await child.send('POST', `/occurrences/${id}/submit`, body)).toMatchObject(
      refusal(409, 'NOT_DUE_YET'),
    )
  }
  await server.goTo('2027-02-01')
  expect(await historyOf(child)).toMatchObject([{ id, dueDate: '2027-02-01', status: 'todo' }])
})

test("an approved one-off that is moved doesn't pay again", async () => {
  const { child, edit, finish } = await familyWithTask({ recurrence: 'once' })
  await finish()
  for (const day of [TUESDAY, WEDNESDAY]) {
    await edit({ startDate: day })
    await server.goTo(day)
  }
  expect(await historyOf(child)).toMatchObject([{ dueDate: MONDAY, status: 'approved' }])
})

test('however a one-off is edited, each child has one of it', async () => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const ids = children.map((child) => child.id)
  const step = fc.oneof(
    fc.record({ startDate: fc.constantFrom(MONDAY, TUESDAY, '2027-02-01') }),
    fc.record({ archived: fc.boolean() }),
    fc.record({ childIds: fc.subarray(ids, { minLength: 1 }) }),
  )
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(step, { maxLength: 6 }), async (isSent, patches) => {
      const task = await makeTask(parent, children, { recurrence: 'once' })
      const own = async (child: any) =>
        (await historyOf(child)).filter(({ taskId }) => taskId === task.id)
      if (isSent) await children[0]!.post(`/occurrences/${(await own(children[0]))[0].id}/submit`)
      for (const patch of [...patches, { archived: false, childIds: ids, startDate: WEDNESDAY }])
        await parent.patch(`/tasks/${task.id}`, patch)
      expect(await own(children[0])).toMatchObject([{ status: isSent ? 'submitted' : 'todo' }])
      expect(await own(children[1])).toMatchObject([{ status: 'todo', dueDate: WEDNESDAY }])
    }),
    { seed: 1, numRuns: 15 },
  )
})

test('a daily task that becomes a one-off keeps one occurrence to do', async () => {
  const { child, edit } = await familyWithTask()
  const [{ id }] = await occurrencesOf(child, TUESDAY)
  await edit({ recurrence: 'once', startDate: TUESDAY })
  await edit({ startDate: WEDNESDAY })
  expect(await historyOf(child)).toMatchObject([
    { dueDate: MONDAY, status: 'excused' },
    { id, dueDate: WEDNESDAY, status: 'todo' },
  ])
})

test.each(['daily', 'once'])(
  "adding a sibling to an approved %s task doesn't pay the first child again",
  async (recurrence) => {
    const { parent, child, edit, finish } = await familyWithTask({ recurrence })
    const sibling = await makeChild(parent, 'Theo')
    await finish()
    await edit({ childIds: [sibling.id] })
    await edit({ childIds: [child.id, sibling.id] })
    expect(await occurrencesOf(child)).toMatchObject([{ status: 'approved' }])
    expect(await occurrencesOf(sibling)).toMatchObject([{ status: 'todo' }])
    expect(await ledgerOf(child)).toHaveLength(1)
  },
)

test('a sibling added at bedtime can start tomorrow, while the first child keeps today', async () => {
  const { parent, child, edit } = await familyWithTask()
  const sibling = await makeChild(parent, 'Theo')
  await edit({ childIds: [child.id, sibling.id], addsFromTomorrow: true })
  await edit({ title: 'Tidy up' })
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'todo' }])
  expect((await daysOf(sibling))[0]).toBe(TUESDAY)
})

test('a task restored at bedtime can start tomorrow', async () => {
  const { child, edit } = await familyWithTask()
  await edit({ archived: true })
  await edit({ archived: false, addsFromTomorrow: true })
  expect((await daysOf(child, 'todo'))[0]).toBe(TUESDAY)
})

test("a deleted child's task leaves nothing in the activity or in a saved reply", async () => {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const task = await makeTask(parent, children, { title: "Maya's piano" })
  const copy = () =>
    parent.send('POST', '/tasks', { ...task, title: 'Dishes' }, { 'idempotency-key': task.id })
  await copy()
  await parent.patch(`/tasks/${task.id}`, { childIds: [child.id] })
  await parent.delete(`/children/${child.id}`)

  const paths = ['/activity', '/tasks', '/tasks?past=true']
  const left = JSON.stringify([await Promise.all(paths.map(parent.get)), (await copy()).body])
  expect(left).toContain('Dishes')
  expect(left).not.toContain(child.id)
  expect(left).not.toContain('Maya')
})
