import type { Server } from './server'
import type { Listener } from './transport/listen'

const REQUEST_GRACE_MS = 20_000
/** Below the 30 s after which orchestrators commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000

async function shutDown(server: Server, listener: Listener): Promise<void> {
  const { changes, logger } = server.runtime
  logger.info('shutting down')
  // An interrupted sweep loses nothing: the next one continues its work.
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out')
    process.exit(1)
  }, SHUTDOWN_TIMEOUT_MS)
  // Closing the change feed ends the event streams, which would otherwise outlast the grace period.
  await Promise.all([changes.close(), listener.close(REQUEST_GRACE_MS)])
  await server.stop()
  process.exit(0)
}

/** On SIGINT or SIGTERM, stops accepting connections, finishes running requests and jobs, and exits. */
export function shutDownOnSignal(server: Server, listener: Listener): void {
  // npm forwards Ctrl-C to its child, so a signal can arrive twice.
  let shutdown: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= shutDown(server, listener)
    })
  }
}
