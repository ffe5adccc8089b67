import { defineConfig } from '@playwright/test'
import { chromiumOptions, PHONE } from './test/browser/support/chromium'

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
})
