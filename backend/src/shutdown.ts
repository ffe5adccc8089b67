import { DrizzleQueryError } from 'drizzle-orm'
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

function describeError(error: unknown): string {
  // A host name with several addresses fails with an AggregateError whose own message is empty.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n')
  return error instanceof Error ? error.message : String(error)
}

export function exitWithError(summary: string, error: unknown): never {
  // A query's own message quotes its parameters.
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  console.error(`${summary}\n${describeError(cause)}`)
  process.exit(1)
}
