import { makeFamily } from '../support/family'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, text } from './support/steps'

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
