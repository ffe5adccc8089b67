import { expect, test } from 'vitest'
import {
  ledgerOf,
  makeTask,
  occurrencesOf,
  submitNext,
  TUESDAY,
  WEDNESDAY,
} from '../support/chores'
import { refusal, type Client } from '../support/client'
import { makeFamily, standingOf } from '../support/family'
import { useServer } from '../support/use-server'

const server = useServer()

async function submitTasks(parent: Client, child: Client, count: number) {
  const submissions = []
  for (let index = 0; index < count; index++) {
    await makeTask(parent, [child], { recurrence: 'once' })
    submissions.push(await submitNext(child))
  }
  return submissions
}

const toItems = (submissions: any[]) =>
  submissions.map(({ id, submittedAt }) => ({ id, submittedAt }))

test('one call pays each child for their own submissions', async () => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const submissions = [
    ...(await submitTasks(parent, children[0]!, 2)),
    ...(await submitTasks(parent, children[1]!, 1)),
  ]

  await parent.post('/reviews/approve', { items: toItems(submissions) })

  expect((await parent.get('/family')).children).toMatchObject([
    { balanceCents: 400, pendingReviews: 0, currentStreak: 1 },
    { balanceCents: 200, pendingReviews: 0, currentStreak: 1 },
  ])
})

test('stale items are skipped, and the others are approved', async () => {
  const { parent, child } = await makeFamily(server)
  const submissions = await submitTasks(parent, child, 4)
  const [replaced, rejected, approved, current] = submissions
  await parent.post(`/occurrences/${replaced.id}/reject`, { reason: 'Try again' })
  await child.post(`/occurrences/${replaced.id}/submit`)
  await parent.post(`/occurrences/${rejected.id}/reject`, { reason: 'Try again' })
  await parent.post(`/occurrences/${approved.id}/approve`)

  expect(await parent.post('/reviews/approve', { items: toItems(submissions) })).toMatchObject({
    approved: [{ id: current.id }],
    skipped: [
      { id: replaced.id, reason: 'replaced' },
      { id: rejected.id, reason: 'notSubmitted' },
      { id: approved.id, reason: 'alreadyApproved' },
    ],
  })
  expect(await standingOf(child)).toMatchObject({ balanceCents: 400, pendingReviews: 1 })
})

test('concurrent calls with duplicate items pay each submission once', async () => {
  const { parent, child } = await makeFamily(server)
  const items = toItems(await submitTasks(parent, child, 2))

  await Promise.all(
    Array.from({ length: 5 }, () =>
      parent.post('/reviews/approve', { items: [...items, ...items] }),
    ),
  )

  expect(await ledgerOf(child)).toHaveLength(2)
})

test("another family's submission is not approved beside one's own", async () => {
  const ours = await makeFamily(server)
  const theirs = await makeFamily(server)
  const [own] = await submitTasks(ours.parent, ours.child, 1)
  const [foreign] = await submitTasks(theirs.parent, theirs.child, 1)

  const reply = await ours.parent.post('/reviews/approve', { items: toItems([own, foreign]) })

  expect(reply.skipped).toEqual([{ id: foreign.id, reason: 'notFound' }])
  expect(await ledgerOf(theirs.child)).toEqual([])
})

test('an item without submittedAt is refused', async () => {
  const { parent, child } = await makeFamily(server)
  const [{ id }] = await submitTasks(parent, child, 1)
  expect(await parent.send('POST', '/reviews/approve', { items: [{ id }] })).toMatchObject(
    refusal(422, 'INVALID_INPUT'),
  )
})

test('three days approved at once, newest first, earn one streak bonus', async () => {
  const { parent, child } = await makeFamily(server)
  await parent.post('/streak-rules', { days: 3, bonusCents: 100, repeatable: true })
  await makeTask(parent, [child])
  const submissions = [await submitNext(child)]
  for (const day of [TUESDAY, WEDNESDAY]) {
    await server.goTo(day)
    submissions.unshift(await submitNext(child))
  }

  await parent.post('/reviews/approve', { items: toItems(submissions) })

  expect(await standingOf(child)).toMatchObject({ currentStreak: 3, balanceCents: 700 })
})

test('the child sees the praise of a single and of a bulk approval', async () => {
  const { parent, child } = await makeFamily(server)
  const [single, bulk, blank] = await submitTasks(parent, child, 3)

  await parent.post(`/occurrences/${single.id}/approve`, { praise: ' Great job! ' })
  await parent.post('/reviews/approve', { items: toItems([bulk]), praise: 'Thank you!' })
  await parent.post(`/occurrences/${blank.id}/approve`, { praise: '  ' })

  expect(await occurrencesOf(child)).toMatchObject([
    { praise: 'Great job!' },
    { praise: 'Thank you!' },
    { praise: null },
  ])
})

test('praise over 100 characters is refused, and nothing is paid', async () => {
  const { parent, child } = await makeFamily(server)
  const [{ id }] = await submitTasks(parent, child, 1)

  const reply = await parent.send('POST', `/occurrences/${id}/approve`, { praise: 'x'.repeat(101) })

  expect(reply).toMatchObject(refusal(422, 'INVALID_INPUT'))
  expect(await ledgerOf(child)).toEqual([])
})

test('undoing an approval removes its praise', async () => {
  const { parent, child } = await makeFamily(server)
  const [{ id }] = await submitTasks(parent, child, 1)
  await parent.post(`/occurrences/${id}/approve`, { praise: 'Great job!' })

  await parent.post(`/occurrences/${id}/undo`)

  expect(await occurrencesOf(child)).toMatchObject([{ status: 'submitted', praise: null }])
})

test("a call with only another family's submissions answers 404", async () => {
  const { parent } = await makeFamily(server, { names: [] })
  const theirs = await makeFamily(server)
  const items = toItems(await submitTasks(theirs.parent, theirs.child, 1))
  expect(await parent.send('POST', '/reviews/approve', { items })).toMatchObject(
    refusal(404, 'NOT_FOUND'),
  )
})
