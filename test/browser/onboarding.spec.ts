import { makeFamily } from '../support/family'
import { getCheckbox } from './support/controls'
import { expect, test } from './support/fixtures'
import { countInputs, typeInto } from './support/input-counter'
import { sendPhoto } from './support/proof-steps'
import { button, field, signInAsParent, tab, text } from './support/steps'

test('check 1: a parent signs up, creates a family, consents and adds a child', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice()
  await page.goto('/')
  await button(page, "I'm a parent").click()
  await field(page, 'Your name').fill('Sam')
  await field(page, 'E-mail').fill('sam@tidyjar.test')
  await field(page, 'Password').fill('short')
  await button(page, 'Create account').click()
  await expect(text(page, 'Use at least 8 characters.')).toBeVisible()
  await field(page, 'Password').fill('long enough')
  await button(page, 'Create account').click()

  await field(page, 'Family name').fill('The Riveras')
  await button(page, /^Currency/).click()
  await field(page, 'Search').fill('eur')
  await button(page, /^EUR/).click()
  await button(page, 'Create family').click()
  await button(page, 'Add your first child').click()

  await expect(text(page, 'What we collect')).toBeVisible()
  await field(page, 'Consent code').fill(
    await server.outbox.waitFor('sam@tidyjar.test', /\b\d{6}\b/),
  )
  await button(page, 'I agree').click()
  await field(page, "Child's name").fill('Maya')
  await button(page, 'Add child').click()
  await expect(page.getByTestId('join-code')).toHaveText(/^\w{4}-\w{4}$/)
  await button(page, 'Done').click()
  await expect(button(page, /Maya.*€0\.00/)).toBeVisible()
})

test('check 3: five wrong codes lock entry, also after a restart', async ({ openDevice }) => {
  const page = await openDevice()
  await page.goto('/')
  await button(page, 'I have a join code').click()
  for (let attempt = 1; attempt <= 5; attempt++) {
    await field(page, 'Join code').fill(`AAAA-AAA${attempt}`)
    await expect(page.getByRole('alert')).toBeHidden()
    await button(page, 'Join').click()
    await expect(page.getByRole('alert')).toContainText(
      attempt < 5 ? "doesn't work" : 'locked for 15 minutes',
    )
  }
  await page.reload()
  await expect(page.getByRole('alert')).toContainText('locked for 15 minutes')
  await expect(button(page, 'Join')).toBeDisabled()
})

test("a sign-in outlives its access token, and a parent can't open a child's screen", async ({
  openDevice,
  server,
}) => {
  const { parent } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await server.goTo('2027-01-20')
  await page.goto('/join')
  await expect(text(page, 'Wednesday, January 20')).toBeVisible()
  await expect(page).toHaveURL(/home/)
})

test('first open to first approved photo takes at most 20 taps over both devices', async ({
  openDevice,
  server,
}) => {
  const phone = await openDevice()
  await phone.goto('/')
  const getParentCounts = await countInputs(phone)
  await button(phone, "I'm a parent").click()
  await typeInto(field(phone, 'Your name'), 'Sam')
  await typeInto(field(phone, 'E-mail'), 'sam@tidyjar.test')
  await typeInto(field(phone, 'Password'), 'long enough')
  await button(phone, 'Create account').click()
  await typeInto(field(phone, 'Family name'), 'The Riveras')
  await button(phone, 'Create family').click()
  await button(phone, 'Add your first child').click()
  await typeInto(
    field(phone, 'Consent code'),
    await server.outbox.waitFor('sam@tidyjar.test', /\b\d{6}\b/),
  )
  await button(phone, 'I agree').click()
  await typeInto(field(phone, "Child's name"), 'Maya')
  await button(phone, 'Add child').click()
  const joinCode = await phone.getByTestId('join-code').innerText()
  await button(phone, 'Pick tasks from ideas').click()
  await getCheckbox(phone, /^Make your bed/).click()
  await button(phone, 'Add 1 task').click()

  const tablet = await openDevice()
  await tablet.goto('/')
  const getChildCounts = await countInputs(tablet)
  await button(tablet, 'I have a join code').click()
  await typeInto(field(tablet, 'Join code'), joinCode)
  await button(tablet, 'Join').click()
  await sendPhoto(tablet)

  await tab(phone, 'Review').click()
  await button(phone, 'Approve').click()
  await expect(text(phone, '$0.50 added for Maya')).toBeVisible()
  const tapCount = (await getParentCounts()).tapCount + (await getChildCounts()).tapCount
  expect(tapCount).toBe(19)
})
