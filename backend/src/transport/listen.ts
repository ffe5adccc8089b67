import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { getRequestListener } from '@hono/node-server'
import { MINUTE_MS } from '@tidyjar/dates'
import type { Hono } from 'hono'
import type { ApiEnv } from './router'

// Node's default of five minutes would cut off a 50 MB video on a slow link.
const UPLOAD_TIMEOUT_MS = 30 * MINUTE_MS

export interface Listener {
  port: number
  /** Lets requests finish, for up to `graceMs`. */
  close: (graceMs?: number) => Promise<void>
}

export async function listen(app: Hono<ApiEnv>, port: number, host?: string): Promise<Listener> {
  const server = createServer(
    { requestTimeout: UPLOAD_TIMEOUT_MS },
    getRequestListener(app.fetch),
  ).listen(port, host)
  await once(server, 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 0): Promise<void> {
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs)
      await once(server.close(), 'close')
      clearTimeout(deadline)
    },
  }
}
