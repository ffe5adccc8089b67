import { DEMO_PARENT } from '../../dev/demo/logins'
import { addJoinedChild, foundFamily } from '../../dev/demo/members'
import { ZONE } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { button, tab, text } from './support/steps'

test.use({ entry: 'dev/app' })

test('the dev panel shows mail, signs in as anyone and moves the clock', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice()
  await page.goto('/')
  const parent = await foundFamily(server, DEMO_PARENT, {
    name: 'Demo',
    currency: 'USD',
    timeZone: ZONE,
  })
  await expect(page.getByTestId('dev-headline')).toHaveText(/consent code is \d{6}/)
  await addJoinedChild(server.url, parent, { displayName: 'Maya' })

  await button(page, 'Dev panel').click()
  await button(page, 'Sign in as Maya').click()
  await expect(tab(page, 'My tasks')).toBeVisible()
  await button(page, 'Dev panel').click()
  await button(page, 'Sign in as Sam').click()
  await expect(text(page, 'Monday, January 4')).toBeVisible()
  await button(page, 'Dev panel').click()
  await button(page, '+1 day').click()
  await expect(text(page, 'Tuesday, January 5')).toBeVisible()
})
