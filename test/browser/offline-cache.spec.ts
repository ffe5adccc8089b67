import { makeTask, submitNext, TUESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { expect, test } from './support/fixtures'
import { goOffline, savedCaches } from './support/offline'
import { button, field, joinAsChild, signInAsParent, tab, text } from './support/steps'
import { DAY_MS } from '@tidyjar/dates'

test.use({ serviceWorkers: 'allow' })

test("a child's app opens offline on the right day's tasks, also after midnight", async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { title: 'Trash', recurrence: 'once' })
  await makeTask(parent, [child], { title: 'Dishes', recurrence: 'once', startDate: TUESDAY })
  const page = await joinAsChild(await openDevice(), parent, child)
  await expect(text(page, 'Trash')).toBeVisible()

  await goOffline(page)
  await page.reload()
  for (const shown of ['Offline', 'Monday', 'Trash']) await expect(text(page, shown)).toBeVisible()
  await expect(text(page, 'Dishes')).toBeHidden()

  await page.clock.setSystemTime(Date.now() + DAY_MS)
  await page.reload()
  for (const shown of ['Tuesday', 'Dishes']) await expect(text(page, shown)).toBeVisible()
  await expect(text(page, 'Trash')).toBeHidden()

  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS)
  await page.reload()
  await expect(text(page, "Go online to get today's tasks.")).toBeVisible()

  await server.goTo('2027-01-12')
  await makeTask(parent, [child], { title: 'Laundry' })
  await page.context().setOffline(false)
  await expect(text(page, 'Laundry')).toBeVisible()
  await expect(text(page, 'Offline')).toBeHidden()
})

test("a parent reads saved data offline, and can't change it until the server is back", async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { rewardCents: 325 })
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Tasks').click()
  await expect(text(page, 'Make your bed')).toBeVisible()

  await goOffline(page)
  await page.goto('/home')
  await expect(text(page, '$3.25')).toBeVisible()

  // The network is back, but it doesn't lead to the server.
  await page.route('**/api/**', (route) => route.abort())
  await page.context().setOffline(false)
  await page.goto('/tasks')
  await text(page, 'Make your bed').click()
  await expect(field(page, 'Reward (USD)')).toHaveValue('3.25')
  await expect(text(page, 'You are offline. This needs a connection.')).toBeVisible()
  await expect(button(page, 'Save task')).toBeDisabled()

  await page.unrouteAll()
  await expect(button(page, 'Save task')).toBeEnabled()
})

for (const how of ['on the device', 'by a parent']) {
  test(`the cache is unreadable, and a sign-out ${how} wipes it`, async ({
    server,
    openDevice,
  }) => {
    const { parent } = await makeFamily(server, { names: [] })
    const child = await parent.post('/children', { displayName: 'Maya-Rose' })
    await makeTask(parent, [child])
    const page = await joinAsChild(await openDevice(), parent, child)
    await expect(text(page, 'Make your bed')).toBeVisible()
    await goOffline(page)

    const [sealed = ''] = await savedCaches(page)
    expect(sealed.length).toBeGreaterThan(4000)
    const stored = (await page.evaluate('JSON.stringify(localStorage)')) + atob(sealed)
    expect(stored).not.toMatch(/Maya-Rose|Make your bed|The Riveras/)
    const keptByWorker = await page.evaluate<string[]>(`(async () => {
      const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys())
      return (await Promise.all(lists)).flat().map((request) => new URL(request.url).pathname)
    })()`)
    expect(keptByWorker).toContain('/index.html')
    expect(keptByWorker.filter((path) => path.startsWith('/api'))).toEqual([])

    if (how === 'on the device') {
      await button(page, 'My profile').click()
      await button(page, 'Sign out').click()
      await expect(button(page, 'Cancel')).toBeVisible()
      await button(page, 'Sign out').last().click()
    } else {
      const [deviceId] = (await parent.get('/family')).children[0].deviceIds
      await parent.delete(`/children/${child.id}/devices/${deviceId}`)
      await page.context().setOffline(false)
    }
    await expect(button(page, 'I have a join code')).toBeVisible()
    await expect.poll(() => savedCaches(page)).toEqual([])
  })
}

test('a slow first load offers Retry, which restarts the request', async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const page = await signInAsParent(await openDevice(), parent)
  // The handler never answers, so the request hangs.
  await page.context().route('**/api/tasks*', () => undefined)
  await tab(page, 'Tasks').click()
  await expect(text(page, 'This is taking longer than usual.')).toBeVisible()

  await page.context().route('**/api/tasks*', (route) => route.continue())
  await button(page, 'Retry').click()
  await expect(text(page, 'Make your bed')).toBeVisible()
})
