import type { MiddlewareHandler } from 'hono'
import type { ApiEnv } from './router'

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/i

/** The readiness and liveness checks, which a load balancer sends to each server directly. */
const PROBE_PATHS = ['/api/health', '/api/server']

const HTTPS_REQUIRED = {
  code: 'HTTPS_REQUIRED',
  message: 'Use HTTPS. The proxy that terminates TLS must send X-Forwarded-Proto: https.',
}

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST.test(host)
}

/**
 * Keeps a misconfigured client or proxy from sending family data over plain HTTP. The headers need
 * no authentication, since a client that forges them exposes only its own traffic.
 */
export function requireHttps(publicUrl: string): MiddlewareHandler<ApiEnv> {
  return async (c, next) => {
    const protocol = c.req.header('x-forwarded-proto')
    const isSecure = protocol?.startsWith('https') || isLoopbackHost(c.req.header('host') ?? '')
    if (isSecure || PROBE_PATHS.includes(c.req.path)) return next()
    // Behind a proxy that omits the header, a redirect would loop.
    if (!protocol || c.req.path.startsWith('/api/')) return c.json(HTTPS_REQUIRED, 403)
    const { pathname, search } = new URL(c.req.url)
    return c.redirect(`${publicUrl}${pathname}${search}`, 308)
  }
}
