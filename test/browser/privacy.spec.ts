import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { makeFamily, PASSWORD } from '../support/family'
import { makeLivedInFamily } from '../support/lived-in-family'
import { unzip } from '../support/zip'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, text } from './support/steps'

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()])
  expect(file.suggestedFilename()).toBe('tidyjar-2027-01-04.zip')
  return unzip(await readFile(await file.path()))
}

test('check 12: after exporting and deleting the family, signing in shows Create Family', async ({
  openDevice,
  server,
}) => {
  const { parent } = await makeLivedInFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto('/your-data')
  await button(page, /^Delete family/).click()
  // The access token runs out while the sheet is open.
  await server.goTo('2027-01-04', '11:00')
  const files = await download(page, 'Export your data first')
  expect(Object.keys(files).filter((name) => name.endsWith('.jpg'))).toHaveLength(2)
  expect(files['ledger.csv']!.toString()).toContain('"Theo","payout",-1.50,3.50')

  await field(page, 'Your password').fill('a guess')
  await button(page, 'Delete everything').click()
  await expect(page.getByRole('alert')).toContainText('password')
  await field(page, 'Your password').fill(PASSWORD)
  await button(page, 'Delete everything').click()
  await expect(button(page, "I'm a parent")).toBeVisible()
  await signInAsParent(page, parent)
  await expect(button(page, 'Create family')).toBeVisible()
})

test('a parent shortens the retention, deletes a child by name, and deletes the account', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server, { names: ['Zoë', 'Theo'] })
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto(`/children/${child.id}/settings`)
  await button(page, /^Delete Zoë/).click()
  await field(page, 'Type “Zoë” to confirm').fill('Theo')
  await button(page, 'Delete child').click()
  await expect(text(page, "That isn't this child's name.")).toBeVisible()
  await field(page, 'Type “Zoë” to confirm').fill(' zoe ')
  await button(page, 'Delete child').click()
  await expect(text(page, 'Zoë was deleted')).toBeVisible()
  await expect(page).toHaveURL(/home/)

  await page.goto('/your-data')
  await page.getByRole('radio', { name: '7 days' }).click()
  await button(page, 'Keep for 7 days').click()
  await expect
    .poll(() => parent.get('/family'))
    .toMatchObject({ mediaRetentionDays: 7, children: [{ displayName: 'Theo' }] })

  await button(page, /^Delete account/).click()
  await expect(text(page, 'You are the only parent, so the family goes too.')).toBeVisible()
  await field(page, 'Your password').fill(PASSWORD)
  await button(page, 'Delete my account').click()
  await expect(button(page, "I'm a parent")).toBeVisible()
  expect(await server.sql('select from parents')).toEqual([])
})
