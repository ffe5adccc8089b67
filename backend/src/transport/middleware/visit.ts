import type { MiddlewareHandler } from 'hono'
import { routePath } from 'hono/route'
import { createContext, type Runtime } from '../../service/context'
import type { ApiEnv } from '../router'

/** Starts a request's context, and logs how it ended. */
export function visit(runtime: Runtime): MiddlewareHandler<ApiEnv> {
  return async (c, next) => {
    const startedAt = performance.now()
    const visitor = createContext(runtime, c.req.header('accept-language')?.split(','))
    c.set('visitor', visitor)
    const { outgoing } = c.env
    outgoing.setHeader('Cache-Control', 'no-store')
    outgoing.setHeader('X-Content-Type-Options', 'nosniff')
    // The app corrects the device's clock by this.
    outgoing.setHeader('Server-Time', visitor.now.toISOString())
    await next()
    // The route's pattern and not the URL, which could hold anything that a client put there.
    runtime.logger.info(
      {
        method: c.req.method,
        route: routePath(c),
        status: c.res.status,
        durationMs: Math.round(performance.now() - startedAt),
      },
      'request',
    )
  }
}
