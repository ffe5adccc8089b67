import { expect, test } from 'vitest'
import { familyWithStory } from '../support/streaks'
import { useServer } from '../support/use-server'

const server = useServer()

test('archiving excuses a resubmission that was taken back days after its due date', async () => {
  const { parent, child, decide } = await familyWithStory(server, 'S...')
  const { id, taskId } = await decide('reject', 1, { reason: 'Not made' })
  await child.post(`/occurrences/${id}/submit`)
  await child.post(`/occurrences/${id}/take-back`)
  await parent.patch(`/tasks/${taskId}`, { archived: true })
  expect(await child.get(`/occurrences/${id}`)).toMatchObject({ status: 'excused' })
})
