import { notFound, Refusal } from '../domain/refusal'
import { insertActivity, type Deed } from '../repository/activity'
import { publishChanges } from '../repository/changes'
import { lockChild, type ChildRecord } from '../repository/children'
import { inTransaction } from '../repository/database'
import { lockFamily } from '../repository/families'
import { reserveKey, saveReply } from '../repository/saved-replies'
import { recheckAccess } from './access-recheck'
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
 * `Promise.all` for steps of one transaction, whose statements then share round trips. If one
 * fails it waits for the others, since a statement sent after the rollback would commit on its own.
 */
export function awaitAll<const Steps extends readonly unknown[]>(
  steps: Steps,
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  return Promise.all(steps).finally(() => Promise.allSettled(steps))
}

/** Takes the family's lock in the transaction of `context`. */
export async function beginChange<Outer extends Context>(
  context: Outer,
  familyId: string,
  touched: Set<string>,
): Promise<Outer & Change> {
  // The recheck runs once the lock is held, so it sees a removal or sign-out that committed first.
  const [family] = await awaitAll([lockFamily(context, familyId), recheckAccess(context)])
  if (!family) notFound()
  // The time is read after the wait for the lock, so that it never runs backward for a family.
  return withFamily({ ...context, now: context.runtime.clock.now(), touched }, family)
}

/** Call after the commit: a NOTIFY inside would make all commits wait for one another. */
export function announceChanges(
  context: Context,
  changes: Pick<Change, 'familyId' | 'touched'>[],
): Promise<void> {
  return publishChanges(
    context,
    changes.map(({ familyId, touched }) => ({ familyId, childIds: [...touched] })),
  ).catch((err: unknown) => context.runtime.logger.warn({ err }, 'change not announced'))
}

/**
 * Every write to a family's data goes through here. The family's lock makes its writes take turns,
 * so no use case has to think about another that runs at the same moment.
 */
export async function changeFamily<Outer extends Context & { familyId: string }, Result>(
  context: Outer,
  work: (change: Outer & Change) => Promise<Result>,
): Promise<Result> {
  const { familyId } = context
  const touched = new Set<string>()
  const result = await transact(
    context,
    async (inner) => work(await beginChange(inner, familyId, touched)),
    touched,
  )
  await announceChanges(context, [{ familyId, touched }])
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
