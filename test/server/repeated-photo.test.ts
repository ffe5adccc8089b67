import { expect, test } from 'vitest'
import { makeTask, occurrencesOf } from '../support/chores'
import { makeFamily } from '../support/family'
import { makePhoto, submitWithFile, submitWithPhoto, uploadProof } from '../support/media'
import { useServer } from '../support/use-server'

const server = useServer()

async function makeFamilyWithPhotoTask() {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, children, { proofType: 'photo' })
  return { parent, child, sibling: children[1]! }
}

test("a copy of a sibling's photo is marked in the queue, and the original is not", async () => {
  const { parent, child, sibling } = await makeFamilyWithPhotoTask()
  await submitWithPhoto(child)
  await submitWithPhoto(sibling)
  expect((await parent.get('/reviews')).items).toMatchObject([
    { samePhoto: false },
    { samePhoto: true },
  ])
})

test('after a rejection, the same photo is marked and a new one is not', async () => {
  const { parent, child } = await makeFamilyWithPhotoTask()
  const { id } = await submitWithPhoto(child)
  const rejectSubmission = () => parent.post(`/occurrences/${id}/reject`, { reason: 'Try again' })

  await rejectSubmission()
  expect(await submitWithPhoto(child)).toMatchObject({ samePhoto: true })
  await rejectSubmission()
  expect(await submitWithFile(child, 'photo', await makePhoto({ color: 'red' }))).toMatchObject({
    samePhoto: false,
  })
})

test('a photo is marked after retention has deleted the original', async () => {
  const { parent, child } = await makeFamilyWithPhotoTask()
  const { id, proofId } = await submitWithPhoto(child)
  await parent.post(`/occurrences/${id}/approve`)
  await server.goTo('2027-02-10')
  expect((await parent.send('GET', `/proofs/${proofId}`)).status).toBe(404)

  expect(await submitWithPhoto(child)).toMatchObject({ samePhoto: true })
})

test('a retried upload and a retried submission are not marked', async () => {
  const { child } = await makeFamilyWithPhotoTask()
  const [{ id }] = await occurrencesOf(child)
  await uploadProof(child, id, await makePhoto())
  const { proofId } = await submitWithPhoto(child)

  expect(await child.post(`/occurrences/${id}/submit`, { proofId })).toMatchObject({
    samePhoto: false,
  })
})

test('a photo that was taken back is not marked when it is sent again', async () => {
  const { child } = await makeFamilyWithPhotoTask()
  await child.post(`/occurrences/${(await submitWithPhoto(child)).id}/take-back`)
  expect(await submitWithPhoto(child)).toMatchObject({ samePhoto: false })
})

test("another family's photo causes no mark", async () => {
  await submitWithPhoto((await makeFamilyWithPhotoTask()).child)
  const { child } = await makeFamilyWithPhotoTask()
  expect(await submitWithPhoto(child)).toMatchObject({ samePhoto: false })
})

test('taking back a photo that went to the wrong task unmarks its copy', async () => {
  const { parent, child } = await makeFamilyWithPhotoTask()
  await makeTask(parent, [child], { title: 'Tidy your room', proofType: 'photo' })
  const mistake = await submitWithPhoto(child)
  await submitWithPhoto(child)

  await child.post(`/occurrences/${mistake.id}/take-back`)

  expect((await parent.get('/reviews')).items).toMatchObject([{ samePhoto: false }])
})
