import type { Page } from '@playwright/test'
import { makeTask } from '../support/chores'
import { makeFamily } from '../support/family'
import type { TestServer } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { goOffline, savedCaches } from './support/offline'
import { arrivals, sendPhoto } from './support/proof-steps'
import { button, field, joinAsChild, text } from './support/steps'

test.use({ serviceWorkers: 'allow' })

async function tapPin(page: Page, pin: string) {
  for (const digit of pin) await button(page, digit).click()
}

async function typePin(page: Page, pin: string) {
  await expect(button(page, 'Erase')).toBeEnabled()
  await page.keyboard.type(pin)
}

async function openPicker(page: Page) {
  await button(page, 'My profile').click()
  await button(page, 'Switch child').click()
}

async function submitJoinCode(page: Page, code: string) {
  await button(page, 'Add a child').click()
  await field(page, 'Join code').fill(code)
  await button(page, 'Join').click()
}

async function submitJoinPin(page: Page, pin: string) {
  await field(page, 'PIN').fill(pin)
  await button(page, 'Join').click()
}

/** Joins Maya, who has no PIN yet, and opens "Share this device". */
async function startSharing(server: TestServer, page: Page) {
  const { parent } = await makeFamily(server, { names: [] })
  const maya = await parent.post('/children', { displayName: 'Maya' })
  const theo = await parent.post('/children', { displayName: 'Theo' })
  await makeTask(parent, [maya], { proofType: 'photo' })
  await makeTask(parent, [theo], { title: 'Feed the cat' })
  await joinAsChild(page, parent, maya)
  await button(page, 'My profile').click()
  await button(page, 'Share this device').click()
  const setPin = (child: { id: string }, pin: string) =>
    parent.patch(`/children/${child.id}`, { pin })
  return { parent, maya, theo, setPin }
}

/** Leaves Maya (PIN 1111) and Theo (PIN 2222) on the device, with Theo active. */
async function joinSiblings(server: TestServer, page: Page) {
  const family = await startSharing(server, page)
  await family.setPin(family.maya, '1111')
  await family.setPin(family.theo, '2222')
  await typePin(page, '1111')
  await submitJoinCode(page, family.theo.joinCode.code)
  await submitJoinPin(page, '2222')
  await expect(text(page, 'Feed the cat')).toBeVisible()
  return family
}

test('sharing tells each child without a PIN what to do, and continues once it is set', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice()
  const { maya, theo, setPin } = await startSharing(server, page)
  await expect(text(page, 'Maya needs a PIN')).toBeVisible()
  await setPin(maya, '1111')
  await tapPin(page, '1111')

  await submitJoinCode(page, theo.joinCode.code)
  await expect(text(page, /You need a PIN to share this device/)).toBeVisible()
  await setPin(theo, '2222')
  await button(page, 'Join').click()
  await submitJoinPin(page, '2222')
  await expect(text(page, 'Hi, Theo')).toBeVisible()
})

test("children switch offline, and one's queued photo uploads while the other is active", async ({
  openDevice,
  server,
}) => {
  const page = await openDevice()
  await joinSiblings(server, page)
  await goOffline(page)

  await openPicker(page)
  await button(page, 'Maya').click()
  await typePin(page, '1111')
  await sendPhoto(page)
  await expect(text(page, 'Waiting to upload')).toBeVisible()
  await expect(page.getByText('Feed the cat')).toHaveCount(0)

  await openPicker(page)
  await button(page, 'Theo').click()
  await typePin(page, '2222')
  await expect(text(page, 'Feed the cat')).toBeVisible()
  await expect(page.getByText(/Make your bed|Waiting to upload/)).toHaveCount(0)

  await page.context().setOffline(false)
  await expect.poll(() => arrivals(server)).toEqual({ proofs: 1, submissions: 1 })
  await expect(text(page, 'Hi, Theo')).toBeVisible()
})

test('a lockout and a remote sign-out each affect one child only', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice()
  const { parent, maya } = await joinSiblings(server, page)
  await openPicker(page)
  await button(page, 'Maya').click()
  for (const expected of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /locked for 15 minutes/]) {
    await typePin(page, '2222')
    await expect(text(page, expected)).toBeVisible()
  }
  await page.goto('/my-tasks')
  await button(page, 'Maya').click()
  await expect(text(page, /Entry is locked/)).toBeVisible()

  const [deviceId] = (await parent.get('/family')).children[0].deviceIds
  await parent.delete(`/children/${maya.id}/devices/${deviceId}`)
  await page.reload()
  await expect(button(page, 'Theo')).toBeVisible()
  await expect(button(page, 'Maya')).toBeHidden()
  await expect.poll(() => savedCaches(page)).toHaveLength(1)
  await button(page, 'Theo').click()
  await typePin(page, '2222')
  await expect(text(page, 'Feed the cat')).toBeVisible()
})
