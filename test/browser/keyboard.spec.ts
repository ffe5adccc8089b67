import type { Locator, Page } from '@playwright/test'
import { makeTask, submitNext } from '../support/chores'
import { makeFamily } from '../support/family'
import { giveMoney } from '../support/money'
import { getRadio } from './support/controls'
import { expect, test } from './support/fixtures'
import { button, field, joinAsChild, signInAsParent, tab } from './support/steps'

const MAX_TAB_COUNT = 40

async function tabTo(page: Page, target: Locator) {
  await target.waitFor()
  const focusedTarget = target.and(page.locator(':focus'))
  for (let count = 0; count < MAX_TAB_COUNT && (await focusedTarget.count()) === 0; count++)
    await page.keyboard.press('Tab')
  await expect(target).toBeFocused()
}

test('tabs, switches and radios work with Tab, the arrow keys and Space', async ({
  openDevice,
  server,
}) => {
  const page = await signInAsParent(await openDevice(), (await makeFamily(server)).parent)
  await tabTo(page, tab(page, 'Home'))
  await page.keyboard.press('ArrowLeft')
  await expect(tab(page, 'Settings')).toHaveCSS('outline-style', 'solid')
  await page.keyboard.press('Space')
  await expect(page).toHaveTitle('Settings · Tidyjar')

  await tabTo(page, page.getByRole('switch'))
  await page.keyboard.press('Space')
  await expect(page.getByRole('switch')).not.toBeChecked()

  await tabTo(page, getRadio(page, 'Light'))
  await page.keyboard.press('ArrowRight')
  await page.keyboard.press('Space')
  await expect(getRadio(page, 'Dark')).toBeChecked()
})

test('a sheet and its dialog trap the focus and restore it', async ({ openDevice, server }) => {
  const page = await signInAsParent(await openDevice(), (await makeFamily(server)).parent)
  await button(page, 'Quick actions').press('Enter')
  await tabTo(page, button(page, 'Adjust balance'))
  await page.keyboard.press('Enter')
  await expect(field(page, 'Amount')).toBeFocused()
  await page.keyboard.type('5')

  await tabTo(page, button(page, 'Save adjustment'))
  await page.keyboard.press('Tab')
  await expect(button(page, 'Close')).toBeFocused()

  await page.keyboard.press('Escape')
  await expect(button(page, 'Discard')).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Close')).toBeFocused()

  await page.keyboard.press('Enter')
  await button(page, 'Discard').press('Enter')
  await expect(button(page, 'Quick actions')).toBeFocused()
})

test('a new screen takes the focus, and its list is in DOM order after an insert', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 100, 'Older')
  const page = await signInAsParent(await openDevice(), parent)
  await button(page, /^Maya/).press('Enter')
  await expect(page.getByRole('heading', { name: 'Maya' })).toBeFocused()

  await expect(page.getByTestId('ledger-entry')).toHaveCount(1)
  await giveMoney(parent, child, 200, 'Newer')
  await expect(page.getByTestId('ledger-entry')).toHaveText([/Newer/, /Older/])
})

test("a parent's decision is announced to the child", async ({ openDevice, server }) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const { id } = await submitNext(child)
  const page = await joinAsChild(await openDevice(), parent, child)
  await button(page, /^Take back/).waitFor()
  await parent.post(`/occurrences/${id}/reject`, { reason: 'Bed not made' })
  await expect(page.locator('#announcer')).toHaveText('Make your bed: Rejected')
})
