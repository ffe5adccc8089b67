import { randomBytes } from 'node:crypto'
import {
  ALL_FORMATS,
  BufferSource,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  WebMOutputFormat,
} from 'mediabunny'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { refusal } from '../support/client'
import { familyWithProofTask, makePhoto, makeVideo, storedFiles } from '../support/media'
import { useServer } from '../support/use-server'

const server = useServer()

const openVideo = (file: Buffer) =>
  new Input({ source: new BufferSource(file), formats: ALL_FORMATS })

test('a photo comes out upright and without its tags', async () => {
  const { parent, occurrence, upload } = await familyWithProofTask(server, 'photo')
  const onItsSide = await sharp(await makePhoto({ width: 800, height: 600 }))
    .withExif({ IFD0: { Make: 'PhoneMaker' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer()
  expect(onItsSide.includes('PhoneMaker')).toBe(true)

  const { body: proof } = await upload(
    Buffer.concat([onItsSide, Buffer.from('PhoneMaker trailer')]),
  )

  expect(proof).toEqual({
    id: expect.any(String),
    occurrenceId: occurrence.id,
    mediaType: 'photo',
    sizeBytes: (await parent.get(`/proofs/${proof.id}`)).length,
    durationSec: null,
    uploadedAt: expect.stringContaining('2027-01-04'),
  })
  for (const path of [`/proofs/${proof.id}`, `/proofs/${proof.id}/preview`]) {
    const photo = await parent.get(path)
    const { width, height, exif, xmp, icc, orientation } = await sharp(photo).metadata()
    expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 600, height: 800 })
    expect(photo.includes('PhoneMaker')).toBe(false)
  }
})

test('PNG and WebP become JPEG, and ten previews of pure noise fit in 1 MB', async () => {
  const { parent, upload } = await familyWithProofTask(server, 'photo')
  const raw = { width: 1000, height: 1000, channels: 3 } as const
  for (const format of ['png', 'webp'] as const) {
    const { body } = await upload(
      await sharp(randomBytes(3e6), { raw }).toFormat(format).toBuffer(),
    )
    const preview = await parent.get(`/proofs/${body.id}/preview`)
    expect((await sharp(preview).metadata()).format).toBe('jpeg')
    expect(10 * preview.length).toBeLessThanOrEqual(900_000)
  }
})

test('a file that is no usable photo is refused by its cause, and leaves nothing', async () => {
  const { upload } = await familyWithProofTask(server, 'photo')
  const photo = await makePhoto()
  const vast = Buffer.from(photo)
  // The frame header's height and width, both 60,000.
  vast.writeUInt32BE(0xea60ea60, vast.indexOf(Buffer.of(0xff, 0xc0)) + 5)
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'

  for (const file of [Buffer.of(), Buffer.from(svg), photo.subarray(0, 1500), await makeVideo(1)])
    expect(await upload(file)).toMatchObject(refusal(422, 'NOT_A_PHOTO'))
  expect(await upload(vast)).toMatchObject(refusal(422, 'TOO_MANY_PIXELS'))
  expect(await upload(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'))).toMatchObject({
    status: 422,
    body: { fields: { file: expect.stringContaining('HEIC') } },
  })
  expect(await storedFiles(server)).toEqual([])
  expect(await server.sql('select from media_files')).toEqual([])
})

test('a photo may have exactly 10 MB', async () => {
  const { upload } = await familyWithProofTask(server, 'photo')
  const padded = async (sizeBytes: number) => Buffer.concat([await makePhoto()], sizeBytes)
  expect(await upload(await padded(10 * 1024 ** 2))).toMatchObject({ status: 201 })
  expect(await upload(await padded(10 * 1024 ** 2 + 1))).toMatchObject(
    refusal(413, 'FILE_TOO_LARGE'),
  )
})

test('a video keeps its frames and rotation, and loses its location and camera', async () => {
  const { parent, upload } = await familyWithProofTask(server, 'video')
  const place = '+51.5007-000.1246/'
  const sent = await makeVideo(4, {
    codec: 'avc',
    format: new MovOutputFormat(),
    rotation: 90,
    sizeBytes: 1e6,
    tags: { raw: { '©xyz': place } },
  })
  const tagsIn = (file: Buffer) => [place, 'Back camera'].filter((tag) => file.includes(tag))
  expect(tagsIn(sent)).toHaveLength(2)

  const { body: proof } = await upload(sent)

  expect(proof).toMatchObject({ mediaType: 'video', durationSec: 4 })
  const { body: stored, headers } = await parent.send('GET', `/proofs/${proof.id}`)
  expect(headers.get('content-type')).toBe('video/mp4')
  expect(tagsIn(stored)).toEqual([])
  const track = (await openVideo(stored).getPrimaryVideoTrack())!
  expect(await track.getRotation()).toBe(90)
  expect(await track.computePacketStats()).toMatchObject({ packetCount: 40 })
})

test('a video counts as 60 s until it reaches 61, whatever its header says', async () => {
  const { parent, upload } = await familyWithProofTask(server, 'video')
  // As a browser records it: with no length in the header.
  const format = new WebMOutputFormat({ appendOnly: true })
  const { body: proof } = await upload(await makeVideo(60.9, { format }))
  expect(proof.durationSec).toBe(60)
  const stored = openVideo(await parent.get(`/proofs/${proof.id}`))
  expect(await stored.getDurationFromMetadata()).toBeCloseTo(60.9, 0)

  const mislabeled = await makeVideo(61, { codec: 'avc', format: new Mp4OutputFormat() })
  mislabeled.writeUInt32BE(1, mislabeled.indexOf('mvhd') + 20)
  for (const video of [mislabeled, await makeVideo(75, { format })]) {
    expect(await upload(video)).toMatchObject({
      status: 422,
      body: { code: 'VIDEO_TOO_LONG', message: expect.stringContaining('60 seconds') },
    })
  }
})

test('a file that is no whole video is refused, and leaves nothing', async () => {
  const { upload } = await familyWithProofTask(server, 'video')
  const mp4 = await makeVideo(0.1, {
    codec: 'avc',
    format: new Mp4OutputFormat({ fastStart: false }),
  })
  const cutOff = mp4.subarray(0, mp4.indexOf('moov'))
  const noKeyFrame = Buffer.from(mp4)
  noKeyFrame[mp4.indexOf(0x65, mp4.indexOf('mdat'))] = 0x41
  for (const file of [Buffer.of(), await makePhoto(), cutOff, noKeyFrame])
    expect(await upload(file)).toMatchObject(refusal(422, 'NOT_A_VIDEO'))
  expect(await storedFiles(server)).toEqual([])
})

test('a task that needs no proof takes none', async () => {
  const { upload } = await familyWithProofTask(server, 'none')
  expect(await upload(await makePhoto())).toMatchObject(refusal(422, 'PROOF_NOT_NEEDED'))
})

test('a range gives exactly those bytes', async () => {
  const { parent, upload } = await familyWithProofTask(server, 'video')
  const { id, sizeBytes } = (await upload(await makeVideo(3, { sizeBytes: 600_000 }))).body
  const read = (range: string) => parent.send('GET', `/proofs/${id}`, undefined, { range })
  const whole = await read('pages=1-2')
  expect([whole.status, whole.headers.get('cache-control')]).toEqual([200, 'no-store'])

  for (const [range, start, end] of [
    ['0-1', 0, 1],
    ['262100-524300', 262_100, 524_300],
    ['500000-', 500_000, sizeBytes - 1],
    ['500000-9999999', 500_000, sizeBytes - 1],
    ['-10', sizeBytes - 10, sizeBytes - 1],
  ] as const) {
    const { status, headers, body } = await read(`bytes=${range}`)
    expect([status, headers.get('content-range')]).toEqual([
      206,
      `bytes ${start}-${end}/${sizeBytes}`,
    ])
    expect(body.equals(whole.body.subarray(start, end + 1))).toBe(true)
  }
  const past = await read(`bytes=${sizeBytes}-`)
  expect([past.status, past.headers.get('content-range')]).toEqual([416, `bytes */${sizeBytes}`])
  const head = await parent.send('HEAD', `/proofs/${id}`)
  expect([head.status, head.headers.get('content-length')]).toEqual([200, String(sizeBytes)])
})
