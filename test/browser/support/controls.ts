import type { Page } from '@playwright/test'

export const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })
export const getCheckbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true })
