import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { getRequestListener } from '@hono/node-server'
import { MINUTE_MS } from '@tidyjar/dates'
import type { Hono } from 'hono'
import type { ApiEnv } from './router'

// Node's default of five minutes would cut off a 50 MB video on a slow link.
const UPLOAD_TIMEOUT_MS = 30 * MINUTE_MS
// Above the idle timeout of common proxies, so that none reuses a connection as the server closes it.
const KEEP_ALIVE_TIMEOUT_MS = 3 * MINUTE_MS
const IDLE_CHECK_INTERVAL_MS = 100

export interface Listener {
  port: number
  /** Lets requests finish, for up to `graceMs`. */
  close: (graceMs?: number) => Promise<void>
}

export async function listen(app: Hono<ApiEnv>, port: number, host?: string): Promise<Listener> {
  const server = createServer(
    { requestTimeout: UPLOAD_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  ).listen(port, host)
  await once(server, 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 0): Promise<void> {
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs)
      // `close` ends only the connections that are idle now. These two lines end the others.
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'))
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
      await once(server.close(), 'close')
      clearInterval(idleCheck)
      clearTimeout(deadline)
    },
  }
}
