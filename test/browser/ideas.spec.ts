import { makeTask } from '../support/chores'
import { makeFamily } from '../support/family'
import { checkbox, radio } from './support/controls'
import { expect, test } from './support/fixtures'
import { button, signInAsParent, tab, text } from './support/steps'

test('ideas from two age bands are added at once, for the children who lack them', async ({
  server,
  openDevice,
}) => {
  const { parent, child, children } = await makeFamily(server, {
    names: ['Maya', 'Theo'],
    currency: 'INR',
  })
  const childIds = children.map(({ id }) => id)
  await makeTask(parent, [child], { title: 'Make your bed' })
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Tasks').click()
  await button(page, 'Add').click()
  await button(page, 'Ideas').click()
  await expect(radio(page, '7–9')).toBeChecked()

  await checkbox(page, 'Maya').click()
  await expect(text(page, 'Already added')).toBeVisible()
  await checkbox(page, 'Theo').click()
  await checkbox(page, /^Make your bed.*₹5\.00/).click()
  await radio(page, '13+').click()
  await checkbox(page, /^Mow the lawn/).click()
  await button(page, 'Add 2 tasks').click()

  await expect(text(page, '2 tasks added')).toBeVisible()
  const { items } = await parent.get('/tasks')
  expect(items.toSorted((a: any, b: any) => a.rewardCents - b.rewardCents)).toMatchObject([
    { title: 'Make your bed', childIds: [childIds[0]] },
    { title: 'Make your bed', childIds: [childIds[1]], icon: 'bed', rewardCents: 500 },
    { title: 'Mow the lawn', childIds, weekdays: [6], allowEarly: true, rewardCents: 5000 },
  ])
})
