import { readdirSync } from 'node:fs'
import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { TOURS, visitScreens } from './support/tour'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const ROUTES_DIRECTORY = new URL('../../apps/mobile/src/app', import.meta.url)

/** The root route only redirects, so it is left out. */
function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replaceAll('\\', '/')}`.replace(/\/\(.+?\)|(\/index)?\.tsx$/g, ''))
    .filter((route) => route !== '')
}

async function listViolations(axe: AxeBuilder) {
  // The legacy mode skips the extra page that merges the results of iframes. The app has none.
  const { violations } = await axe.setLegacyMode().analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  )
}

async function createAxe(page: Page) {
  // Injecting axe's source takes longer than an analysis, so a page that has it gets a no-op.
  const axeSource = (await page.evaluate(`'axe' in window`)) ? ';' : undefined
  const axe = new AxeBuilder({ page, axeSource }).options({ resultTypes: ['violations'] })
  // An open modal covers everything else, so it is analyzed alone.
  return (await page.getByRole('dialog').count()) > 0 ? axe.include('[role=dialog]') : axe
}

async function expectAccessible(page: Page, viewName: string) {
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(page.locator('html')).toHaveClass(/dark/)
  const darkViolations = await listViolations((await createAxe(page)).withRules('color-contrast'))
  expect.soft(darkViolations, `${viewName}, dark`).toEqual([])

  await page.emulateMedia({ colorScheme: 'light' })
  await expect(page.locator('html')).toHaveClass(/light/)
  const violations = await listViolations((await createAxe(page)).withTags(WCAG_TAGS))
  expect.soft(violations, viewName).toEqual([])

  // The browser's history keeps page titles after a sign-out.
  expect.soft(await page.title(), viewName).not.toMatch(/Maya|Riveras|Make your bed/)
}

test('the tours include every route', () => {
  const visitedRoutes = TOURS.flatMap(({ screens }) => screens.map(({ route }) => route))
  expect(new Set(visitedRoutes)).toEqual(new Set(listRoutes()))
})

for (const { name, screens, start } of TOURS) {
  test(`axe finds no WCAG 2.2 AA violation: ${name}`, async ({ server, openDevice }) => {
    test.slow()
    const page = await openDevice()
    const family = await start(page, server)
    await visitScreens(page, screens, family, expectAccessible)
  })
}
