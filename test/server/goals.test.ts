import { expect, test } from 'vitest'
import { refusal, type Client } from '../support/client'
import { makeFamily } from '../support/family'
import {
  addGoal,
  fillJars,
  getJars,
  getMoneySummary,
  giveMoney,
  GOAL,
  sendPayout,
  setAllowance,
  setInterest,
  setJars,
} from '../support/money'
import { useServer } from '../support/use-server'

const server = useServer()

async function listProgress(child: Client) {
  return (await getMoneySummary(child)).goals.map((goal: any) => [goal.name, goal.savedCents])
}

test('without jars, goals fill from the balance in an order that can change', async () => {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 1500)
  await addGoal(child, { name: 'Book', priceCents: 1000 })
  const ball = await parent.post(`/children/${child.id}/goals`, { ...GOAL, name: 'Ball' })
  expect(await listProgress(child)).toEqual([
    ['Book', 1000],
    ['Ball', 500],
  ])
  await child.post(`/goals/${ball.id}/prioritize`)
  expect(await listProgress(child)).toEqual([
    ['Ball', 1500],
    ['Book', 0],
  ])
})

test('with jars, progress and the time left count only the Save jar', async () => {
  const { parent, child } = await makeFamily(server)
  await setJars(parent, child)
  await setAllowance(parent, child)
  await addGoal(child, { priceCents: 1000 })
  await server.goTo('2027-01-11')
  expect((await getMoneySummary(child)).goals).toMatchObject([{ savedCents: 250, weeksLeft: 3 }])
})

test('a payout closes a goal once, from the Save jar', async () => {
  const { parent, child } = await makeFamily(server)
  await fillJars(parent, child, { spend: 5000, save: 4500 })
  const goalId = (await addGoal(child)).id
  expect((await sendPayout(parent, child, 4000, { goalId })).body.note).toBe('Bike helmet')
  expect(await sendPayout(parent, child, 4000, { goalId })).toMatchObject(
    refusal(409, 'GOAL_CLOSED'),
  )
  expect(await getJars(child)).toEqual([5000, 500, 0])
  expect(await listProgress(child)).toEqual([])
})

test("a payout cannot close a sibling's goal", async () => {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const goalId = (await addGoal(children[1]!)).id
  expect((await sendPayout(parent, child, 1, { goalId, advance: true })).status).toBe(404)
})

test('a child can edit and remove a goal', async () => {
  const { child } = await makeFamily(server)
  const { id } = await addGoal(child)
  await child.patch(`/goals/${id}`, { name: ' Skates ' })
  expect((await getMoneySummary(child)).goals).toMatchObject([{ ...GOAL, name: 'Skates' }])
  await child.delete(`/goals/${id}`)
  expect(await listProgress(child)).toEqual([])
})

test('the price and the number of goals are limited', async () => {
  const { child } = await makeFamily(server)
  await expect(addGoal(child, { priceCents: 1_000_001 })).rejects.toThrow('The most is $10,000.00.')
  for (let count = 0; count < 10; count++) await addGoal(child)
  await expect(addGoal(child)).rejects.toThrow('TOO_MANY_GOALS')
})

test('a change of currency restates prices and the interest cap', async () => {
  const { parent, child } = await makeFamily(server)
  await addGoal(child)
  await setInterest(parent, child)
  await parent.patch('/family', { currency: 'JPY' })
  expect(await getMoneySummary(child)).toMatchObject({
    goals: [{ priceCents: 40 }],
    interest: { capCents: 5 },
  })
})
