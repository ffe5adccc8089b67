import type { PayoutInput } from '@tidyjar/api/inputs/ledger'
import { amountText, getJarBalances, splitPayout } from '@tidyjar/money'
import { notFound, Refusal } from '../domain/refusal'
import type { Goal } from '../repository/goals'
import type { LedgerEntry } from '../repository/ledger'
import {
  closePayoutRequest,
  findPendingRequest,
  type PayoutRequest,
} from '../repository/payout-requests'
import type { ParentContext } from './access'
import { closeGoal, getOpenGoal } from './goals'
import { postEntry } from './ledger'
import { getPendingRequest } from './payout-requests'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/** A payout for `goalId` also settles a pending request for that goal, so it is not paid twice. */
async function findSettledRequest(
  change: ParentContext & Change,
  { childId, requestId, goalId }: PayoutInput,
): Promise<PayoutRequest | null> {
  if (requestId) {
    const request = await getPendingRequest(change, requestId)
    return request.childId === childId ? request : notFound()
  }
  if (!goalId) return null
  const pending = await findPendingRequest(change, childId)
  return pending?.goalId === goalId ? pending : null
}

async function getSettledGoal(
  change: ParentContext & Change,
  childId: string,
  goalId: string,
): Promise<Goal> {
  const goal = await getOpenGoal(change, goalId)
  return goal.childId === childId ? goal : notFound()
}

/** Only the balance and its floor limit a payout, so that savings of any size can be paid at once. */
export function recordPayout(context: ParentContext, input: PayoutInput): Promise<LedgerEntry> {
  const { childId, method } = input
  return changeFamily(context, async (change) => {
    const child = await touchChild(change, childId)
    const request = await findSettledRequest(change, input)
    const goalId = input.goalId ?? request?.goalId
    const goal = goalId ? await getSettledGoal(change, childId, goalId) : null
    if (input.amountCents > child.balanceCents && !input.advance) {
      const balance = amountText(child.balanceCents, change.family.currency, change.locale)
      throw new Refusal('conflict', 'payout.errors.EXCEEDS_BALANCE', {
        field: 'amountCents',
        values: { balance },
      })
    }
    if (request)
      await closePayoutRequest(change, request.id, { status: 'paid', closedAt: change.now })
    if (goal) await closeGoal(change, goal)

    const jar = input.jar ?? request?.jar ?? (goal ? 'save' : 'spend')
    const split = splitPayout(input.amountCents, jar, getJarBalances(child.balanceCents, child))
    const amountCents = -input.amountCents
    const note = input.note ?? request?.note ?? goal?.name ?? ''
    await recordActivity(change, {
      kind: 'payout',
      childId,
      amountCents,
      subject: note || undefined,
    })
    return postEntry(change, { type: 'payout', childId, amountCents, method, note }, split)
  })
}
