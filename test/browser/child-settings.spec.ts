import type { Page } from '@playwright/test'
import { makeFamily } from '../support/family'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, tab, text } from './support/steps'

/** From its next load on, the page's camera sees this picture. */
function holdBeforeCamera(page: Page, png: Buffer) {
  return page.addInitScript(
    (bytes) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
        const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 })
        setInterval(() => canvas.getContext('2d')!.drawImage(picture, 212, 132), 50)
        return canvas.captureStream()
      }
    },
    [...png],
  )
}

test('a child joins by QR code and PIN, and is signed out remotely', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  const page = await signInAsParent(await openDevice({ colorScheme: 'dark' }), parent)
  await page.goto(`/children/${child.id}/settings`)
  await button(page, /^PIN/).click()
  await field(page, 'New PIN').fill('2468')
  await button(page, 'Save PIN').click()
  await expect(text(page, 'Asked for when joining or switching')).toBeVisible()
  await button(page, 'Make a new code').click()
  await button(page, 'Text').click()
  await field(page, 'Mobile number').fill('+1 212 555 0123')
  await button(page, 'Send code').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  const code = (await page.getByTestId('join-code').innerText()).replace('-', '')
  await server.outbox.waitFor('+12125550123', new RegExp(code))

  const tablet = await openDevice()
  const qrCode = page.getByRole('img', { name: 'QR code' })
  await qrCode.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await holdBeforeCamera(tablet, await qrCode.screenshot())
  await tablet.goto('/join')
  await button(tablet, 'Scan the QR code').click()
  await field(tablet, 'PIN').fill('1111')
  await button(tablet, 'Join').click()
  await expect(text(tablet, "That isn't the right PIN.")).toBeVisible()
  await field(tablet, 'PIN').fill('2468')
  await button(tablet, 'Join').click()
  await expect(tab(tablet, 'My tasks')).toBeVisible()
  const stored = () => tablet.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(stored).toContain(child.id)

  await expect(text(page, 'A device has joined with the code.')).toBeVisible()
  await button(page, 'Sign out Web browser').click()
  await button(page, 'Sign out').click()
  await expect(text(page, 'Web browser')).toBeHidden()
  await expect(button(tablet, 'I have a join code')).toBeVisible()
  await expect.poll(stored).not.toContain(child.id)
})

test('a parent renames a child, stops collecting and resumes', async ({ openDevice, server }) => {
  const { parent, child } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto(`/children/${child.id}/settings`)
  await button(page, /^Name and color/).click()
  await field(page, "Child's name").fill('May')
  await page.getByRole('radio', { name: 'Green' }).click()
  await button(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'May', exact: true })).toBeVisible()

  await button(page, /^Stop collecting/).click()
  await button(page, 'Stop collecting').click()
  await expect(text(page, /^Collecting is stopped/)).toBeVisible()
  await expect(button(page, 'Make a new code')).toBeHidden()
  expect((await parent.get('/family')).children).toMatchObject([
    { avatarColor: '#1d7f3f', active: false },
  ])
  await button(page, /^Resume collecting/).click()
  await expect(text(page, 'No device yet')).toBeVisible()
})
