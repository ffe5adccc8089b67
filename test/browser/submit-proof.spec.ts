import sharp from 'sharp'
import { makeTask } from '../support/chores'
import { makeFamily } from '../support/family'
import { makePhoto, makeVideo } from '../support/media'
import { expect, test } from './support/fixtures'
import { arrivals, expectVideoPlays, pickFile, sendPhoto, taskCard } from './support/proof-steps'
import { button, joinAsChild, signInAsParent, tab, text } from './support/steps'

test("check 4: three taps send a photo, which is Submitted and raises the parent's badge", async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo' })
  const parentPage = await signInAsParent(await openDevice(), parent)
  const page = await joinAsChild(await openDevice(), parent, child)

  await sendPhoto(page)
  await expect(text(page, 'Submitted')).toBeVisible()
  await expect(tab(parentPage, 'Review, 1 waiting')).toBeVisible()
  expect(await arrivals(server)).toEqual({ proofs: 1, submissions: 1 })
})

test('check 11: a 75 s video is refused before any upload, and a recorded one plays for the parent', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { title: 'Play piano', proofType: 'video' })
  const page = await joinAsChild(await openDevice(), parent, child)
  const uploads: string[] = []
  page.on(
    'request',
    (request) => request.url().endsWith('/api/proofs') && uploads.push(request.url()),
  )

  await taskCard(page, 'Play piano').click()
  await pickFile(page, 'long.webm', 'video/webm', await makeVideo(75))
  await expect(page.getByRole('alert')).toContainText('The limit is 60 s')
  await pickFile(page, 'essay.mp4', 'video/mp4', Buffer.from('This is no video.'))
  await expect(page.getByRole('alert')).toContainText("isn't a video")
  expect(uploads).toEqual([])

  await button(page, 'Start recording').click()
  await expect(page.getByRole('timer')).toContainText(/5\d seconds left/)
  await button(page, 'Stop recording').click()
  await expect(button(page, 'Retake')).toBeVisible()
  await expectVideoPlays(page)
  await button(page, 'Send').click()
  await expect(text(page, 'Submitted')).toBeVisible()
  expect(uploads).toHaveLength(1)

  const parentPage = await signInAsParent(await openDevice(), parent)
  await tab(parentPage, 'Review').click()
  await button(parentPage, /video/i).click()
  await expectVideoPlays(parentPage)
})

test('a denied camera offers the gallery, which names what it cannot take and shrinks the rest', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { proofType: 'photo', notes: 'Pillow on top' })
  await makeTask(parent, [child], { title: 'Play piano', proofType: 'video' })
  const page = await joinAsChild(await openDevice({ permissions: [] }), parent, child)

  await taskCard(page, 'Make your bed').click()
  await expect(text(page, 'Pillow on top')).toBeVisible()
  await expect(text(page, /beside the web address, then allow Camera/)).toBeVisible()
  await pickFile(page, 'IMG_1.jpg', 'image/jpeg', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'))
  await expect(page.getByRole('alert')).toContainText('HEIC')
  await pickFile(page, 'essay.txt', 'text/plain', Buffer.from('This is no photo.'))
  await expect(page.getByRole('alert')).toContainText("isn't a photo")
  await pickFile(page, 'bed.jpg', 'image/jpeg', await makePhoto({ width: 2560, height: 1280 }))
  await expect(button(page, 'Send')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Stay').click()
  const upload = page.waitForResponse('**/api/proofs')
  await button(page, 'Send').click()
  const proof = await (await upload).json()
  await expect(text(page, 'Submitted')).toBeVisible()
  const { width, height } = await sharp(await parent.get(`/proofs/${proof.id}`)).metadata()
  expect([width, height]).toEqual([2048, 1024])

  await test.step('with the camera alone, a video has no sound', async () => {
    await taskCard(page, 'Play piano').click()
    await expect(text(page, 'The camera is turned off')).toBeVisible()
    await page.context().grantPermissions(['camera'])
    await button(page, 'Try the camera again').click()
    await expect(text(page, /will have no sound/)).toBeVisible()
    await button(page, 'Start recording').click()
    await button(page, 'Stop recording').click()
    await button(page, 'Send').click()
    await expect(text(page, 'Submitted')).toHaveCount(2)
  })
})

test('Send is disabled until the checklist is ticked, with a photo and without proof', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  const checklist = ['Sheet pulled flat', 'Pillow on top']
  await makeTask(parent, [child], { proofType: 'photo', checklist })
  await makeTask(parent, [child], { title: 'Pack your bag', checklist: ['Lunch box'] })
  const page = await joinAsChild(await openDevice(), parent, child)

  await taskCard(page, 'Make your bed').click()
  await page.getByRole('checkbox', { name: 'Sheet pulled flat' }).check()
  await button(page, 'Take photo').click()
  await expect(text(page, 'Tick 1 more step to send.')).toBeVisible()
  await expect(button(page, 'Send')).toBeDisabled()
  await page.getByRole('checkbox', { name: 'Pillow on top' }).check()
  await button(page, 'Send').click()

  await taskCard(page, 'Pack your bag').click()
  await expect(button(page, 'Send')).toBeDisabled()
  await page.getByRole('checkbox', { name: 'Lunch box' }).check()
  await button(page, 'Send').click()
  await expect(text(page, 'Submitted')).toHaveCount(2)
  expect(await arrivals(server)).toEqual({ proofs: 1, submissions: 2 })
})
