import { expect, test } from 'vitest'
import { makeTask, submitNext } from '../support/chores'
import { makeFamily, standingOf } from '../support/family'
import { familyWithStory, RULE } from '../support/streaks'
import { useServer } from '../support/use-server'

const server = useServer()

test('check 8: three days approved in a row pay the bonus, and three more pay it again', async () => {
  const { child, live, bonuses } = await familyWithStory(server, 'AAA')
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
  await live('AAA')
  expect(await bonuses()).toEqual([100, 100])
})

test('a rule that does not repeat pays once in each run', async () => {
  const { child, bonuses } = await familyWithStory(server, 'AAAAAA.AAA', { repeatable: false })
  expect(await bonuses()).toEqual([100, 100])
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, bestStreak: 6 })
})

test('reviews out of order, an undo and a second approval', async () => {
  const { child, decide, bonuses } = await familyWithStory(server, 'SSS.')
  for (const day of [3, 1, 2]) await decide('approve', day)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
  await decide('undo', 3)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 400 })
  await decide('approve', 3)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
  expect(await bonuses()).toEqual([100, -100, 100])
})

test('a day with nothing due neither breaks nor extends a streak', async () => {
  const { parent, child } = await makeFamily(server)
  await parent.post('/streak-rules', RULE)
  await makeTask(parent, [child], { recurrence: 'weekdays', weekdays: [1, 2, 4] })
  async function finish(day: string) {
    await server.goTo(day, '12:00')
    await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  }
  await finish('2027-01-04')
  await finish('2027-01-05')
  await server.goTo('2027-01-07')
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 400 })
  await finish('2027-01-07')
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
})

test('approving a late arrival restores the streak', async () => {
  const { child, pathOf, decide } = await familyWithStory(server, 'A.A')
  expect(await standingOf(child)).toMatchObject({ currentStreak: 1 })
  const sent = await child.post(`${await pathOf(2)}/submit`, {
    completedAt: '2027-01-06T01:00:00Z',
  })
  expect(sent).toMatchObject({ status: 'submitted', arrivedLate: true })
  await decide('approve', 2)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
})

test('a task added to a paid day neither takes the bonus back nor pays it again', async () => {
  const { parent, child, bonuses } = await familyWithStory(server, 'AAA')
  await makeTask(parent, [child], { recurrence: 'once' })
  expect(await child.get(`/children/${child.id}/streak`)).toMatchObject({
    currentStreak: 2,
    bonuses: [{ daysLeft: 4 }],
  })
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  expect(await bonuses()).toEqual([100])
})

test('a day marked done ahead counts once it comes, also if its task is archived', async () => {
  const { parent, child, decide, live } = await familyWithStory(server, 'AA')
  const { taskId } = await decide('mark-done', 3)
  await parent.patch(`/tasks/${taskId}`, { archived: true })
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 600 })
  await live('.')
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
})

test('the child sees each day, what the streak waits for, and how far the bonus is', async () => {
  const { child, decide, live } = await familyWithStory(server, 'AAA.ASA.', { repeatable: false })
  const view = () => child.get(`/children/${child.id}/streak`)
  const { days, ...waiting } = await view()
  expect(days[0]).toEqual({ day: '2026-12-21', state: 'neutral' })
  expect(days.slice(-5).map((day: any) => day.state)).toEqual([
    'missed',
    'done',
    'waiting',
    'done',
    'open',
  ])
  expect(waiting).toMatchObject({
    currentStreak: 1,
    bestStreak: 3,
    heldBy: { day: '2027-01-09', state: 'waiting' },
    bonuses: [{ days: 3, bonusCents: 100, daysLeft: 2, earned: false }],
  })
  await decide('approve', 6)
  expect(await view()).toMatchObject({
    currentStreak: 3,
    heldBy: null,
    bonuses: [{ daysLeft: null, earned: true }],
  })
  await live('.')
  expect(await view()).toMatchObject({
    currentStreak: 0,
    bonuses: [{ daysLeft: 3, earned: false }],
  })
})
