import { DEFAULT_LIMITS } from '@tidyjar/backend/domain/limits'
import { dayRange } from '@tidyjar/dates'
import { expect, test } from 'vitest'
import { daysOf, makeTask, occurrencesOf, TUESDAY } from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer({
  limits: { ...DEFAULT_LIMITS, throttleRequests: false, tasksPerFamily: 3 },
})

test.each([
  [{}, dayRange(MONDAY, '2027-01-11')],
  [{ startDate: '2026-12-01' }, dayRange(MONDAY, '2027-01-11')],
  [{ startDate: '2027-01-10' }, ['2027-01-10', '2027-01-11']],
  [{ recurrence: 'weekdays', weekdays: [7, 1, 1] }, [MONDAY, '2027-01-10', '2027-01-11']],
  [{ recurrence: 'once' }, [MONDAY]],
  [{ recurrence: 'once', startDate: '2027-01-12' }, []],
  [{ archived: true }, []],
])('each child gets a task with %j for today and the next 7 days', async (fields, days) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, [...children, ...children], fields)
  for (const child of children) expect(await daysOf(child)).toEqual(days)
})

test('a far one-off appears once, a week before its day', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { recurrence: 'once', startDate: '2027-01-12' })
  for (const day of [TUESDAY, '2027-01-12', '2027-01-13']) {
    await server.goTo(day)
    expect(await daysOf(child)).toEqual(['2027-01-12'])
  }
})

test("today's list brings the days ahead only when asked", async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { notes: 'Pillow on top', icon: 'bed', dueTime: '08:00' })
  expect(await occurrencesOf(child)).toMatchObject([
    { dueDate: MONDAY, status: 'todo', notes: 'Pillow on top', icon: 'bed', dueTime: '08:00' },
  ])
  const path = `/children/${child.id}/occurrences`
  expect((await child.get(`${path}?ahead=true`)).items).toHaveLength(8)
  expect(await child.send('GET', `${path}?from=${TUESDAY}&to=${MONDAY}`)).toMatchObject(
    refusal(422, 'RANGE_REVERSED'),
  )
})

test('bad input names its field and changes nothing', async () => {
  const { parent, child } = await makeFamily(server)
  const task = await makeTask(parent, [child], { title: '🧹'.repeat(60), rewardCents: 50_000 })
  const mistakes: [string, object][] = [
    ['title', { title: '   ' }],
    ['title', { title: 'x'.repeat(61) }],
    ['notes', { notes: 'x'.repeat(1001) }],
    ['rewardCents', { rewardCents: -1 }],
    ['rewardCents', { rewardCents: 1.5 }],
    ['rewardCents', { rewardCents: 50_001 }],
    ['childIds', { childIds: [] }],
    ['proofType', { proofType: 'audio' }],
    ['weekdays', { recurrence: 'weekdays', weekdays: [] }],
    ['weekdays', { recurrence: 'weekdays', weekdays: [0] }],
    ['dueTime', { dueTime: '24:00' }],
    ['startDate', { startDate: '2027-02-30' }],
    ['startDate', { recurrence: 'once', startDate: '2027-01-03' }],
  ]
  for (const [field, mistake] of mistakes) {
    for (const reply of [
      await parent.send('POST', '/tasks', { ...task, ...mistake }),
      await parent.send('PATCH', `/tasks/${task.id}`, mistake),
    ]) {
      expect(reply.status, field).toBe(422)
      expect(Object.keys(reply.body.fields)[0]).toContain(field)
    }
  }
  expect((await parent.get('/tasks')).items).toEqual([task])
})

test("a task can't be given to another family's child", async () => {
  const { parent, child } = await makeFamily(server)
  const others = await makeFamily(server)
  const task = await makeTask(parent, [child])
  const reply = await parent.send('PATCH', `/tasks/${task.id}`, { childIds: [others.child.id] })
  expect(reply).toMatchObject(refusal(404, 'NOT_FOUND'))
  expect(await daysOf(others.child)).toEqual([])
})

test('only tasks that can still come due count toward the limit', async () => {
  const { parent, child } = await makeFamily(server)
  const shelved = await makeTask(parent, [child], { archived: true })
  for (const recurrence of ['daily', 'daily', 'once'])
    await makeTask(parent, [child], { recurrence })
  const restore = () => parent.send('PATCH', `/tasks/${shelved.id}`, { archived: false })

  await expect(makeTask(parent, [child])).rejects.toThrow('TOO_MANY_TASKS')
  expect(await restore()).toMatchObject(refusal(409, 'TOO_MANY_TASKS'))
  await server.goTo(TUESDAY)
  expect(await restore()).toMatchObject({ status: 200 })
  expect((await parent.get('/tasks?past=true')).items).toMatchObject([{ recurrence: 'once' }])
})

test('past tasks come in pages, newest first', async () => {
  const { parent, child } = await makeFamily(server)
  const titles = Array.from({ length: 52 }, (_, index) => `Task ${index}`)
  for (const title of titles) await makeTask(parent, [child], { title, archived: true })
  const first = await parent.get('/tasks?past=true')
  const second = await parent.get(`/tasks?past=true&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map((task) => task.title)).toEqual(titles.reverse())
  expect(second.nextCursor).toBeNull()
})
