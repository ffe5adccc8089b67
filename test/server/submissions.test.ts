import { expect, test } from 'vitest'
import { makeTask, occurrencesOf, submitNext, TUESDAY, WEDNESDAY } from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily, standingOf } from '../support/family'
import { makePhoto, uploadProof } from '../support/media'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()
const MONDAY_EVENING = `${MONDAY}T20:00:00-05:00`

async function mondaysTask(fields = {}) {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], fields)
  const [{ id }] = await occurrencesOf(child)
  const submit = (body = {}) => child.send('POST', `/occurrences/${id}/submit`, body)
  return { parent, child, id, submit }
}

test("Monday's photo arrives on Tuesday, and its approval restores the streak", async () => {
  const { parent, child, id, submit } = await mondaysTask({ proofType: 'photo' })
  await server.goTo(TUESDAY)
  await parent.post(`/occurrences/${(await occurrencesOf(child))[0].id}/mark-done`)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 1 })

  const proof = await uploadProof(child, id, await makePhoto())
  await submit({ proofId: proof.id, completedAt: MONDAY_EVENING })
  expect((await parent.get('/reviews')).items).toMatchObject([{ id, arrivedLate: true }])
  expect(await occurrencesOf(child)).toMatchObject([
    { id, status: 'submitted' },
    { dueDate: TUESDAY },
  ])
  expect(await standingOf(child)).toMatchObject({ streakOpenDay: MONDAY })

  await parent.post(`/occurrences/${id}/approve`)
  expect(await standingOf(child)).toMatchObject({ currentStreak: 2, balanceCents: 400 })
})

test.each([
  ['2027-01-11', '23:59', MONDAY_EVENING, 'submitted'],
  ['2027-01-12', '00:01', MONDAY_EVENING, 'missed'],
  [TUESDAY, '10:00', `${MONDAY}T23:59:59-05:00`, 'submitted'],
  [TUESDAY, '10:00', `${TUESDAY}T00:00:00-05:00`, 'missed'],
  [TUESDAY, '10:00', '2027-01-03T23:59:59-05:00', 'missed'],
  [TUESDAY, '10:00', undefined, 'missed'],
])(
  'arriving on %s at %s, a missed task completed at %s is %s',
  async (day, time, completedAt, status) => {
    const { child, submit } = await mondaysTask()
    await server.goTo(TUESDAY, '00:00')
    await server.goTo(day, time)
    expect(await submit({ completedAt })).toMatchObject({ status: status === 'missed' ? 409 : 200 })
    expect(await occurrencesOf(child, MONDAY)).toMatchObject([{ status }])
  },
)

test.each(['1970-01-01T00:00:00Z', '2031-01-01T00:00:00Z'])(
  "neither the due time nor a device's clock at %s stops an open task",
  async (completedAt) => {
    const { submit } = await mondaysTask({ dueTime: '08:00' })
    expect((await submit({ completedAt })).body).toMatchObject({
      status: 'submitted',
      arrivedLate: false,
    })
  },
)

test("tomorrow's task can't be sent, whatever the device claims", async () => {
  const { child } = await mondaysTask()
  const [{ id }] = await occurrencesOf(child, TUESDAY)
  const completedAt = `${TUESDAY}T12:00:00-05:00`
  expect(await child.send('POST', `/occurrences/${id}/submit`, { completedAt })).toMatchObject(
    refusal(409, 'NOT_DUE_YET'),
  )
})

test('a submission is taken once, waits for as long as it takes, and blocks no later day', async () => {
  const { parent, child, submit } = await mondaysTask()
  const [first, second] = await Promise.all([submit(), submit()])
  expect(second.body).toEqual(first.body)
  await server.goTo('2027-02-01')
  await submitNext(child)
  expect((await parent.get('/reviews')).items).toMatchObject([
    first.body,
    { dueDate: '2027-02-01' },
  ])
})

test('a second try made in time can also arrive late', async () => {
  const { parent, id, submit } = await mondaysTask()
  await submit()
  await parent.post(`/occurrences/${id}/reject`, { reason: 'Bed not made' })
  await server.goTo(WEDNESDAY)
  expect(await submit()).toMatchObject(refusal(409, 'TOO_LATE'))
  expect((await submit({ completedAt: `${TUESDAY}T20:00:00-05:00` })).body).toMatchObject({
    status: 'submitted',
    arrivedLate: true,
    rejectReason: null,
  })
})

test("a photo task is refused with no proof, a sibling's or another task's", async () => {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  for (const title of ['Bed', 'Dishes'])
    await makeTask(parent, children, { title, proofType: 'photo' })
  const [bed, dishes] = await occurrencesOf(child)
  const [siblingsBed] = await occurrencesOf(children[1]!)
  const siblings = await uploadProof(children[1]!, siblingsBed.id, await makePhoto())
  const ofDishes = await uploadProof(child, dishes.id, await makePhoto())
  const submit = (id: string, proofId?: string) =>
    child.send('POST', `/occurrences/${id}/submit`, { proofId })

  expect(await submit(bed.id)).toMatchObject(refusal(422, 'PROOF_REQUIRED'))
  expect(await submit(bed.id, ofDishes.id)).toMatchObject(refusal(422, 'PROOF_REQUIRED'))
  expect(await submit(bed.id, siblings.id)).toMatchObject(refusal(404, 'PROOF_GONE'))
  expect(await submit(siblingsBed.id, siblings.id)).toMatchObject(refusal(404, 'NOT_FOUND'))
  expect(await occurrencesOf(child)).toEqual([bed, dishes])
})
