import { makeTask } from '../support/chores'
import { makeFamily } from '../support/family'
import { getCheckbox, getRadio } from './support/controls'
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
  await expect(getRadio(page, '7–9')).toBeChecked()

  await getCheckbox(page, 'Maya').click()
  await expect(text(page, 'Already added')).toBeVisible()
  await getCheckbox(page, 'Theo').click()
  await getCheckbox(page, /^Make your bed.*₹5\.00/).click()
  await getRadio(page, '13+').click()
  await getCheckbox(page, /^Mow the lawn/).click()
  await button(page, 'Add 2 tasks').click()

  await expect(text(page, '2 tasks added')).toBeVisible()
  const { items } = await parent.get('/tasks')
  expect(items.toSorted((a: any, b: any) => a.rewardCents - b.rewardCents)).toMatchObject([
    { title: 'Make your bed', childIds: [childIds[0]] },
    { title: 'Make your bed', childIds: [childIds[1]], icon: 'bed', rewardCents: 500 },
    { title: 'Mow the lawn', childIds, weekdays: [6], allowEarly: true, rewardCents: 5000 },
  ])
})
