import { expect, test } from 'vitest'
import { makeTask, occurrencesOf, submitNext } from '../support/chores'
import { makeFamily } from '../support/family'
import { getJars, setJars } from '../support/money'
import { useServer } from '../support/use-server'

const server = useServer()

/** Marks a task of 2.00 done, undoes that, and marks it done again at `rewardCents`. */
async function reapproveWithReward(rewardCents: number) {
  const { parent, child } = await makeFamily(server)
  await setJars(parent, child, 50, 10)
  const task = await makeTask(parent, [child])
  const path = `/occurrences/${(await occurrencesOf(child))[0].id}`
  await parent.post(`${path}/mark-done`)
  await parent.post(`${path}/undo`)
  await parent.patch(`/tasks/${task.id}`, { rewardCents })
  await parent.post(`${path}/mark-done`)
  return { parent, child, path }
}

/** Maya saves everything. Her approved job is undone, and then paid to Theo, who saves 10%. */
async function reapproveForSibling() {
  const { parent, child: maya, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const theo = children[1]!
  await setJars(parent, maya, 100, 0)
  await setJars(parent, theo, 10, 0)
  await makeTask(parent, children, { assignment: 'claim' })
  const path = `/occurrences/${(await submitNext(maya)).id}`
  await parent.post(`${path}/approve`)
  await parent.post(`${path}/undo`)
  await parent.post(`${path}/reject`, { reason: 'Still muddy' })
  await maya.post(`${path}/give-back`)
  await submitNext(theo)
  await parent.post(`${path}/approve`)
  return { parent, maya, theo, path }
}

test.each([
  [50, [20, 25, 5]],
  [0, [0, 0, 0]],
])('a reward that changed to %i after an undo gets a new split', async (rewardCents, expected) => {
  const { child } = await reapproveWithReward(rewardCents)
  expect(await getJars(child)).toEqual(expected)
})

test('a second undo reverses the split of the second approval', async () => {
  const { parent, child, path } = await reapproveWithReward(1000)
  await setJars(parent, child, 20, 20)
  await parent.post(`${path}/undo`)
  expect(await getJars(child)).toEqual([0, 0, 0])
})

test("a job that passed to a sibling is split by the sibling's percentages", async () => {
  const { theo } = await reapproveForSibling()
  expect(await getJars(theo)).toEqual([180, 20, 0])
})

test("the sibling's approval can be undone after the first child is deleted", async () => {
  const { parent, maya, theo, path } = await reapproveForSibling()
  await parent.delete(`/children/${maya.id}`)
  await parent.post(`${path}/undo`)
  expect(await getJars(theo)).toEqual([0, 0, 0])
})
