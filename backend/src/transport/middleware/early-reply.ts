import type { IncomingMessage } from 'node:http'
import { finished } from 'node:stream/promises'
import { MAX_MEDIA_MB, MEGABYTE } from '@tidyjar/api/inputs/proof'
import { createMiddleware } from 'hono/factory'
import type { ApiEnv } from '../router'

const MAX_DISCARDED_BYTES = 2 * MAX_MEDIA_MB.video * MEGABYTE

async function* sendThenDrain(
  reply: Uint8Array,
  request: IncomingMessage,
): AsyncGenerator<Uint8Array> {
  yield reply
  let discardedBytes = 0
  request.unpipe().on('data', (piece: Buffer) => {
    discardedBytes += piece.length
    if (discardedBytes > MAX_DISCARDED_BYTES) request.destroy()
  })
  await Promise.allSettled([finished(request.resume())])
}

/**
 * Lets a refusal reach a client that is still uploading. Browsers and phones read no reply until
 * they have sent everything, and Hono hangs up half a second after a reply ends, which they take
 * for a bad connection and retry. So the reply goes out whole at once, but ends with the request.
 */
export const deliverEarlyReply = createMiddleware<ApiEnv>(async (c, next) => {
  await next()
  const { incoming } = c.env
  if (incoming.readableEnded) return
  const reply = new Uint8Array(await c.res.arrayBuffer())
  c.res = new Response(ReadableStream.from(sendThenDrain(reply, incoming)), {
    status: c.res.status,
    headers: { 'Content-Type': 'application/json', 'Content-Length': String(reply.length) },
  })
})
