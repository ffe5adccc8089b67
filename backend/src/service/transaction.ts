import { notFound, Refusal } from '../domain/refusal'
import { insertActivity, type Deed } from '../repository/activity'
import { publishChange } from '../repository/changes'
import { lockChild, type ChildRecord } from '../repository/children'
import { inTransaction } from '../repository/database'
import { lockFamily } from '../repository/families'
import { reserveKey, saveReply } from '../repository/saved-replies'
import { withFamily, type Context, type FamilyContext } from './context'

/** A transaction that holds its family's lock. */
export interface Change extends FamilyContext {
  /** The children it concerns, whose open screens are told to refetch. */
  touched: Set<string>
}

/**
 * Runs a use case in one transaction. If the request has an `Idempotency-Key`, the result is saved
 * in that same transaction, and a repeat gets it back without the work being done again.
 */
export function transact<Outer extends Context, Result>(
  context: Outer,
  work: (context: Outer) => Promise<Result>,
  touched: ReadonlySet<string> = new Set(),
): Promise<Result> {
  return inTransaction(context.runtime.database.pool, async (db) => {
    const inner = { ...context, db }
    const { request } = context
    if (!request) return work(inner)

    const earlier = await reserveKey(inner, request, context.now)
    if (earlier) {
      if (!earlier.sameContent)
        throw new Refusal('conflict', 'common.errors.IDEMPOTENCY_KEY_REUSED')
      return (earlier.saved ?? notFound()).reply as Result
    }
    const result = await work(inner)
    await saveReply(inner, request, result, [...touched])
    return result
  })
}

/**
 * Every write to a family's data goes through here. The family's lock makes its writes take turns,
 * so no use case has to think about another that runs at the same moment.
 */
export async function changeFamily<Outer extends Context & { familyId: string }, Result>(
  context: Outer,
  work: (change: Outer & Change) => Promise<Result>,
): Promise<Result> {
  const { familyId, runtime } = context
  const touched = new Set<string>()
  const result = await transact(
    context,
    async (inner) => {
      const family = (await lockFamily(inner, familyId)) ?? notFound()
      // The time is read after the wait for the lock, so that it never runs backward for a family.
      return work(withFamily({ ...inner, now: runtime.clock.now(), touched }, family))
    },
    touched,
  )
  // Outside the transaction: a NOTIFY inside would make all commits wait for one another.
  await publishChange(context, { familyId, childIds: [...touched] }).catch((err: unknown) =>
    runtime.logger.warn({ err }, 'change not announced'),
  )
  return result
}

/** Locks a child of this family, or answers 404. */
export async function touchChild(change: Change, childId: string): Promise<ChildRecord> {
  const child = (await lockChild(change, childId)) ?? notFound()
  change.touched.add(childId)
  return child
}

export function recordActivity(change: Change, deed: Deed): Promise<void> {
  return insertActivity(change, deed, change.actor?.id ?? null, change.now)
}

const FAMILIES_AT_ONCE = 4

/** For the sweep: a change to each family, where one's failure doesn't stop the others. */
export async function changeEachFamily(
  context: Context,
  familyIds: string[],
  work: (change: Change) => Promise<void>,
): Promise<void> {
  const waiting = familyIds.values()
  async function drain(): Promise<void> {
    for (const familyId of waiting) {
      await changeFamily({ ...context, familyId }, work).catch((err: unknown) =>
        context.runtime.logger.error({ err, familyId }, 'sweep failed for a family'),
      )
    }
  }
  await Promise.all(Array.from({ length: FAMILIES_AT_ONCE }, drain))
}
