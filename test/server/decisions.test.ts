import { expect, test } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf, submitNext } from '../support/chores'
import { refusal } from '../support/client'
import { addCoParent, makeFamily, standingOf } from '../support/family'
import { useServer } from '../support/use-server'

const server = useServer()

async function familyWithSubmission() {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const sent = await submitNext(child)
  return { parent, child, sent, path: `/occurrences/${sent.id}` }
}

test('twenty simultaneous approvals write one entry', async () => {
  const { parent, child, sent, path } = await familyWithSubmission()
  expect(await parent.get('/reviews')).toMatchObject({ total: 1, items: [{ id: sent.id }] })
  expect(await standingOf(child)).toMatchObject({ pendingReviews: 1, dueToday: 1, doneToday: 1 })

  const replies = await Promise.all(
    Array.from({ length: 20 }, () => parent.send('POST', `${path}/approve`)),
  )

  expect(replies.map((reply) => reply.status)).toEqual(Array(20).fill(200))
  expect(await ledgerOf(child)).toMatchObject([{ type: 'task', amountCents: 200, refId: sent.id }])
  expect(await standingOf(child)).toMatchObject({
    balanceCents: 200,
    pendingReviews: 0,
    currentStreak: 1,
  })
})

test('an approval may name a content type and send no body', async () => {
  const { parent, path } = await familyWithSubmission()
  expect(await parent.send('POST', `${path}/approve`, '')).toMatchObject({ status: 200 })
})

test('a rejection needs a reason, and the child can send again', async () => {
  const { parent, child, sent, path } = await familyWithSubmission()
  for (const reason of ['', '   ', 'x'.repeat(201)]) {
    expect(await parent.send('POST', `${path}/reject`, { reason })).toMatchObject(
      refusal(422, 'INVALID_INPUT'),
    )
  }
  await parent.post(`${path}/reject`, { reason: 'Bed not made' })
  expect(await occurrencesOf(child)).toMatchObject([
    { status: 'rejected', rejectReason: 'Bed not made' },
  ])

  expect(await child.post(`${path}/submit`)).toMatchObject({
    status: 'submitted',
    rejectReason: null,
  })
  const fromOldList = await parent.send('POST', `${path}/approve`, {
    submittedAt: sent.submittedAt,
  })
  expect(fromOldList).toMatchObject(refusal(409, 'SUBMISSION_REPLACED'))
})

test('both parents approve both siblings at once', async () => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const other = await addCoParent(server, parent)
  await makeTask(parent, children)
  const sent = await Promise.all(children.map((child) => submitNext(child)))
  await Promise.all(
    [parent, other].flatMap((adult) =>
      sent.map(({ id }) => adult.post(`/occurrences/${id}/approve`)),
    ),
  )
  for (const child of children) expect(await ledgerOf(child)).toMatchObject([{ amountCents: 200 }])
})

test('marking done pays and excusing does not; neither overrules a submission or a decision', async () => {
  const { parent, child, path } = await familyWithSubmission()
  await server.goTo('2027-01-06')
  const [missed, todo] = (await occurrencesOf(child, '2027-01-05', '2027-01-06')).map(
    ({ id }) => `/occurrences/${id}`,
  )
  expect(await parent.post(`${missed}/mark-done`)).toMatchObject({
    status: 'approved',
    decidedBy: parent.id,
  })
  expect(await parent.post(`${todo}/excuse`)).toMatchObject({ status: 'excused' })

  for (const action of ['mark-done', 'excuse']) {
    expect(await parent.send('POST', `${path}/${action}`)).toMatchObject(
      refusal(409, 'AWAITING_REVIEW'),
    )
    for (const decided of [missed, todo]) {
      expect(await parent.send('POST', `${decided}/${action}`)).toMatchObject(
        refusal(409, 'ALREADY_DECIDED'),
      )
    }
  }
  expect(await ledgerOf(child)).toMatchObject([{ type: 'task', amountCents: 200 }])
})

test('a rejection from an old list says who approved', async () => {
  const { parent, child, path } = await familyWithSubmission()
  const other = await addCoParent(server, parent)
  await parent.post(`${path}/approve`)
  const reply = await other.send('POST', `${path}/reject`, { reason: 'No' })
  expect(reply).toMatchObject({
    status: 409,
    body: { code: 'ALREADY_DECIDED', message: 'Sam already approved this.' },
  })
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'approved' }])
})

test('a rejected task stays on the list until the end of the next day', async () => {
  const { parent, child, path } = await familyWithSubmission()
  await parent.post(`${path}/reject`, { reason: 'Bed not made' })
  await server.goTo('2027-01-05', '23:58')
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'rejected' }, { status: 'todo' }])
  await server.goTo('2027-01-06', '00:00')
  expect(await child.get(path)).toMatchObject({ status: 'missed' })
})
