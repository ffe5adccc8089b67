import { and, eq, type SQL } from 'drizzle-orm'
import { payoutRequests } from './schema/payout-requests'
import { only, openText, sealText, type FamilyStore } from './store'

type RequestRow = typeof payoutRequests.$inferSelect

export type PayoutRequest = Omit<RequestRow, 'familyId' | 'position' | 'note' | 'declineReason'> & {
  note: string
  declineReason: string | null
}

export function decryptPayoutRequest(
  store: FamilyStore,
  { familyId: _familyId, position: _position, ...row }: RequestRow,
): PayoutRequest {
  return {
    ...row,
    note: openText(store, row.note),
    declineReason: openText(store, row.declineReason),
  }
}

async function findRequestWhere(
  store: FamilyStore,
  ...conditions: SQL[]
): Promise<PayoutRequest | undefined> {
  const [row] = await store.db
    .select()
    .from(payoutRequests)
    .where(and(eq(payoutRequests.familyId, store.familyId), ...conditions))
  return row && decryptPayoutRequest(store, row)
}

export function findPayoutRequest(
  store: FamilyStore,
  id: string,
): Promise<PayoutRequest | undefined> {
  return findRequestWhere(store, eq(payoutRequests.id, id))
}

export function findPendingRequest(
  store: FamilyStore,
  childId: string,
): Promise<PayoutRequest | undefined> {
  return findRequestWhere(
    store,
    eq(payoutRequests.childId, childId),
    eq(payoutRequests.status, 'pending'),
  )
}

export async function insertPayoutRequest(
  store: FamilyStore,
  request: Omit<PayoutRequest, 'id' | 'status' | 'declineReason' | 'closedAt'>,
): Promise<PayoutRequest> {
  const rows = await store.db
    .insert(payoutRequests)
    .values({ ...request, familyId: store.familyId, note: sealText(store, request.note) })
    .returning()
  return decryptPayoutRequest(store, only(rows))
}

export async function closePayoutRequest(
  store: FamilyStore,
  id: string,
  outcome: { status: PayoutRequest['status']; closedAt: Date; declineReason?: string },
): Promise<PayoutRequest> {
  const rows = await store.db
    .update(payoutRequests)
    .set({ ...outcome, declineReason: sealText(store, outcome.declineReason) })
    .where(and(eq(payoutRequests.familyId, store.familyId), eq(payoutRequests.id, id)))
    .returning()
  return decryptPayoutRequest(store, only(rows))
}
