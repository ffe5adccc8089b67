import { setTimeout as sleep } from 'node:timers/promises'
import { Client, type Reply } from './client'
import type { ServerProcess } from './production-build'

const RETRY_DELAY_MS = 50
const MAX_ATTEMPTS = 200

export type Cluster = Awaited<ReturnType<typeof startCluster>>

/** Two server processes, with clients that use them as if through a round-robin load balancer. */
export async function startCluster(startServer: () => Promise<ServerProcess>) {
  const servers = await Promise.all([startServer(), startServer()])
  const counts = { requests: 0, retries: 0 }

  /** Like the app, it repeats a request with the same Idempotency-Key after a 5xx or a lost reply. */
  class RetryingClient extends Client {
    override async sendOnce(method: string, path: string, body?: unknown, headers = {}) {
      let reply: Reply | undefined
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        const index = counts.requests++
        const client = new Client(servers[index % servers.length]!.url, this.signIn)
        // Many client addresses keep the load below the rate limit of one network.
        const allHeaders = { ...headers, 'x-forwarded-for': `192.0.2.${index % 250}` }
        reply = await client.sendOnce(method, path, body, allHeaders).catch(() => undefined)
        if (reply && reply.status < 500) return reply
        counts.retries++
        await sleep(RETRY_DELAY_MS)
      }
      throw new Error(`${method} ${path} failed ${MAX_ATTEMPTS} times, last with ${reply?.status}`)
    }
  }

  return {
    servers,
    counts,
    connect: (member: Client): Client => new RetryingClient('', member.signIn),
    /** Kills the older server and starts a replacement, as a process supervisor would. */
    async killServer() {
      await servers.shift()!.kill('SIGKILL')
      servers.push(await startServer())
    },
  }
}
