import { expect, type Page } from '@playwright/test'
import type { Client } from '../../support/client'
import { PASSWORD } from '../../support/family'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })
export const tab = (page: Page, name: string) => page.getByRole('tab', { name })

/** Screens lower in the stack stay in the page, hidden. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true })

export async function signInAsParent(page: Page, parent: { email: string }) {
  await page.goto('/sign-in')
  await field(page, 'E-mail').fill(parent.email)
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
  await expect(page).toHaveURL(/home|create-family/)
  return page
}

/** Joins this device as the child, with a fresh code from the parent. */
export async function joinAsChild(page: Page, parent: Client, child: { id: string }) {
  const { code } = await parent.post(`/children/${child.id}/join-code`)
  await page.goto('/join')
  await field(page, 'Join code').fill(code)
  await button(page, 'Join').click()
  await expect(tab(page, 'My tasks')).toBeVisible()
  return page
}
