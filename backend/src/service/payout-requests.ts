import type { DeclineInput, PayoutRequestInput } from '@tidyjar/api/inputs/payout-request'
import { amountText } from '@tidyjar/money'
import { notFound, Refusal } from '../domain/refusal'
import {
  closePayoutRequest,
  findPayoutRequest,
  findPendingRequest,
  insertPayoutRequest,
  type PayoutRequest,
} from '../repository/payout-requests'
import { isVisible, type ChildContext, type MemberContext, type ParentContext } from './access'
import { getOpenGoal } from './goals'
import { scheduleReviewReminder } from './review-reminders'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/** Throws 404 unless the caller may see the request, and 409 if it is closed. */
export async function getPendingRequest(
  change: MemberContext & Change,
  id: string,
): Promise<PayoutRequest> {
  const request = await findPayoutRequest(change, id)
  if (!request || !isVisible(change, request)) notFound()
  if (request.status !== 'pending') {
    throw new Refusal('conflict', `payoutRequests.errors.${request.status}.REQUEST_CLOSED`)
  }
  change.touched.add(request.childId)
  return request
}

export function requestPayout(
  context: ChildContext,
  { amountCents, note, jar, goalId }: PayoutRequestInput,
): Promise<PayoutRequest> {
  const childId = context.actor.id
  return changeFamily(context, async (change) => {
    const { active, balanceCents } = await touchChild(change, childId)
    if (!active) throw new Refusal('conflict', 'payoutRequests.errors.COLLECTING_STOPPED')
    const goal = goalId ? await getOpenGoal(change, goalId) : null
    if (await findPendingRequest(change, childId)) {
      throw new Refusal('conflict', 'payoutRequests.errors.REQUEST_PENDING')
    }
    if (amountCents > balanceCents) {
      throw new Refusal('conflict', 'payoutRequests.errors.EXCEEDS_BALANCE', {
        field: 'amountCents',
        values: { balance: amountText(balanceCents, change.family.currency, change.locale) },
      })
    }
    const subject = note || goal?.name
    await recordActivity(change, { kind: 'payoutRequested', childId, amountCents, subject })
    await scheduleReviewReminder(change)
    return insertPayoutRequest(change, {
      childId,
      amountCents,
      note: subject ?? '',
      jar: jar ?? (goal ? 'save' : 'spend'),
      goalId: goal?.id ?? null,
      createdAt: change.now,
    })
  })
}

export function declineRequest(
  context: ParentContext,
  id: string,
  { reason }: DeclineInput,
): Promise<PayoutRequest> {
  return changeFamily(context, async (change) => {
    const { childId, amountCents } = await getPendingRequest(change, id)
    await recordActivity(change, { kind: 'requestDeclined', childId, amountCents, subject: reason })
    return closePayoutRequest(change, id, {
      status: 'declined',
      closedAt: change.now,
      declineReason: reason,
    })
  })
}

export function cancelRequest(context: ChildContext, id: string): Promise<PayoutRequest> {
  return changeFamily(context, async (change) => {
    const { childId, amountCents } = await getPendingRequest(change, id)
    await recordActivity(change, { kind: 'requestCanceled', childId, amountCents })
    return closePayoutRequest(change, id, { status: 'canceled', closedAt: change.now })
  })
}
