import type { HonoRequest, MiddlewareHandler } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { Refusal } from '../../domain/refusal'

/** The one request whose body is not JSON. It is streamed, and has limits of its own. */
export function isUpload(request: HonoRequest): boolean {
  return request.method === 'POST' && request.path === '/api/proofs'
}

export function limitJsonBody(maxSize: number): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize,
    onError(): never {
      throw new Refusal('tooLarge', 'common.errors.BODY_TOO_LARGE')
    },
  })
  return (c, next) => {
    if (c.req.method === 'GET' || isUpload(c.req)) return next()
    async function readBody(): Promise<void> {
      // Many clients name a content type even when they send nothing.
      if ((await c.req.text()) === '') c.req.raw.headers.delete('content-type')
      await next()
    }
    // `bodyLimit` wraps the body in a web stream, which costs more than a small request's handler.
    const isWithinLimit = Number(c.req.header('content-length')) <= maxSize
    return isWithinLimit ? readBody() : limit(c, readBody)
  }
}
