import type { Page } from '@playwright/test'
import { daysOf, makeTask, occurrencesOf, submitNext, TUESDAY, WEDNESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { getCheckbox, getRadio } from './support/controls'
import { expect, test } from './support/fixtures'
import { countInputs, typeInto } from './support/input-counter'
import { button, field, signInAsParent, tab, text } from './support/steps'

async function openNewTask(page: Page, parent: { email: string }, title: string) {
  await signInAsParent(page, parent)
  await tab(page, 'Tasks').click()
  await button(page, 'Create a task').click()
  await field(page, 'Title').fill(title)
  return page
}

async function save(page: Page, label = 'Save task') {
  await button(page, label).click()
  await expect(field(page, 'Title')).toBeHidden()
}

test('a daily photo chore for three children takes at most 6 taps and one typed field', async ({
  server,
  openDevice,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo', 'Ivy'] })
  const page = await signInAsParent(await openDevice(), parent)
  const getInputCounts = await countInputs(page)

  await button(page, 'Quick actions').click()
  await text(page, 'New task').click()
  await typeInto(field(page, 'Title'), 'Walk the dog')
  for (const name of ['Maya', 'Theo', 'Ivy']) await getCheckbox(page, name).click()
  await save(page)

  expect(await getInputCounts()).toEqual({ tapCount: 6, typedFieldCount: 1 })
  for (const child of children) {
    expect(await occurrencesOf(child, TUESDAY)).toMatchObject([
      { title: 'Walk the dog', icon: 'paw', proofType: 'photo', rewardCents: 100 },
    ])
  }
})

test('a parent creates, edits, archives and restores a task', async ({ server, openDevice }) => {
  const { parent, child } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Tasks').click()
  await button(page, 'Create a task').click()

  await field(page, 'Reward (USD)').fill('500.01')
  await page.getByLabel('Due by', { exact: true }).press('6')
  await button(page, 'Save task').click()
  for (const problem of ['Fill this in.', 'The most is $500.00.', /^Use a time/])
    await expect(text(page, problem)).toBeVisible()

  await field(page, 'Title').fill('Practice')
  await field(page, 'Reward (USD)').fill('2,5')
  await page.getByLabel('Due by', { exact: true }).fill('18:30')
  await getRadio(page, 'Weekdays').click()
  await button(page, 'Save task').click()
  await expect(text(page, 'Choose at least one day.')).toBeVisible()
  for (const day of ['Friday', 'Tuesday']) await getCheckbox(page, day).click()
  await getRadio(page, 'Video').click()
  await button(page, 'Icon: Sparkles').click()
  await getRadio(page, 'Music').click()
  await button(page, 'Notes and checklist').click()
  await field(page, 'Notes').fill('Scales first')
  await save(page)
  await expect(text(page, /^Tue, Fri · by 6:30\sPM$/)).toBeVisible()

  await server.goTo(TUESDAY)
  await page.reload()
  await text(page, 'Practice').click()
  await field(page, 'Reward (USD)').fill('1')
  await expect(text(page, /^The lower reward starts tomorrow/)).toBeVisible()
  await button(page, 'Close').click()
  await button(page, 'Keep editing').click()
  const [task] = (await parent.get('/tasks')).items
  await parent.patch(`/tasks/${task.id}`, { title: 'Piano' })
  await save(page)
  expect(await occurrencesOf(child, TUESDAY, '2027-01-08')).toMatchObject([
    { title: 'Piano', icon: 'musical-notes', proofType: 'video', rewardCents: 250 },
    { notes: 'Scales first', rewardCents: 100 },
  ])

  await text(page, 'Piano').click()
  await save(page, 'Archive')
  await expect(text(page, 'No tasks yet')).toBeVisible()
  await getRadio(page, 'Past').click()
  await text(page, 'Piano').click()
  await save(page, 'Restore task')
  await expect(text(page, 'No past tasks')).toBeVisible()
  expect(await occurrencesOf(child)).toMatchObject([{ status: 'todo' }])
})

test('a task saved at bedtime can start tomorrow, and a past one-off can be set again', async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { title: 'Wash the car', recurrence: 'once' })
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  await server.goTo(TUESDAY, '19:30')
  const page = await signInAsParent(await openDevice({ timezoneId: 'Asia/Tokyo' }), parent)
  await tab(page, 'Tasks').click()
  await getRadio(page, 'Past').click()
  await text(page, 'Wash the car').click()

  await page.getByLabel('Date', { exact: true }).fill(MONDAY)
  await button(page, 'Save task').click()
  await expect(text(page, /^That day has passed/)).toBeVisible()
  await page.getByLabel('Date', { exact: true }).fill(TUESDAY)
  await button(page, 'Save task').click()
  await button(page, 'Cancel').click()
  await button(page, 'Save task').click()
  await button(page, 'Start tomorrow').click()
  await expect(text(page, 'Task saved')).toBeVisible()
  expect(await daysOf(child)).toEqual([MONDAY, WEDNESDAY])
})

test('the editor shows who is next in a rotation, as the server then plans it', async ({
  server,
  openDevice,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const page = await openNewTask(await openDevice(), parent, 'Walk the dog')
  await getCheckbox(page, 'Theo').click()
  await expect(getRadio(page, 'Take turns')).toBeHidden()
  await getCheckbox(page, 'Maya').click()
  await getRadio(page, 'Take turns').click()
  await getRadio(page, 'Weekdays').click()
  for (const day of ['Wednesday', 'Friday']) await getCheckbox(page, day).click()

  await expect(text(page, 'Next: Theo on Wednesday, Maya on Friday')).toBeVisible()
  await save(page)
  expect(await daysOf(children[1]!)).toEqual([WEDNESDAY])
  expect(await daysOf(children[0]!)).toEqual(['2027-01-08'])
})

test('a rotation of one child gets a message, and can be saved as an extra job', async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const page = await openNewTask(await openDevice(), parent, 'Wash the car')
  for (const name of ['Maya', 'Theo']) await getCheckbox(page, name).click()
  await getRadio(page, 'Take turns').click()
  await getCheckbox(page, 'Theo').click()
  await button(page, 'Save task').click()
  await expect(page.getByRole('alert')).toContainText(/two children/)

  await getRadio(page, 'First to claim').click()
  await expect(page.getByRole('alert')).toBeHidden()
  await save(page)
  expect(await occurrencesOf(child)).toMatchObject([{ assignment: 'claim' }])
})

test('More offers every N weeks, an end date and monthly', async ({ server, openDevice }) => {
  const { parent } = await makeFamily(server)
  const page = await openNewTask(await openDevice(), parent, 'Mow the lawn')
  await getRadio(page, 'More').click()
  await getRadio(page, 'Weekly').click()
  await button(page, 'Less often').click()
  await getCheckbox(page, 'Saturday').click()
  await page.getByRole('switch', { name: "Any day before it's due" }).click()
  await page.getByLabel('Ends', { exact: true }).fill('2027-01-01')
  await button(page, 'Save task').click()
  await expect(page.getByRole('alert')).toContainText(/before the first day/)
  await page.getByLabel('Ends', { exact: true }).fill('2027-06-30')
  await save(page)

  await text(page, 'Sat every 2 weeks · until Jun 30').click()
  await getRadio(page, 'Monthly').click()
  await field(page, 'Day of the month').fill('31')
  await expect(text(page, 'Next due: Sun, Jan 31')).toBeVisible()
  await save(page)
  expect((await parent.get('/tasks')).items).toMatchObject([
    { recurrence: 'monthly', monthDay: 31, endDate: '2027-06-30', allowEarly: true },
  ])
})

test('a task without proof is saved with auto-approval and a checklist', async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  const page = await openNewTask(await openDevice(), parent, 'Get ready for school')
  await expect(page.getByRole('switch')).toHaveCount(0)
  await getRadio(page, 'None').click()
  await page.getByRole('switch', { name: 'Approve automatically' }).click()
  await button(page, 'Notes and checklist').click()
  await button(page, 'Add a step').click()
  for (const [index, step] of ['Lunch box', 'Umbrella', 'Homework'].entries()) {
    await expect(field(page, `Step ${index + 1}`)).toBeFocused()
    await page.keyboard.insertText(step)
    await page.keyboard.press('Enter')
  }
  await button(page, 'Remove step 2').click()
  await save(page)

  expect(await occurrencesOf(child)).toMatchObject([
    { autoApprove: true, checklist: ['Lunch box', 'Homework'] },
  ])
})

test('a task changed to monthly is saved with the day that the editor shows', async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  const { id } = await makeTask(parent, [child])
  await server.goTo(WEDNESDAY)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Tasks').click()
  await text(page, 'Make your bed').click()
  await getRadio(page, 'More').click()
  await getRadio(page, 'Monthly').click()
  await expect(field(page, 'Day of the month')).toHaveValue('4')
  await save(page)

  expect(await parent.get(`/tasks/${id}`)).toMatchObject({ recurrence: 'monthly', monthDay: 4 })
})
