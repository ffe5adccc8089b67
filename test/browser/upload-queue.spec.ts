import type { Page, Route } from '@playwright/test'
import { makeTask, occurrencesOf } from '../support/chores'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/offline'
import { arrivals, sendPhoto, taskCard } from './support/proof-steps'
import { button, joinAsChild, text } from './support/steps'

test.use({ serviceWorkers: 'allow' })

/** Holds the page's next such call, before the server gets it or after the server has answered. */
async function holdCall(page: Page, urlPattern: string, requestStage: 'Request' | 'Response') {
  const devtools = await page.context().newCDPSession(page)
  const held = new Promise<{ requestId: string }>((resolve) =>
    devtools.once('Fetch.requestPaused', resolve),
  )
  await devtools.send('Fetch.enable', { patterns: [{ urlPattern, requestStage }] })
  async function cut() {
    const { requestId } = await held
    await devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
    await devtools.detach()
  }
  return { held, cut }
}

function savedFileCount(page: Page) {
  return page.evaluate(`new Promise((resolve) => {
    indexedDB.open('tidyjar-queue-files').onsuccess = ({ target }) => {
      const count = target.result.transaction('files').objectStore('files').count()
      count.onsuccess = () => resolve(count.result)
    }
  })`)
}

test('check 10: a photo sent offline waits, outlives a reload, midnight and its token, and two tabs send it once', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo' })
  const page = await joinAsChild(await openDevice(), parent, child)
  const otherTab = await page.context().newPage()
  await otherTab.goto('/')
  await expect(text(otherTab, 'Make your bed')).toBeVisible()

  await goOffline(page)
  await sendPhoto(page)
  await expect(text(page, 'Waiting to upload')).toBeVisible()
  await expect(page).toHaveURL(/my-tasks/)
  await page.goto(`/submit/${(await occurrencesOf(child))[0].id}`)
  await expect(text(page, 'Your work is saved')).toBeVisible()
  await button(page, 'Back to my tasks').click()
  await expect(text(page, 'Waiting to upload')).toBeVisible()
  await expect(text(otherTab, 'Waiting to upload')).toBeVisible()
  expect(await savedFileCount(page)).toBe(1)

  await server.goTo('2027-01-05', '07:00')
  await page.context().setOffline(false)
  await expect(text(page, 'Submitted')).toBeVisible()
  await expect(text(otherTab, 'Submitted')).toBeVisible()
  expect(await occurrencesOf(child, MONDAY)).toMatchObject([
    { status: 'submitted', arrivedLate: true },
  ])
  expect(await arrivals(server)).toEqual({ proofs: 1, submissions: 1 })
  await expect.poll(() => savedFileCount(page)).toBe(0)
})

const STEPS = [
  ['Before the upload', '*/api/proofs', 'Request'],
  ['Reply to the upload', '*/api/proofs', 'Response'],
  ['Before the submission', '*/api/*/submit', 'Request'],
  ['Reply to the submission', '*/api/*/submit', 'Response'],
] as const

for (const mishap of ['a cut connection', 'a closed page']) {
  test(`${mishap} at any step ends in one proof and one submission`, async ({
    openDevice,
    server,
  }) => {
    const { parent, child } = await makeFamily(server)
    for (const [title] of STEPS) await makeTask(parent, [child], { title, proofType: 'photo' })
    let page = await joinAsChild(await openDevice(), parent, child)

    for (const [index, [title, url, stage]] of STEPS.entries()) {
      const call = await holdCall(page, url, stage)
      await sendPhoto(page, title)
      await call.held
      await expect(page.getByRole('progressbar', { name: 'Sending your photo' })).toBeVisible()
      if (mishap === 'a cut connection') await call.cut()
      else {
        await page.close()
        page = await page.context().newPage()
        await page.goto('/')
      }
      const count = index + 1
      await expect(text(page, 'Submitted')).toHaveCount(count)
      await expect.poll(() => savedFileCount(page)).toBe(0)
      expect(await arrivals(server), title).toEqual({ proofs: count, submissions: count })
    }
  })
}

test('a refresh that times out, then gets 503, then works signs nobody out', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo' })
  await makeTask(parent, [child], { title: 'Walk the dog', proofType: 'photo' })
  const page = await joinAsChild(await openDevice(), parent, child)
  await expect(text(page, 'Make your bed')).toBeVisible()
  const faults = [
    (route: Route) => route.abort('timedout'),
    (route: Route) =>
      route.fulfill({
        status: 503,
        headers: { 'server-time': server.runtime.clock.now().toISOString() },
        json: { code: 'INTERNAL', message: 'Busy' },
      }),
  ]
  await page
    .context()
    .route('**/api/auth/refresh', (route) => faults.shift()?.(route) ?? route.continue())

  await server.goTo(MONDAY, '11:00')
  await sendPhoto(page)
  await expect(text(page, 'Submitted')).toBeVisible()
  expect(faults).toEqual([])
  expect(await arrivals(server)).toEqual({ proofs: 1, submissions: 1 })

  await test.step('signing out by choice warns of unsent work, then wipes it', async () => {
    await page.context().route('**/api/proofs', (route) => route.abort())
    await sendPhoto(page, 'Walk the dog')
    await button(page, 'My profile').click()
    await button(page, 'Sign out').click()
    await expect(text(page, "1 task hasn't been sent yet")).toBeVisible()
    expect(await savedFileCount(page)).toBe(1)
    await button(page, 'Sign out anyway').click()
    await expect(button(page, 'I have a join code')).toBeVisible()
    await expect.poll(() => savedFileCount(page)).toBe(0)
  })
})

test('a photo that waits to upload is taken back offline, and its file is deleted', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo' })
  const page = await joinAsChild(await openDevice(), parent, child)
  await goOffline(page)
  await sendPhoto(page)
  await button(page, 'Take back: Make your bed').click()
  await button(page, 'Take back').click()

  await expect(taskCard(page, 'Make your bed')).toBeVisible()
  await expect.poll(() => savedFileCount(page)).toBe(0)
})
