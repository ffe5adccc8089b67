import type { Page } from '@playwright/test'
import { makeParent } from '../../../support/family'
import type { TestServer } from '../../../support/test-server'
import { button, field, signInAsParent, tab } from '../steps'
import { makeTourFamily, type TourFamily } from './family'
import * as screens from './screens'
import type { TourScreen } from './visit'

export { visitScreens } from './visit'

interface Tour {
  name: string
  screens: TourScreen[]
  /** Opens the app and signs in. Returns the family, if the tour has one. */
  start: (page: Page, server: TestServer) => Promise<TourFamily | undefined>
}

async function startSignedOut(page: Page): Promise<undefined> {
  await page.goto('/welcome')
  await page.getByRole('heading').waitFor()
}

async function startAsNewParent(page: Page, server: TestServer): Promise<undefined> {
  await signInAsParent(page, await makeParent(server))
}

async function startAsParent(page: Page, server: TestServer) {
  const family = await makeTourFamily(server)
  await signInAsParent(page, family.parent)
  return family
}

async function startAsChild(page: Page, server: TestServer) {
  const family = await makeTourFamily(server)
  const { parent, child } = family
  const { code } = await parent.post(`/children/${child.id}/join-code`)
  await page.goto('/join')
  await field(page, 'Join code').fill(code)
  await button(page, 'Join').click()
  await field(page, 'PIN').fill('4321')
  await button(page, 'Join').click()
  await tab(page, 'My tasks').waitFor()
  return family
}

/** Every screen and sheet of the app, grouped by the sign-in that reaches them. */
export const TOURS: Tour[] = [
  { name: 'signed out', screens: screens.SIGNED_OUT, start: startSignedOut },
  { name: 'new parent', screens: screens.NEW_PARENT, start: startAsNewParent },
  { name: 'tasks', screens: screens.PARENT_TASKS, start: startAsParent },
  { name: 'money', screens: screens.PARENT_MONEY, start: startAsParent },
  { name: 'settings', screens: screens.PARENT_SETTINGS, start: startAsParent },
  { name: 'child', screens: screens.CHILD, start: startAsChild },
]
