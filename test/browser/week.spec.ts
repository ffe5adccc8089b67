import { ledgerOf, makeTask, TUESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, text } from './support/steps'

test("a missed task is marked done from its cell in last week's grid", async ({
  server,
  openDevice,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children, { recurrence: 'once', startDate: TUESDAY })
  await server.goTo('2027-01-11')
  const page = await signInAsParent(await openDevice(), parent)
  await button(page, 'Week').click()
  await button(page, 'Earlier week').click()

  await button(page, 'Theo, Tuesday, January 5: Missed, 0 of 1 done').click()
  await button(page, /^Make your bed/).click()
  await button(page, 'Mark done').click()
  await expect(page.getByRole('dialog', { name: 'Make your bed' })).toBeHidden()
  await button(page, 'Close').click()

  await expect(button(page, 'Theo, Tuesday, January 5: Approved, 1 of 1 done')).toBeVisible()
  await expect(button(page, 'Maya, Tuesday, January 5: Missed, 0 of 1 done')).toBeVisible()
  expect(await ledgerOf(children[1]!)).toMatchObject([{ amountCents: 200 }])
})

test("a missed day is paused from its cell, for that cell's child only", async ({
  server,
  openDevice,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children)
  await server.goTo(TUESDAY)
  const page = await signInAsParent(await openDevice(), parent)
  await button(page, 'Week').click()
  await button(page, /^Theo, Monday, January 4: Missed/).click()
  await button(page, 'Pause this day').click()
  await button(page, 'Save pause').click()
  await button(page, 'Excuse and save').click()

  await expect(button(page, /: Paused/)).toHaveAccessibleName('Theo, Monday, January 4: Paused')
})

test('at 320 px, each cell of ten children is on screen and 44 px wide', async ({
  server,
  openDevice,
}) => {
  const { parent } = await makeFamily(server, { names: [] })
  for (let number = 1; number <= 10; number++)
    await parent.post('/children', { displayName: `Child ${number}` })
  const page = await signInAsParent(
    await openDevice({ viewport: { width: 320, height: 568 } }),
    parent,
  )
  await button(page, 'Week').click()
  await expect(text(page, 'Jan 4 – Jan 10')).toBeVisible()

  const cells = button(page, /: No tasks$/)
  await expect(cells).toHaveCount(70)
  const boxes = await cells.evaluateAll((elements) =>
    elements.map((element: any) => element.getBoundingClientRect().toJSON()),
  )
  expect(boxes.filter(({ left, right, width }) => left < 0 || right > 320 || width < 44)).toEqual(
    [],
  )
})

test("a one-off is added from a cell, for that cell's child and day", async ({
  server,
  openDevice,
}) => {
  const { parent } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const page = await signInAsParent(await openDevice(), parent)
  await button(page, 'Week').click()
  await button(page, 'Theo, Friday, January 8: No tasks').click()
  await button(page, 'Add a task on this day').click()
  await field(page, 'Title').fill('Wash the car')
  await button(page, 'Save task').click()

  await expect(button(page, /: To do/)).toHaveAccessibleName(
    'Theo, Friday, January 8: To do, 0 of 1 done',
  )
})
