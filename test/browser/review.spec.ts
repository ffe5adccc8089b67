import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { ledgerOf, makeTask, submitNext } from '../support/chores'
import { makeFamily } from '../support/family'
import { submitWithFile } from '../support/media'
import { expect, test } from './support/fixtures'
import { button, field, joinAsChild, signInAsParent, tab, text } from './support/steps'

const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true })

test('check 5: a double tap approves once, and never the next card', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  for (const title of ['Make your bed', 'Feed the cat']) {
    await makeTask(parent, [child], { title })
    await submitNext(child)
  }
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Review').click()

  // The reply is held back: the card and the badge must not wait for it.
  let answer = () => {}
  const answered = new Promise<void>((resolve) => (answer = resolve))
  await page.route('**/approve', (route) => answered.then(() => route.continue()))
  // Both taps are made inside the page, so that the second lands just as the next card arrives.
  await card(page, 'Make your bed')
    .getByRole('button', { name: 'Approve' })
    .evaluate(async (approve: any) => {
      const { ownerDocument } = approve
      approve.click()
      while (ownerDocument.querySelector('[aria-label="Make your bed"]'))
        await new Promise((resolve) => ownerDocument.defaultView.requestAnimationFrame(resolve))
      ownerDocument.querySelector('[aria-label="Approve"]').click()
    })
  await expect(tab(page, 'Review, 1 waiting')).toBeVisible()
  answer()
  await expect(text(page, '$2.00 added for Maya')).toBeVisible()
  expect(await ledgerOf(child)).toMatchObject([{ amountCents: 200, note: 'Make your bed' }])

  await button(page, 'Undo').click()
  await expect(page.getByRole('group')).toHaveText([/Make your bed/, /Feed the cat/])
  await button(page, 'Approve').first().dblclick()
  await expect(text(page, '$2.00 added for Maya')).toBeVisible()

  await page.context().setOffline(true)
  await expect(text(page, 'Approving and rejecting need a connection.')).toBeVisible()
  await expect(button(page, 'Approve')).toBeDisabled()
  await tab(page, 'Home').click()
  await expect(button(page, /Maya.*\$2\.00.*1 to review/)).toBeVisible()
})

test('check 6: a rejection needs a reason, which the child sees before sending again', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  await submitNext(child)
  const tablet = await joinAsChild(await openDevice({ reducedMotion: 'reduce' }), parent, child)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Review').click()
  await button(page, 'Reject').click()
  await button(page, 'Send back').click()
  await expect(text(page, 'Fill this in.')).toBeVisible()
  await button(page, 'You missed a spot').click()
  await expect(field(page, 'Reason')).toHaveValue('You missed a spot')
  await field(page, 'Reason').fill('Bed not made')
  await button(page, 'Send back').click()
  await expect(text(page, 'Sent back to Maya')).toBeVisible()
  await expect(text(page, 'All caught up')).toBeVisible()

  await expect(text(tablet, 'Rejected')).toBeVisible()
  await expect(text(tablet, /Bed not made/)).toBeVisible()
  await button(tablet, 'I did it: Make your bed').click()
  await button(page, 'Approve').click()
  await expect(tablet.getByRole('status').filter({ hasText: '+$2.00' })).toContainText(
    'Make your bed',
  )
  expect(await tablet.getByTestId('confetti').count()).toBe(0)
})

test('a queue of ten photos downloads at most 1 MB', async ({ openDevice, server }) => {
  const { parent, child } = await makeFamily(server)
  // Noise compresses worse than any picture of a room.
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const
  const photo = await sharp({
    create: { width: 1200, height: 900, channels: 3, background: 'gray', noise },
  })
    .jpeg()
    .toBuffer()
  for (let number = 1; number <= 10; number++) {
    await makeTask(parent, [child], { title: `Task ${number}`, proofType: 'photo' })
    await submitWithFile(child, 'photo', photo)
  }
  // Two columns, and tall enough to show all ten.
  const page = await openDevice({ viewport: { width: 900, height: 2800 } })
  const downloads: Promise<Buffer>[] = []
  page.on('response', (response) => {
    if (response.url().includes('/api/proofs/')) downloads.push(response.body())
  })
  await signInAsParent(page, parent)
  await tab(page, 'Review').click()
  await expect(page.getByRole('group').locator('img')).toHaveCount(10)
  expect(downloads).toHaveLength(10)
  expect(Buffer.concat(await Promise.all(downloads)).length).toBeLessThanOrEqual(1_000_000)
})
