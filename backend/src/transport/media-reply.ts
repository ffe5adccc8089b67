import type { Context } from 'hono'
import { Refusal } from '../domain/refusal'
import type { Media } from '../service/proofs'

/** As RFC 9110 allows, a header that is malformed or asks for several ranges is ignored. */
function rangeOf(header: string, sizeBytes: number): { start: number; end: number } | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header) ?? []
  const end = sizeBytes - 1
  if (!first) return last ? { start: Math.max(sizeBytes - Number(last), 0), end } : undefined
  if (!last) return { start: Number(first), end }
  if (Number(last) < Number(first)) return undefined
  return { start: Number(first), end: Math.min(Number(last), end) }
}

/** Reads the first chunk before the status goes out, so that a lost file is an error and no 200. */
async function startReading(
  chunks: AsyncGenerator<Buffer>,
  left: AbortSignal,
): Promise<ReadableStream> {
  const first = await chunks.next()
  const close = (): void => void chunks.return(undefined)
  if (left.aborted) close()
  left.addEventListener('abort', close)
  async function* all(): AsyncGenerator<Buffer> {
    if (!first.done) yield first.value
    yield* chunks
  }
  return ReadableStream.from(all())
}

export async function replyWithMedia(c: Context, media: Media): Promise<Response> {
  const { contentType, sizeBytes } = media
  const range = rangeOf(c.req.header('range') ?? '', sizeBytes)
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 }
  if (start > end) {
    c.header('Content-Range', `bytes */${sizeBytes}`)
    throw new Refusal('outOfRange', 'proofs.errors.RANGE_NOT_SATISFIABLE')
  }
  const body =
    c.req.method === 'HEAD' ? null : await startReading(media.read(start, end), c.req.raw.signal)
  return c.newResponse(body, range ? 206 : 200, {
    'Content-Type': contentType,
    'Content-Length': String(end - start + 1),
    'Accept-Ranges': 'bytes',
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${sizeBytes}` }),
  })
}
