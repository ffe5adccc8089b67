import { expect, test } from 'vitest'
import { occurrencesOf } from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { useServer } from '../support/use-server'

const server = useServer()

const buildTask = (title: string, childId: string) => ({
  title,
  childIds: [childId],
  rewardCents: 50,
  proofType: 'none',
  recurrence: 'daily',
})

test('a batch creates each of its tasks', async () => {
  const { parent, child } = await makeFamily(server)
  await parent.post('/tasks/batch', {
    tasks: [buildTask('Read', child.id), buildTask('Sweep', child.id)],
  })
  expect(await occurrencesOf(child)).toMatchObject([{ title: 'Read' }, { title: 'Sweep' }])
})

test("a batch that names another family's child creates no task", async () => {
  const { parent, child } = await makeFamily(server)
  const stranger = (await makeFamily(server)).child
  const tasks = [buildTask('Read', child.id), buildTask('Sweep', stranger.id)]

  expect(await parent.send('POST', '/tasks/batch', { tasks })).toMatchObject(
    refusal(404, 'NOT_FOUND'),
  )
  expect((await parent.get('/tasks')).items).toEqual([])
})
