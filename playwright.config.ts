import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { chromiumOptions, PHONE } from './test/browser/support/chromium'

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    // Precaching the app costs CPU time in every context, so only the offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
})
