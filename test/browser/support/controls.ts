import type { Page } from '@playwright/test'

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })
export const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true })
