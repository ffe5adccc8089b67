import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { getRequestListener } from '@hono/node-server'
import type { Hono } from 'hono'
import type { ApiEnv } from './router'

export interface Listener {
  port: number
  /** Lets requests finish, for up to `graceMs`. */
  close: (graceMs?: number) => Promise<void>
}

export async function listen(app: Hono<ApiEnv>, port: number, host?: string): Promise<Listener> {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host)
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
