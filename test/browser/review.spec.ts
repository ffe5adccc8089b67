import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { ledgerOf, makeTask, submitNext } from '../support/chores'
import type { Client } from '../support/client'
import { makeFamily } from '../support/family'
import { makePhoto, submitWithFile } from '../support/media'
import { getCheckbox } from './support/controls'
import { expect, test } from './support/fixtures'
import { countInputs } from './support/input-counter'
import { pickFile, taskCard } from './support/proof-steps'
import { button, field, joinAsChild, signInAsParent, tab, text } from './support/steps'

const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true })

async function submitTask(parent: Client, child: Client, title: string) {
  await makeTask(parent, [child], { title })
  await submitNext(child)
}

test('check 5: a double tap approves once, and never the next card', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  for (const title of ['Make your bed', 'Feed the cat']) await submitTask(parent, child, title)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Review').click()

  // The reply is held back: the card and the badge must not wait for it.
  let answer = () => {}
  const answered = new Promise<void>((resolve) => (answer = resolve))
  await page.route('**/approve', (route) => answered.then(() => route.continue()))
  // Both taps are made inside the page, so that the second lands just as the next card arrives.
  await card(page, 'Make your bed')
    .getByRole('button', { name: 'Approve', exact: true })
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
  await card(page, 'Make your bed').getByRole('button', { name: 'Approve', exact: true }).dblclick()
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

test('ten submissions are approved in at most 3 taps and one call', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  for (let number = 1; number <= 10; number++) await submitTask(parent, child, `Task ${number}`)
  const page = await signInAsParent(await openDevice(), parent)
  const approvalUrls: string[] = []
  page.on('request', (request) => {
    if (request.url().endsWith('/approve')) approvalUrls.push(request.url())
  })
  const getInputCounts = await countInputs(page)

  await tab(page, 'Review').click()
  await button(page, 'Select').click()
  await button(page, 'Approve 10').click()

  await expect(text(page, '10 approved, $20.00 added')).toBeVisible()
  expect((await getInputCounts()).tapCount).toBe(3)
  expect(approvalUrls).toHaveLength(1)
  expect(await ledgerOf(child)).toHaveLength(10)
})

test('a selection leaves out what was unticked and what arrives later', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  for (const title of ['Read', 'Sweep', 'Dust']) await submitTask(parent, child, title)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Review').click()
  await button(page, 'Select').click()
  await getCheckbox(page, /^Sweep/).click()
  await submitTask(parent, child, 'Mop')
  await expect(getCheckbox(page, /^Mop/)).not.toBeChecked()

  await button(page, 'Approve 2').click()
  await expect(text(page, '2 approved, $4.00 added')).toBeVisible()
  expect((await parent.get('/reviews')).items).toMatchObject([{ title: 'Sweep' }, { title: 'Mop' }])
  await button(page, 'Undo').click()
  await expect(tab(page, 'Review, 4 waiting')).toBeVisible()
})

test('the child sees the praise that a parent picks', async ({ openDevice, server }) => {
  const { parent, child } = await makeFamily(server)
  await submitTask(parent, child, 'Make your bed')
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Review').click()
  await button(page, 'Approve with praise').click()
  await button(page, 'That was a big help').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Approve', exact: true }).click()
  await expect(text(page, '$2.00 added for Maya')).toBeVisible()

  const tablet = await joinAsChild(await openDevice(), parent, child)
  await expect(text(tablet, /That was a big help/).first()).toBeVisible()
})

test('a gallery photo that is picked twice is marked, and starts unselected', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  const titles = ['Make your bed', 'Tidy your room']
  for (const title of titles) await makeTask(parent, [child], { title, proofType: 'photo' })
  const tablet = await joinAsChild(await openDevice(), parent, child)
  for (const title of titles) {
    await taskCard(tablet, title).click()
    await pickFile(tablet, 'room.jpg', 'image/jpeg', await makePhoto())
    await button(tablet, 'Send').click()
  }
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Review').click()

  await expect(card(page, 'Tidy your room')).toContainText('Same photo as before')
  await expect(card(page, 'Make your bed')).not.toContainText('Same photo as before')
  await button(page, 'Select').click()
  await expect(getCheckbox(page, /^Tidy your room/)).not.toBeChecked()
})
