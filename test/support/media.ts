import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
  type MetadataTags,
  type OutputFormat,
  type Rotation,
} from 'mediabunny'
import sharp from 'sharp'
import { makeTask, occurrencesOf } from './chores'
import type { Client } from './client'
import { makeFamily } from './family'
import type { TestServer } from './test-server'

function canvas(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 3, background } })
}

/** A JPEG of one color. */
export function makePhoto({ width = 800, height = 600, color = 'teal' } = {}): Promise<Buffer> {
  return canvas(width, height, color).jpeg().toBuffer()
}

const CODECS = {
  vp8: { codec: 'vp8' },
  avc: { codec: 'avc1.42001e', description: Uint8Array.of(1, 0x42, 0, 0x1e, 0xff, 0xe0, 0) },
}

interface VideoOptions {
  /** `avc` only labels the frames as a phone's H.264, so such a video doesn't play. */
  codec?: keyof typeof CODECS
  /** Pads the frames to about this size in all. */
  sizeBytes?: number
  format?: OutputFormat
  rotation?: Rotation
  tags?: MetadataTags
}

/** A WebM that really plays. It needs no video encoder, since a lossy WebP holds a VP8 key frame. */
export async function makeVideo(
  durationSec: number,
  {
    codec = 'vp8',
    sizeBytes = 0,
    format = new WebMOutputFormat(),
    rotation,
    tags = {},
  }: VideoOptions = {},
): Promise<Buffer> {
  const [codedWidth, codedHeight, frameRate] = [320, 240, 10]
  const frameCount = Math.round(durationSec * frameRate)
  const webp = await canvas(codedWidth, codedHeight, 'tomato').webp().toBuffer()
  const picture = webp.subarray(webp.indexOf('VP8 ') + 8)
  const frame = Buffer.concat(
    [picture],
    Math.max(picture.length, Math.floor(sizeBytes / frameCount)),
  )
  if (codec === 'avc') {
    // One length-prefixed unit, of the type that starts a picture.
    frame.writeUInt32BE(frame.length - 4)
    frame[4] = 0x65
  }

  const output = new Output({ format, target: new BufferTarget() })
  const source = new EncodedVideoPacketSource(codec)
  output.addVideoTrack(source, { frameRate, rotation, name: 'Back camera' })
  output.setMetadataTags(tags)
  await output.start()
  for (let index = 0; index < frameCount; index++) {
    await source.add(new EncodedPacket(frame, 'key', index / frameRate, 1 / frameRate), {
      decoderConfig: { ...CODECS[codec], codedWidth, codedHeight },
    })
  }
  await output.finalize()
  return Buffer.from(output.target.buffer!)
}

export function proofForm(occurrenceId: string, file: Buffer) {
  const form = new FormData()
  form.set('occurrenceId', occurrenceId)
  form.set('file', new Blob([new Uint8Array(file)]), 'proof')
  return form
}

/** Gives the proof, and throws unless the upload succeeds. */
export function uploadProof(child: Client, occurrenceId: string, file: Buffer) {
  return child.post('/proofs', proofForm(occurrenceId, file))
}

/** Sends in the first of today's tasks that is open and needs this kind of proof. */
export async function submitWithFile(child: Client, kind: 'photo' | 'video', file: Buffer) {
  const next = (await occurrencesOf(child)).find(
    ({ status, proofType }) => ['todo', 'rejected'].includes(status) && proofType === kind,
  )
  const proof = await uploadProof(child, next.id, file)
  return child.post(`/occurrences/${next.id}/submit`, { proofId: proof.id })
}

export async function submitWithPhoto(child: Client) {
  return submitWithFile(child, 'photo', await makePhoto())
}

/** The path of every file in the server's media folder. */
export async function storedFiles(server: { mediaDir: string }) {
  const entries = await readdir(server.mediaDir, { recursive: true, withFileTypes: true })
  return entries.filter((entry) => entry.isFile()).map((file) => join(file.parentPath, file.name))
}

/** A family whose first child has one task today that needs this kind of proof. */
export async function familyWithProofTask(server: TestServer, proofType: string) {
  const members = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const { parent, child } = members
  await makeTask(parent, [child], { proofType })
  const [occurrence] = await occurrencesOf(child)
  /** Gives the reply whatever its status. */
  const upload = (file: Buffer, key: string = crypto.randomUUID()) =>
    child.send('POST', '/proofs', proofForm(occurrence.id, file), { 'idempotency-key': key })
  return { ...members, occurrence, upload }
}
