import { expect, type Page } from '@playwright/test'

/** The sealed entries of the offline cache, as the browser stores them. */
export function savedCaches(page: Page): Promise<string[]> {
  return page.evaluate(
    `Object.entries(localStorage).filter(([key]) => key.startsWith('cache.')).map(([, value]) => value)`,
  )
}

/** Cuts the connection once the app could open again without it. */
export async function goOffline(page: Page) {
  await expect.poll(() => page.evaluate('Boolean(navigator.serviceWorker.controller)')).toBe(true)
  // Every save has a new nonce, so an entry that stays the same has no save pending.
  let last: string | undefined
  await expect
    .poll(
      async () => {
        const before = last
        last = (await savedCaches(page)).join() || undefined
        return last !== undefined && last === before
      },
      { intervals: [400] },
    )
    .toBe(true)
  await page.context().setOffline(true)
}
