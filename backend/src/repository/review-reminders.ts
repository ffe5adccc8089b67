import { and, count, eq, lte, max, sql } from 'drizzle-orm'
import { reviewReminders } from './schema/notifications'
import { occurrences } from './schema/occurrences'
import { payoutRequests } from './schema/payout-requests'
import { only, type FamilyStore, type Store } from './store'

interface PendingSummary {
  count: number
  newestAt: Date | null
}

/** Starts a burst, or prolongs the one that is running. */
export async function upsertReminder(
  store: FamilyStore,
  burst: { startedAt: Date; dueAt: Date; latestAt: Date },
): Promise<void> {
  await store.db
    .insert(reviewReminders)
    .values({ ...burst, familyId: store.familyId })
    .onConflictDoUpdate({
      target: reviewReminders.familyId,
      set: { dueAt: sql`least(excluded.due_at, ${reviewReminders.latestAt})` },
    })
}

export async function listFamiliesToRemind(store: Store, now: Date): Promise<string[]> {
  const rows = await store.db.select().from(reviewReminders).where(lte(reviewReminders.dueAt, now))
  return rows.map((row) => row.familyId)
}

/** Ends the burst if it is due, and gives the time at which it started. */
export async function takeDueReminder(store: FamilyStore, now: Date): Promise<Date | undefined> {
  const [row] = await store.db
    .delete(reviewReminders)
    .where(and(eq(reviewReminders.familyId, store.familyId), lte(reviewReminders.dueAt, now)))
    .returning()
  return row?.startedAt
}

export async function summarizePayoutRequests(store: FamilyStore): Promise<PendingSummary> {
  return only(
    await store.db
      .select({ count: count(), newestAt: max(payoutRequests.createdAt) })
      .from(payoutRequests)
      .where(
        and(eq(payoutRequests.familyId, store.familyId), eq(payoutRequests.status, 'pending')),
      ),
  )
}

export async function summarizeSubmissions(store: FamilyStore): Promise<PendingSummary> {
  return only(
    await store.db
      .select({ count: count(), newestAt: max(occurrences.submittedAt) })
      .from(occurrences)
      .where(and(eq(occurrences.familyId, store.familyId), eq(occurrences.status, 'submitted'))),
  )
}
