import { expect, test } from 'vitest'
import {
  makeTask,
  occurrencesOf,
  SATURDAY,
  submitNext,
  TUESDAY,
  WEDNESDAY,
} from '../support/chores'
import { refusal } from '../support/client'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function createRotation(fields = {}) {
  const { parent, children } = await makeFamily(server, { names: ['A', 'B', 'C'] })
  const task = await makeTask(parent, children, { assignment: 'rotate', ...fields })
  /** The names of the children with an unexcused occurrence, by due date from Monday to Saturday. */
  async function getTurns() {
    const turns = []
    for (const { id, displayName } of (await parent.get('/family')).children) {
      const { items } = await parent.get(
        `/children/${id}/occurrences?from=${MONDAY}&to=${SATURDAY}`,
      )
      for (const { status, dueDate } of items)
        if (status !== 'excused') turns.push(dueDate + displayName)
    }
    return turns
      .sort()
      .map((turn) => turn.at(-1))
      .join('')
  }
  const editTask = (patch: object) => parent.patch(`/tasks/${task.id}`, patch)
  const [a, b, c] = children
  return { parent, a: a!, b: b!, c: c!, task, getTurns, editTask }
}

test('turns follow the order of childIds', async () => {
  const { getTurns } = await createRotation()
  expect(await getTurns()).toBe('ABCABC')
})

test('a missed turn shifts no later turn', async () => {
  const { b } = await createRotation()
  await server.goTo('2027-01-14')
  expect(await occurrencesOf(b)).toMatchObject([{ dueDate: '2027-01-14', status: 'todo' }])
})

test('a rotation of one child is refused', async () => {
  const { parent, a, task } = await createRotation()
  expect(await parent.send('PATCH', `/tasks/${task.id}`, { childIds: [a.id, a.id] })).toMatchObject(
    refusal(422, 'ROTATION_TOO_SMALL'),
  )
})

test("a paused child's future turn goes to the next child, and returns when the pause is removed", async () => {
  const { parent, b, getTurns } = await createRotation()
  const pause = await parent.post(`/children/${b.id}/pauses`, { from: TUESDAY, to: TUESDAY })
  expect(await getTurns()).toBe('ACCABC')
  await parent.delete(`/pauses/${pause.id}`)
  expect(await getTurns()).toBe('ABCABC')
})

test("a paused child's turn today is excused, and an edit does not pass it on", async () => {
  const { parent, a, getTurns, editTask } = await createRotation()
  await parent.post(`/children/${a.id}/pauses`, { from: MONDAY, to: MONDAY })
  await editTask({ title: 'Dishes' })
  expect(await occurrencesOf(a)).toMatchObject([{ status: 'excused', excuseCause: 'pause' }])
  expect(await getTurns()).toBe('BCABC')
})

test('a turn is excused if every child is paused', async () => {
  const { parent, b, getTurns } = await createRotation()
  await parent.post('/family/pauses', { from: TUESDAY, to: TUESDAY })
  expect(await occurrencesOf(b, TUESDAY)).toMatchObject([{ status: 'excused' }])
  expect(await getTurns()).toBe('ACABC')
})

test('a substitute keeps the turn once its day has begun', async () => {
  const { parent, b, getTurns } = await createRotation()
  const pause = await parent.post(`/children/${b.id}/pauses`, { from: TUESDAY, to: WEDNESDAY })
  await server.goTo(TUESDAY)
  await parent.delete(`/pauses/${pause.id}`)
  expect(await getTurns()).toBe('ACCABC')
})

test('a new order adds no second turn to a day that was submitted', async () => {
  const { a, b, c, getTurns, editTask } = await createRotation()
  await submitNext(a)
  await editTask({ childIds: [c.id, b.id, a.id] })
  expect(await getTurns()).toBe('ABACBA')
})

test('a turn that an edit leaves with the same child keeps its id', async () => {
  const { a, b, c, editTask } = await createRotation()
  const [before] = await occurrencesOf(b, TUESDAY)
  await editTask({ childIds: [c.id, b.id, a.id] })
  expect(await occurrencesOf(b, TUESDAY)).toMatchObject([{ id: before.id }])
})

test("a reassigned turn that was completed offline replaces the sibling's", async () => {
  const { a, b, getTurns, editTask } = await createRotation()
  const [turn] = await occurrencesOf(a)
  await editTask({ childIds: [b.id, a.id] })
  await a.post(`/occurrences/${turn.id}/submit`)
  await editTask({ title: 'Dishes' })
  expect(await getTurns()).toBe('AABABA')
})

test('a reassigned turn is refused once the sibling has submitted it', async () => {
  const { a, b, editTask } = await createRotation()
  const [turn] = await occurrencesOf(a)
  await editTask({ childIds: [b.id, a.id] })
  await submitNext(b)
  expect(await a.send('POST', `/occurrences/${turn.id}/submit`)).toMatchObject(
    refusal(409, 'JOB_TAKEN'),
  )
})

test('switching between the assignments leaves one turn a day', async () => {
  const { getTurns, editTask } = await createRotation({ assignment: 'each' })
  for (const assignment of ['claim', 'each', 'rotate', 'claim', 'rotate'])
    await editTask({ assignment })
  expect(await getTurns()).toBe('ABCABC')
})

test('the remaining children take turns after a child is deleted', async () => {
  const { parent, b, getTurns } = await createRotation()
  await parent.delete(`/children/${b.id}`)
  expect(await getTurns()).toBe('ACACAC')
})

test('a rotation left with one child gives them every turn and can be edited', async () => {
  const { parent, a, b, getTurns, editTask } = await createRotation()
  for (const { id } of [a, b]) await parent.delete(`/children/${id}`)
  await editTask({ title: 'Dishes' })
  expect(await getTurns()).toBe('CCCCCC')
})
