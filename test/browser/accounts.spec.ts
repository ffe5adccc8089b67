import type { Page } from '@playwright/test'
import { makeFamily, makeParent, PASSWORD } from '../support/family'
import { ZONE } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, tab, text } from './support/steps'

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true })

async function typeNewEmail(page: Page, email: string) {
  await field(page, 'New e-mail').fill(email)
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Use this e-mail').click()
}

test('a co-parent is invited, joins, and keeps nothing once removed', async ({
  openDevice,
  server,
}) => {
  const { parent } = await makeFamily(server)
  const guest = await makeParent(server, 'Alex')
  const sam = await signInAsParent(await openDevice(), parent)
  const alex = await signInAsParent(await openDevice(), guest)
  await parent.post('/family/invites', { email: 'typo@tidyjar.test' })
  await tab(sam, 'Settings').click()
  await button(sam, /^Co-parent/).click()
  await button(sam, 'Cancel invite').click()
  await button(sam, 'Invite a co-parent').click()
  await field(sam, 'Their e-mail').fill(guest.email)
  await button(sam, 'Send invite').click()
  const code = await server.outbox.waitFor(guest.email, /(?<=invite code: )\w+/)
  await expect(text(sam, code)).toBeVisible()
  await button(sam, 'Done').click()

  await button(alex, 'I have an invite').click()
  await field(alex, 'Invite code').fill(code.toLowerCase())
  await button(alex, 'Join family').click()
  await expect(text(alex, 'Maya')).toBeVisible()
  const stored = () => alex.evaluate(() => JSON.stringify(localStorage))

  await button(sam, 'Remove Alex').click()
  await inDialog(sam, 'Remove').click()
  await expect(text(alex, 'Create your family')).toBeVisible()
  await expect.poll(stored).not.toContain('Maya')
  await expect(button(sam, 'Invite a co-parent')).toBeVisible()
})

test('a forgotten password is reset, then changed, and every device is signed out', async ({
  openDevice,
  server,
}) => {
  const { parent } = await makeFamily(server)
  const page = await openDevice()
  await page.goto('/sign-in')
  await field(page, 'E-mail').fill(parent.email)
  await button(page, 'Forgot password?').click()
  await button(page, 'Send code').click()
  await field(page, 'Reset code').fill('00000000')
  await field(page, 'New password').fill('battery staple')
  await button(page, 'Save and sign in').click()
  await expect(text(page, /^That code doesn't work/)).toBeVisible()
  await field(page, 'Reset code').fill(
    await server.outbox.waitFor(parent.email, /(?<=reset code: )\w+/),
  )
  await button(page, 'Save and sign in').click()
  await tab(page, 'Settings').click()
  expect((await parent.send('GET', '/me')).status).toBe(401)

  await button(page, /^Your account/).click()
  await button(page, 'Change password').click()
  await field(page, 'Current password').fill(PASSWORD)
  await field(page, 'New password').fill('a third one')
  await button(page, 'Save').click()
  await expect(text(page, "That isn't your password.")).toBeVisible()
  await field(page, 'Current password').fill('battery staple')
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toBeHidden()

  parent.signIn = await parent.post('/auth/login', { email: parent.email, password: 'a third one' })
  await button(page, /^Sign out everywhere/).click()
  await inDialog(page, 'Sign out everywhere').click()
  await expect(button(page, "I'm a parent")).toBeVisible()
  expect((await parent.send('GET', '/me')).status).toBe(401)
})

test('a mistyped e-mail is mended at the consent step, and later changes need a code', async ({
  openDevice,
  server,
}) => {
  const parent = await makeParent(server)
  await parent.post('/family', { name: 'The Riveras', timeZone: ZONE })
  const codeAt = (email: string) => server.outbox.waitFor(email, /\b\d{6}\b/)
  const page = await signInAsParent(await openDevice(), parent)
  await button(page, 'Add your first child').click()
  await button(page, 'Wrong address?').click()
  await typeNewEmail(page, 'sam@tidyjar.test')
  await field(page, 'Consent code').fill(await codeAt('sam@tidyjar.test'))
  await button(page, 'I agree').click()
  await expect(field(page, "Child's name")).toBeVisible()

  await page.goto('/account')
  await button(page, /^Change e-mail/).click()
  await typeNewEmail(page, 'work@tidyjar.test')
  await field(page, 'Confirmation code').fill(await codeAt('work@tidyjar.test'))
  await button(page, 'Confirm').click()
  await expect(text(page, 'work@tidyjar.test')).toBeVisible()
})

test("settings change the family, the parent's name and the look", async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  const page = await signInAsParent(await openDevice({ timezoneId: ZONE }), parent)
  await tab(page, 'Settings').click()
  await button(page, /^The Riveras/).click()
  await field(page, 'Family name').fill('Team Rivera')
  await button(page, /^Currency/).click()
  await field(page, 'Search').fill('yen')
  await button(page, 'JPY · Japanese Yen').click()
  await button(page, /^Time zone/).click()
  await button(page, /Chicago/).click()
  await button(page, 'Save').click()
  await expect(button(page, 'Team Rivera JPY · Chicago time')).toBeVisible()

  await button(page, /^Your account/).click()
  await button(page, /^Change name/).click()
  await field(page, 'Your name').fill('Samira')
  await button(page, 'Save').click()
  await expect(text(page, 'Samira')).toBeVisible()
  await button(page, 'Back').click()

  await page.getByRole('radio', { name: 'Dark' }).click()
  await parent.post('/adjustments', { childId: child.id, amountCents: 100, note: 'Gift' })
  await page.reload()
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(21, 20, 29)')
  await button(page, /^Team Rivera/).click()
  await expect(button(page, /^Currency/)).toBeDisabled()
})
