import { expect, type Page } from '@playwright/test'
import { button } from '../steps'
import type { TourFamily } from './family'

/** The name of a button to press, or any other interaction. */
type Action = string | RegExp | ((page: Page) => Promise<unknown>)

export interface TourScreen {
  /** The path of the route's file, without groups. */
  route: string
  heading: string | RegExp
  /** Returns the value of the route's `[id]`. */
  getId?: (family: TourFamily) => string
  /** Sheets, dialogs and later steps. All dialogs are closed between two views. */
  views?: Record<string, Action[]>
}

/** Changes the route as the browser's history does, which is much faster than a page load. */
async function navigateTo(page: Page, path: string) {
  await page.evaluate(
    `history.pushState(null, '', ${JSON.stringify(path)}); dispatchEvent(new PopStateEvent('popstate'))`,
  )
}

/** Only the top modal has the role `dialog`. */
const getModals = (page: Page) => page.locator('[aria-modal]')

async function waitUntilSettled(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  if ((await getModals(page).count()) === 0) return
  const heading = getModals(page).last().getByRole('heading').first()
  await expect(heading).toBeInViewport()
  await (await heading.elementHandle())?.waitForElementState('stable')
}

async function performAction(page: Page, action: Action) {
  if (typeof action === 'function') await action(page)
  else await button(page, action).last().click()
  await waitUntilSettled(page)
}

async function closeModals(page: Page) {
  const count = await getModals(page).count()
  if (count === 0) return
  await expect(getModals(page).last()).toHaveRole('dialog')
  await page.keyboard.press('Escape')
  await expect(getModals(page)).not.toHaveCount(count)
  await closeModals(page)
}

/** Calls `inspect` on each of `screens`, and on each of its views. */
export async function visitScreens(
  page: Page,
  screens: TourScreen[],
  family: TourFamily | undefined,
  inspect: (page: Page, viewName: string) => Promise<void>,
) {
  for (const { route, heading, getId, views = {} } of screens) {
    await navigateTo(page, getId ? route.replace('[id]', getId(family!)) : route)
    await expect(page.getByRole('heading', { name: heading, level: 1, exact: true })).toBeVisible()
    await waitUntilSettled(page)
    await inspect(page, route)
    for (const [name, actions] of Object.entries(views)) {
      for (const action of actions) await performAction(page, action)
      await inspect(page, `${route} ${name}`)
      await closeModals(page)
    }
  }
}
