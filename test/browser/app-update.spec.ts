import { execFile } from 'node:child_process'
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { chromium, type Page } from '@playwright/test'
import { createSite } from '@tidyjar/backend/transport/site'
import { Hono } from 'hono'
import { makeTask } from '../support/chores'
import { makeFamily } from '../support/family'
import { startTestServer } from '../support/test-server'
import { chromiumOptions } from './support/chromium'
import { expect, test as base } from './support/fixtures'
import { arrivals, sendPhoto } from './support/proof-steps'
import { button, field, joinAsChild, text } from './support/steps'

const EXPORT_DIRECTORY = 'apps/mobile/dist/web'

/** Copies the export with every script at a new URL, as a release that changed all of them would. */
async function createNextVersion() {
  const directory = await mkdtemp(join(tmpdir(), 'tidyjar-site-'))
  await cp(EXPORT_DIRECTORY, directory, { recursive: true })
  await rename(join(directory, '_expo/static/js/web'), join(directory, '_expo/static/js/next'))
  const paths = await readdir(directory, { recursive: true })
  for (const path of paths.filter((name) => /\.(js|html)$/.test(name))) {
    const content = await readFile(join(directory, path), 'utf8')
    await writeFile(join(directory, path), content.replaceAll('static/js/web/', 'static/js/next/'))
  }
  await promisify(execFile)('node', ['apps/mobile/scripts/build-service-worker.js', directory])
  return directory
}

let deployedVersion: 'current' | 'next'

const test = base.extend({
  server: [
    async ({}, use) => {
      const nextDirectory = await createNextVersion()
      const sites = { current: createSite(EXPORT_DIRECTORY), next: createSite(nextDirectory) }
      const server = await startTestServer({
        site: new Hono().get('*', (c) => sites[deployedVersion].fetch(c.req.raw)),
      })
      await use(server)
      await server.stop()
      await rm(nextDirectory, { recursive: true })
    },
    { scope: 'worker' },
  ],
})

test.use({ serviceWorkers: 'allow' })

test.describe.configure({ mode: 'default' })
test.beforeEach(() => void (deployedVersion = 'current'))

const getNextVersionScript = (page: Page) => page.locator('script[src*="/js/next/"]').first()

function waitUntilCached(page: Page) {
  return expect.poll(() => page.evaluate('Boolean(navigator.serviceWorker.controller)')).toBe(true)
}

function waitUntilUpdateInstalled(page: Page) {
  const expression = 'navigator.serviceWorker.ready.then(({ waiting }) => Boolean(waiting))'
  return expect.poll(() => page.evaluate(expression)).toBe(true)
}

function simulateReturnToTab(page: Page) {
  return page.evaluate(`document.dispatchEvent(new Event('visibilitychange'))`)
}

test('a tab that is open during a deploy queues a photo, and sends it once after updating', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo' })
  const page = await joinAsChild(await openDevice(), parent, child)
  await waitUntilCached(page)
  await page.route('**/api/proofs', (route) => route.abort())

  deployedVersion = 'next'
  await sendPhoto(page)
  await expect(text(page, 'Waiting to upload')).toBeVisible()
  await simulateReturnToTab(page)
  await button(page, 'Update').click()
  await expect(getNextVersionScript(page)).toBeAttached()
  await page.unroute('**/api/proofs')

  await expect(text(page, 'Submitted')).toBeVisible()
  expect(await arrivals(server)).toEqual({ proofs: 1, submissions: 1 })
})

test('a reload picks up a new version, but not while another tab needs the old one', async ({
  openDevice,
}) => {
  const page = await openDevice()
  await page.goto('/')
  await waitUntilCached(page)
  const otherTab = await page.context().newPage()
  await otherTab.goto('/')

  deployedVersion = 'next'
  await page.reload()
  await waitUntilUpdateInstalled(page)
  await button(otherTab, 'I have a join code').click()
  await expect(field(otherTab, 'Join code')).toBeVisible()
  await expect(getNextVersionScript(page)).not.toBeAttached()

  await otherTab.close()
  await page.evaluate('location.reload()')
  await expect(getNextVersionScript(page)).toBeAttached()
})

test('Chromium finds the app installable', async ({ server }) => {
  // Neither the headless shell nor an incognito context can install an app.
  const options = chromiumOptions({ enforcePermissions: true })
  const context = await chromium.launchPersistentContext('', options)
  const page = await context.newPage()
  await page.goto(server.url)
  const devtools = await context.newCDPSession(page)
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors')
  await context.close()
  expect(installabilityErrors).toEqual([])
})
