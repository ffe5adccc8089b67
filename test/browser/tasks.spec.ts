import type { Page } from '@playwright/test'
import { daysOf, makeTask, occurrencesOf, submitNext, TUESDAY, WEDNESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, tab, text } from './support/steps'

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })
const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true })

async function save(page: Page, label = 'Save task') {
  await button(page, label).click()
  await expect(field(page, 'Title')).toBeHidden()
}

test('a daily photo chore for three children takes six taps and one typed field', async ({
  server,
  openDevice,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo', 'Ivy'] })
  const page = await signInAsParent(await openDevice(), parent)

  await button(page, 'Quick actions').click()
  await text(page, 'New task').click()
  await expect(field(page, 'Title')).toBeFocused()
  await page.keyboard.insertText('Walk the dog')
  for (const name of ['Maya', 'Theo', 'Ivy']) await checkbox(page, name).click()
  await save(page)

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
  await radio(page, 'Weekdays').click()
  await button(page, 'Save task').click()
  await expect(text(page, 'Choose at least one day.')).toBeVisible()
  for (const day of ['Friday', 'Tuesday']) await checkbox(page, day).click()
  await radio(page, 'Video').click()
  await button(page, 'Icon: Sparkles').click()
  await radio(page, 'Music').click()
  await button(page, 'Add notes').click()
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
  await radio(page, 'Past').click()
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
  await radio(page, 'Past').click()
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
