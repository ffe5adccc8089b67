import { expect, type Page } from '@playwright/test'
import type { TestServer } from '../../support/test-server'
import { button } from './steps'

export const taskCard = (page: Page, title: string) => button(page, new RegExp(`^${title}`))

/** The three taps from My Tasks. */
export async function sendPhoto(page: Page, title = 'Make your bed') {
  await taskCard(page, title).click()
  await button(page, 'Take photo').click()
  await button(page, 'Send').click()
}

export async function pickFile(page: Page, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose from gallery').click()
  await (await chooser).setFiles({ name, mimeType, buffer })
}

/** Starts the page's newest video, and waits until its picture moves. */
export async function expectVideoPlays(page: Page) {
  const video = page.locator('video').last()
  await expect
    .poll(() =>
      video.evaluate((element: any) => {
        element.muted = true
        element.play().catch(() => undefined)
        return element.videoWidth > 0 && element.currentTime > 0
      }),
    )
    .toBe(true)
}

export async function arrivals(server: TestServer) {
  const [counts] = await server.sql(`select
    (select count(*)::int from proofs) as proofs,
    (select count(*)::int from activity where kind = 'submitted') as submissions`)
  return counts
}
