import { Socket } from 'node:net'
import DataLoader from 'dataloader'
import { Pool, type PoolConfig, type QueryConfig, type QueryResult } from 'pg'

/** Small enough that a burst of requests still spreads over several connections. */
const MAX_BATCH_SIZE = 12

type Statement = [config: string | QueryConfig, values?: unknown[]]

/** pg corks the socket around each statement. Uncorking later merges them into one system call. */
class CoalescingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork())
  }
}

async function runBatch(
  pool: Pool,
  statements: readonly Statement[],
): Promise<(QueryResult | Error)[]> {
  const client = await pool.connect()
  const results = await Promise.all(
    statements.map((statement) => client.query(...statement).catch((error: Error) => error)),
  )
  // As `Pool.query` does, discards a connection that reported an error, since it may be broken.
  client.release(results.some((result) => result instanceof Error))
  return results
}

/**
 * A pool whose connections send a statement without waiting for the previous result. A round trip
 * costs more CPU than most statements, so concurrent statements share one.
 */
export class PipelinedPool extends Pool {
  readonly #batcher = new DataLoader(
    (statements: readonly Statement[]) => runBatch(this, statements),
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  )

  constructor(config: PoolConfig) {
    super({ ...config, pipeline: true, stream: () => new CoalescingSocket() })
  }

  /**
   * The prepared statements of one event-loop iteration share a connection, and each still commits
   * or fails on its own. Any other statement may be slow, so it gets a connection to itself.
   */
  override query = ((...statement: Statement) => {
    const [config] = statement
    const isPrepared = typeof config === 'object' && config.name !== undefined
    return isPrepared ? this.#batcher.load(statement) : super.query(...statement)
  }) as Pool['query']
}
