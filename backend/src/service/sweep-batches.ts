import { inTransaction } from '../repository/database'
import type { Context } from './context'
import { announceChanges, awaitAll, beginChange, changeFamily, type Change } from './transaction'

const FAMILIES_PER_BATCH = 20
const CONCURRENT_BATCHES = 4

/** Changes several families in one transaction, so that they share round trips and a commit. */
async function changeBatch(
  context: Context,
  familyIds: string[],
  work: (change: Change) => Promise<void>,
): Promise<void> {
  const committed = await inTransaction(context.runtime.database.pool, async (db) => {
    const changes = await awaitAll(
      familyIds.map((familyId) => beginChange({ ...context, db }, familyId, new Set())),
    )
    await awaitAll(changes.map((change) => work(change)))
    return changes
  })
  await announceChanges(context, committed)
}

/**
 * For the sweep: a change to each family, where one's failure doesn't stop the others. A failed
 * batch is retried family by family, so `work` must have no effect outside the database.
 */
export async function changeEachFamily(
  context: Context,
  familyIds: string[],
  work: (change: Change) => Promise<void>,
): Promise<void> {
  async function retrySeparately(batch: string[]): Promise<void> {
    for (const familyId of batch) {
      await changeFamily({ ...context, familyId }, work).catch((err: unknown) =>
        context.runtime.logger.error({ err, familyId }, 'sweep failed for a family'),
      )
    }
  }
  // Sorted, so that two servers take the locks in the same order and can't deadlock.
  const queue = familyIds.toSorted()
  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, FAMILIES_PER_BATCH)
      await changeBatch(context, batch, work).catch(() => retrySeparately(batch))
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_BATCHES }, drainQueue))
}
