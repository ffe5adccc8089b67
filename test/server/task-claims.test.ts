import { expect, test } from 'vitest'
import { makeTask, occurrencesOf, submitNext, TUESDAY } from '../support/chores'
import { refusal } from '../support/client'
import { makeChild, makeFamily, standingOf } from '../support/family'
import { submitWithPhoto } from '../support/media'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function createJob(fields = {}) {
  const { parent, child: maya, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const task = await makeTask(parent, children, {
    title: 'Wash the car',
    assignment: 'claim',
    ...fields,
  })
  const [job] = await occurrencesOf(maya)
  return { parent, maya, theo: children[1]!, task, job, path: `/occurrences/${job.id}` }
}

test("an unclaimed job is one occurrence in each child's list", async () => {
  const { theo, job } = await createJob()
  const expected = [{ id: job.id, childId: theo.id, status: 'todo', claimedAt: null }]
  expect(await occurrencesOf(theo)).toMatchObject(expected)
  expect(await occurrencesOf(theo, MONDAY)).toMatchObject(expected)
})

test('a child who is not offered the job cannot see or claim it', async () => {
  const { parent, path } = await createJob()
  const outsider = await makeChild(parent, 'Zoe')
  expect(await occurrencesOf(outsider)).toEqual([])
  expect(await outsider.send('POST', `${path}/claim`)).toMatchObject(refusal(404, 'NOT_FOUND'))
})

test.each(['claim', 'submit'])(
  'of two simultaneous calls to %s, one gets the job',
  async (action) => {
    const { maya, theo, path } = await createJob()
    const replies = await Promise.all(
      [maya, theo].map((child) => child.send('POST', `${path}/${action}`)),
    )
    expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 200 },
      refusal(409, 'JOB_TAKEN'),
    ])
    expect([...(await occurrencesOf(maya)), ...(await occurrencesOf(theo))]).toHaveLength(1)
  },
)

test('a job that was given back pays the sibling who completes it', async () => {
  const { parent, maya, theo, path } = await createJob()
  await maya.post(`${path}/claim`)
  await maya.post(`${path}/give-back`)
  await submitNext(theo)
  await parent.post(`${path}/approve`)
  expect((await parent.get('/family')).children).toMatchObject([
    { balanceCents: 0 },
    { balanceCents: 200 },
  ])
})

test('a sibling sees nothing of a rejected attempt that was given back', async () => {
  const { parent, maya, theo, job, path } = await createJob({ proofType: 'photo' })
  await submitWithPhoto(maya)
  await parent.post(`${path}/reject`, { reason: 'Still muddy' })
  await maya.post(`${path}/give-back`)
  expect(await occurrencesOf(theo)).toEqual([{ ...job, childId: theo.id }])
})

test('giving back an auto-approved job and resubmitting does not override a rejection', async () => {
  const { parent, maya, path } = await createJob({ autoApprove: true })
  await submitNext(maya)
  await parent.post(`${path}/undo`)
  await parent.post(`${path}/reject`, { reason: 'Still muddy' })
  await maya.post(`${path}/give-back`)
  expect(await submitNext(maya)).toMatchObject({ status: 'submitted' })
})

test('a rejected job that was archived meanwhile is not offered when given back', async () => {
  const { parent, maya, theo, task, path } = await createJob()
  await submitNext(maya)
  await parent.post(`${path}/reject`, { reason: 'Still muddy' })
  await parent.patch(`/tasks/${task.id}`, { archived: true })
  await maya.post(`${path}/give-back`)
  expect(await occurrencesOf(theo)).toEqual([])
})

test('a submitted job cannot be given back', async () => {
  const { maya, path } = await createJob()
  await submitNext(maya)
  expect(await maya.send('POST', `${path}/give-back`)).toMatchObject(
    refusal(409, 'ALREADY_SUBMITTED'),
  )
})

test("tomorrow's job cannot be claimed today", async () => {
  const { maya } = await createJob()
  const [job] = await occurrencesOf(maya, TUESDAY)
  expect(await maya.send('POST', `/occurrences/${job.id}/claim`)).toMatchObject(
    refusal(409, 'NOT_DUE_YET'),
  )
})

test('an unclaimed job lapses at midnight', async () => {
  const { maya, path } = await createJob()
  await server.goTo(TUESDAY, '00:00')
  expect(await occurrencesOf(maya, MONDAY)).toEqual([])
  expect(await maya.send('POST', `${path}/claim`)).toMatchObject(refusal(409, 'JOB_CLOSED'))
})

test('a claimed job that lapses does not end the streak', async () => {
  const { parent, maya, path } = await createJob()
  await maya.post(`${path}/claim`)
  await makeTask(parent, [maya])
  const [, chore] = await occurrencesOf(maya)
  await parent.post(`/occurrences/${chore.id}/mark-done`)
  await server.goTo(TUESDAY)
  expect(await maya.get(path)).toMatchObject({ status: 'missed' })
  expect(await standingOf(maya)).toMatchObject({ currentStreak: 1 })
})

test('an approved job does not extend the streak', async () => {
  const { parent, maya, path } = await createJob()
  await submitNext(maya)
  await parent.post(`${path}/approve`)
  expect(await standingOf(maya)).toMatchObject({ currentStreak: 0 })
})

test('a parent cannot mark an unclaimed job done', async () => {
  const { parent, path } = await createJob()
  expect(await parent.send('POST', `${path}/mark-done`)).toMatchObject(
    refusal(409, 'JOB_UNCLAIMED'),
  )
})

test('an edit keeps the claim', async () => {
  const { parent, maya, theo, task, job, path } = await createJob()
  await maya.post(`${path}/claim`)
  await parent.patch(`/tasks/${task.id}`, { title: 'Wash the van' })
  expect(await occurrencesOf(maya)).toMatchObject([{ id: job.id, title: 'Wash the van' }])
  expect(await occurrencesOf(theo)).toEqual([])
})

test('a child can claim a job that was their own task earlier that day', async () => {
  const { parent, maya, task } = await createJob({ assignment: 'each' })
  await parent.patch(`/tasks/${task.id}`, { assignment: 'claim' })
  expect(await submitNext(maya)).toMatchObject({ assignment: 'claim', status: 'submitted' })
})

test("a paused child's claimed job is offered again", async () => {
  const { parent, maya, theo, path } = await createJob()
  await maya.post(`${path}/claim`)
  await parent.post(`/children/${maya.id}/pauses`, { from: MONDAY, to: MONDAY })
  expect(await occurrencesOf(theo)).toMatchObject([{ status: 'todo', claimedAt: null }])
})

test("a deleted child's claimed job is offered again", async () => {
  const { parent, maya, theo, path } = await createJob()
  await maya.post(`${path}/claim`)
  await parent.delete(`/children/${maya.id}`)
  expect(await occurrencesOf(theo)).toMatchObject([{ status: 'todo', claimedAt: null }])
})

test('a job is deleted with the last of its children', async () => {
  const { parent, maya, theo, task } = await createJob()
  for (const { id } of [maya, theo]) await parent.delete(`/children/${id}`)
  expect(await parent.send('GET', `/tasks/${task.id}`)).toMatchObject({ status: 404 })
})
