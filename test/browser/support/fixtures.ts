import { fileURLToPath } from 'node:url'
import {
  chromium,
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test'
import { createSite } from '@tidyjar/backend/transport/site'
import { startTestServer, type TestServer } from '../../support/test-server'
import { chromiumOptions } from './chromium'

export type OpenDevice = (options?: BrowserContextOptions) => Promise<Page>

// Chromium logs every refused or failed request, and tests cause those on purpose.
const EXPECTED_NOISE = /Failed to load resource/

export const test = base.extend<{ openDevice: OpenDevice }, { entry: string; server: TestServer }>({
  /** The workspace whose exported app is served. */
  entry: ['apps/mobile', { scope: 'worker', option: true }],

  server: [
    async ({ entry }, use) => {
      const server = await startTestServer({
        site: createSite(fileURLToPath(new URL(`../../../${entry}/dist/web`, import.meta.url))),
      })
      await use(server)
      await server.stop()
    },
    { scope: 'worker' },
  ],

  /** Each call is another device, with its own storage. Any error or outside request fails the test. */
  openDevice: async ({ browser, server }, use) => {
    await server.reset()
    const contexts: BrowserContext[] = []
    const faults: string[] = []
    let fullBrowser: Browser | undefined
    await use(async (options) => {
      const selectedBrowser = options?.permissions
        ? (fullBrowser ??= await chromium.launch(chromiumOptions({ enforcePermissions: true })))
        : browser
      const context = await selectedBrowser.newContext({
        baseURL: server.url,
        permissions: ['camera', 'microphone'],
        ...options,
      })
      contexts.push(context)
      context.on('weberror', (error) => faults.push(String(error.error().stack)))
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
          faults.push(message.text())
      })
      context.on('request', (request) => {
        const url = request.url()
        if (/^(http|ws)/.test(url) && new URL(url).origin !== server.url)
          faults.push(`Request to another host: ${url}`)
      })
      return context.newPage()
    })
    for (const context of contexts) await context.close()
    await fullBrowser?.close()
    expect(faults).toEqual([])
  },
})

export { expect }
