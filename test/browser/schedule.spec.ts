import type { Page } from '@playwright/test'
import { makeTask, occurrencesOf, submitNext, TUESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { sendPhoto, taskCard } from './support/proof-steps'
import { button, joinAsChild, signInAsParent, text } from './support/steps'

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })

test("a rotating task appears only on the child's turn", async ({ server, openDevice }) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children, { title: 'Dishes', assignment: 'rotate' })
  const page = await joinAsChild(await openDevice(), parent, children[1]!)
  await expect(text(page, 'No tasks today')).toBeVisible()

  await server.goTo(TUESDAY)
  await page.reload()
  await expect(text(page, 'Your turn')).toBeVisible()
  await expect(button(page, 'I did it: Dishes')).toBeVisible()
})

test("a claimed job leaves the sibling's open screen, and returns when given back", async ({
  server,
  openDevice,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children, { title: 'Wash the car', assignment: 'claim' })
  const mayaPage = await joinAsChild(await openDevice(), parent, children[0]!)
  const theoPage = await joinAsChild(await openDevice(), parent, children[1]!)
  await expect(button(theoPage, 'Mine! Wash the car')).toBeVisible()

  await button(mayaPage, 'Mine! Wash the car').click()
  await expect(button(mayaPage, 'I did it: Wash the car')).toBeVisible()
  await expect(text(theoPage, 'No tasks today')).toBeVisible()

  await button(mayaPage, 'Give back: Wash the car').click()
  await expect(button(theoPage, 'Mine! Wash the car')).toBeVisible()
})

test('a child who claims a job just after a sibling is told so', async ({ server, openDevice }) => {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children, { title: 'Wash the car', assignment: 'claim' })
  const page = await joinAsChild(await openDevice(), parent, children[1]!)
  await page.route('**/claim', async (route) => {
    await submitNext(child)
    await route.continue()
  })

  await button(page, 'Mine! Wash the car').click()
  await expect(text(page, 'Someone else got this job first.')).toBeVisible()
  await expect(text(page, 'Wash the car')).toBeHidden()
})

test("Saturday's task can be sent early", async ({ server, openDevice }) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], {
    title: 'Mow the lawn',
    recurrence: 'weekdays',
    weekdays: [6],
    allowEarly: true,
  })
  const page = await joinAsChild(await openDevice(), parent, child)
  await expect(text(page, 'Do it early')).toBeVisible()

  await button(page, 'I did it: Mow the lawn').click()
  await expect(text(page, 'Submitted')).toBeVisible()
  await expect(text(page, '$2.00 · Sat, Jan 9')).toBeVisible()
})

test('an auto-approved task pays without a parent', async ({ server, openDevice }) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { autoApprove: true })
  const page = await joinAsChild(await openDevice(), parent, child)

  await button(page, 'I did it: Make your bed').click()
  await expect(text(page, 'Approved')).toBeVisible()
  await expect(text(page, '+$2.00')).toBeVisible()
})

test('taking back a photo deletes it and reopens the task', async ({ server, openDevice }) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo' })
  const page = await joinAsChild(await openDevice(), parent, child)
  await sendPhoto(page)

  await button(page, 'Take back: Make your bed').click()
  const [{ proofId }] = await occurrencesOf(child)
  await button(page, 'Take back').click()
  await expect(taskCard(page, 'Make your bed')).toBeVisible()
  expect(await parent.send('GET', `/proofs/${proofId}`)).toMatchObject({ status: 404 })
})

test("the child sees the praise for yesterday's task", async ({ server, openDevice }) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const { id } = await submitNext(child)
  await server.goTo(TUESDAY)
  await parent.post(`/occurrences/${id}/approve`, { praise: 'So neat!' })
  const page = await joinAsChild(await openDevice(), parent, child)
  await expect(text(page, '“So neat!”')).toBeVisible()
})

test('a pause gives the child a day off until the parent removes it', async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const childPage = await joinAsChild(await openDevice(), parent, child)
  const page = await signInAsParent(await openDevice(), parent)

  await page.goto(`/pauses?childId=${child.id}`)
  await button(page, 'Add a pause').click()
  await getRadio(page, 'Two homes').click()
  await expect(text(page, 'Then again: Mon, Jan 18 – Sun, Jan 24')).toBeVisible()
  await button(page, 'Save pause').click()
  await expect(text(page, 'Repeats every 2 weeks')).toBeVisible()
  await expect(text(childPage, 'Day off')).toBeVisible()

  await button(page, /^Remove pause: Maya/).click()
  await button(page, 'Remove').click()
  await expect(text(page, 'No pauses')).toBeVisible()
  await expect(button(childPage, 'I did it: Make your bed')).toBeVisible()
})

test('a pause over past days is saved only after a confirmation', async ({
  server,
  openDevice,
}) => {
  const { parent } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto('/pauses/new')
  await getRadio(page, 'Yesterday').click()
  await button(page, 'Save pause').click()
  await expect(text(page, 'Excuse the whole family for past days?')).toBeVisible()
  await button(page, 'Cancel').click()
  expect((await parent.get('/pauses')).items).toEqual([])

  await button(page, 'Save pause').click()
  await button(page, 'Excuse and save').click()
  await expect(text(page, 'Pause saved')).toBeVisible()
})

test("a pause's last day follows a later first day", async ({ server, openDevice }) => {
  const { parent } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto('/pauses/new')
  await page.getByLabel('First day').fill('2027-07-10')
  await expect(page.getByLabel('Last day')).toHaveValue('2027-07-10')
})

test('a pause that ends before it starts is refused beside the date', async ({
  server,
  openDevice,
}) => {
  const { parent } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto('/pauses/new')
  await page.getByLabel('First day').fill(TUESDAY)
  await page.getByLabel('Last day').fill(MONDAY)
  await button(page, 'Save pause').click()
  await expect(text(page, "The last day can't be before the first day.")).toBeVisible()
})
