import type { Page } from '@playwright/test'
import { makeTask } from '../support/chores'
import { makeFamily, PASSWORD } from '../support/family'
import type { TestServer } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { arrivals, sendPhoto } from './support/proof-steps'
import { button, field, signInAsParent, tab, text } from './support/steps'

async function handOverPhone(server: TestServer, page: Page) {
  const { parent } = await makeFamily(server, { names: [] })
  const child = await parent.post('/children', { displayName: 'Maya' })
  await makeTask(parent, [child], { proofType: 'photo' })
  await signInAsParent(page, parent)
  await text(page, 'Maya').first().click()
  await button(page, /^Hand this phone to Maya/).click()
  const logout = page.waitForResponse('**/api/auth/logout')
  await button(page, 'Hand over').click()
  expect((await logout).status()).toBe(204)
  await expect(text(page, 'Hi, Maya')).toBeVisible()
  return { parent, child }
}

async function openParentReturn(page: Page) {
  await button(page, 'My profile').click()
  await button(page, 'Give the phone back').click()
}

test("only the parent's password leaves the child's view", async ({ openDevice, server }) => {
  const page = await openDevice()
  const { child } = await handOverPhone(server, page)
  await page.goBack()
  await expect(text(page, 'Hi, Maya')).toBeVisible()
  for (const path of [`/children/${child.id}`, '/account']) {
    await page.goto(path)
    await expect(text(page, 'Hi, Maya')).toBeVisible()
  }

  await openParentReturn(page)
  await field(page, 'Password').fill('wrong password')
  await button(page, 'Sign in').click()
  await expect(text(page, "That e-mail and password don't match.")).toBeVisible()
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
  await expect(tab(page, 'Review')).toBeVisible()
})

test("a queued photo uploads after a return by password reset, and the child's session then ends", async ({
  openDevice,
  server,
}) => {
  const page = await openDevice()
  const { parent, child } = await handOverPhone(server, page)
  await page.context().route('**/api/proofs', (route) => route.abort())
  await sendPhoto(page)
  await expect(text(page, 'Waiting to upload')).toBeVisible()

  await openParentReturn(page)
  await button(page, 'Forgot password?').click()
  await button(page, 'Send code').click()
  const resetCode = await server.outbox.waitFor(parent.email, /(?<=reset code: )\w+/)
  await field(page, 'Reset code').fill(resetCode)
  await field(page, 'New password').fill('battery staple')
  await button(page, 'Save and sign in').click()
  await expect(tab(page, 'Review')).toBeVisible()

  await page.context().unrouteAll()
  await page.reload()
  await expect(tab(page, 'Review, 1 waiting')).toBeVisible()
  expect(await arrivals(server)).toEqual({ proofs: 1, submissions: 1 })
  await expect
    .poll(() => server.sql(`select id from sessions where child_id = '${child.id}'`))
    .toEqual([])
})
