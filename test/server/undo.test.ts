import { expect, test } from 'vitest'
import { daysOf, ledgerOf, makeTask, occurrencesOf, TUESDAY } from '../support/chores'
import { refusal } from '../support/client'
import { standingOf } from '../support/family'
import { familyWithStory } from '../support/streaks'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

test('an undo and a second approval each write an adjustment that refers to the occurrence', async () => {
  const { parent, child, decide } = await familyWithStory(server, 'A')
  const undone = await decide('undo', 1)
  expect(undone).toMatchObject({ status: 'submitted', decidedBy: null, decidedAt: null })
  expect((await parent.get('/reviews')).items).toEqual([undone])
  await decide('approve', 1)
  expect(await ledgerOf(child)).toMatchObject([
    { type: 'adjustment', amountCents: 200, refId: undone.id },
    { type: 'adjustment', amountCents: -200, refId: undone.id },
    { type: 'task', amountCents: 200, refId: undone.id },
  ])
})

test('each undo restores the state before the decision that stands', async () => {
  const { parent, decide, pathOf } = await familyWithStory(server, 'S')
  const rejected = await decide('reject', 1, { reason: 'Bed not made' })
  for (const action of ['mark-done', 'excuse']) {
    await decide(action, 1)
    expect(await decide('undo', 1)).toEqual(rejected)
  }
  expect(await decide('undo', 1)).toMatchObject({ status: 'submitted', rejectReason: null })
  expect(await parent.send('POST', `${await pathOf(1)}/undo`)).toMatchObject(
    refusal(409, 'NOTHING_TO_UNDO'),
  )
})

test('what is restored past its time is missed', async () => {
  const { child, decide, live } = await familyWithStory(server, 'A.')
  await decide('excuse', 2)
  await live('A')
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 400 })
  expect(await decide('undo', 2)).toMatchObject({ status: 'missed', excuseCause: null })
  expect(await standingOf(child)).toMatchObject({ currentStreak: 1, balanceCents: 400 })
})

test('a decision can be undone for 7 days, and only the one that the parent saw', async () => {
  const { parent, decide, pathOf } = await familyWithStory(server, 'AS')
  const { decidedAt } = await decide('approve', 2)
  await decide('undo', 2, { decidedAt })
  await decide('approve', 2)
  expect(await parent.send('POST', `${await pathOf(2)}/undo`, { decidedAt })).toMatchObject(
    refusal(409, 'DECISION_REPLACED'),
  )
  await server.goTo('2027-01-12', '09:59')
  expect(await parent.send('POST', `${await pathOf(1)}/undo`)).toMatchObject(
    refusal(409, 'UNDO_EXPIRED'),
  )
  expect(await decide('undo', 2)).toMatchObject({ status: 'submitted' })
})

test('an undo can say first that it takes a bonus back, at the amount that was paid', async () => {
  const { parent, child, rule, decide, pathOf, bonuses } = await familyWithStory(server, 'AAAA')
  await parent.patch(`/streak-rules/${rule.id}`, { bonusCents: 900 })
  await decide('undo', 4, { unlessBonusLost: true })
  expect(
    await parent.send('POST', `${await pathOf(3)}/undo`, { unlessBonusLost: true }),
  ).toMatchObject({
    status: 409,
    body: { code: 'UNDO_TAKES_BONUS', message: expect.stringContaining('$1.00') },
  })
  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
  await decide('undo', 3)
  expect(await bonuses()).toEqual([100, -100])
})

test('an undo takes back a bonus that was paid for an earlier day than its mark', async () => {
  const { decide, live, bonuses } = await familyWithStory(server, '.')
  await decide('mark-done', 1)
  await live('AAA')
  await decide('undo', 1)
  expect(await bonuses()).toEqual([100])
  await decide('undo', 4)
  expect(await bonuses()).toEqual([100, -100])
})

test('an undo that cuts a run keeps the bonus that the second piece earns', async () => {
  const { decide, bonuses } = await familyWithStory(server, 'AA.AAA', { repeatable: false })
  await decide('mark-done', 3)
  await decide('undo', 6)
  await decide('undo', 3)
  await decide('mark-done', 3)
  await decide('approve', 6)
  const paid = await bonuses()
  await decide('undo', 3, { unlessBonusLost: true })
  expect([paid, await bonuses()]).toEqual([[100, -100, 100], paid])
})

test('joining two paid runs and undoing that takes nothing back', async () => {
  const { decide, bonuses } = await familyWithStory(server, 'AAA.AAA', { repeatable: false })
  await decide('excuse', 4)
  await decide('undo', 7)
  await decide('approve', 7)
  await decide('undo', 4)
  expect(await bonuses()).toEqual([100, 100])
})

test('an undo does not reopen a task that was archived meanwhile', async () => {
  const { parent, child, decide } = await familyWithStory(server, '.')
  const { taskId } = await decide('mark-done', 1)
  await decide('mark-done', 2)
  await parent.patch(`/tasks/${taskId}`, { archived: true })
  for (const day of [1, 2]) expect(await decide('undo', day)).toMatchObject({ status: 'excused' })
  expect(await daysOf(child, 'todo')).toEqual([])
})

test('an undo does not reopen a day that was paused meanwhile', async () => {
  const { parent, decide } = await familyWithStory(server, '.')
  await decide('mark-done', 1)
  await parent.post('/family/pauses', { from: MONDAY, to: MONDAY })
  expect(await decide('undo', 1)).toMatchObject({ status: 'excused', excuseCause: 'pause' })
})

test("an undo that cuts a run takes back its own day's bonus, not one behind an open day", async () => {
  const { child, decide, live } = await familyWithStory(server, '.', { days: 1 })
  await decide('mark-done', 1)
  await live('.A')
  // Tuesday's late arrival joins the runs, and holds back Wednesday, which has paid its bonus.
  const [{ id }] = await occurrencesOf(child, TUESDAY)
  await child.post(`/occurrences/${id}/submit`, { completedAt: `${TUESDAY}T20:00:00Z` })
  await decide('undo', 1)
  await decide('approve', 2)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 600 })
})

test("an undo takes back its own day's bonus, not that of a later day which was reopened", async () => {
  const { parent, child, rule, decide, live, bonuses } = await familyWithStory(server, 'A', {
    days: 1,
  })
  await parent.patch(`/streak-rules/${rule.id}`, { bonusCents: 300 })
  await live('A')
  await makeTask(parent, [child], { recurrence: 'once' })
  await decide('undo', 1)
  expect(await bonuses()).toEqual([100, 300, -100])
})

test('of two bonuses recorded for one day, an undo takes back the one paid last', async () => {
  const { parent, child, rule, decide, live, bonuses } = await familyWithStory(server, '.A', {
    days: 1,
  })
  await makeTask(parent, [child], { recurrence: 'once' })
  await live('.')
  // Tuesday is now missed, so its payment covers Monday. Excusing the one-off pays Tuesday again.
  await decide('mark-done', 1)
  await parent.patch(`/streak-rules/${rule.id}`, { bonusCents: 300 })
  const [, oneOff] = await occurrencesOf(child, TUESDAY)
  await parent.post(`/occurrences/${oneOff.id}/excuse`)
  await parent.post(`/occurrences/${oneOff.id}/undo`)
  expect(await bonuses()).toEqual([100, 300, -300])
})
