import type { AdjustmentInput, PayoutInput } from '@tidyjar/api/inputs/ledger'
import { amountText, limitCentsOf } from '@tidyjar/money'
import { checkAmount } from '../domain/limits'
import { Refusal } from '../domain/refusal'
import {
  appendEntry,
  listEntries,
  type LedgerEntry,
  type ListedEntry,
  type NewEntry,
} from '../repository/ledger'
import type { Page } from '../repository/paging'
import { checkChildVisible, type MemberContext, type ParentContext } from './access'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/** All money moves through here: the entry and the balance change together, above the floor. */
export async function postEntry(change: Change, draft: NewEntry): Promise<LedgerEntry> {
  change.touched.add(draft.childId)
  const { entry, balanceCents } = await appendEntry(change, {
    createdBy: change.actor?.id ?? null,
    createdAt: change.now,
    ...draft,
  })
  const { currency } = change.family
  const floorCents = -limitCentsOf(currency)
  if (balanceCents < floorCents) {
    const values = { floor: amountText(floorCents, currency, change.language) }
    throw new Refusal('conflict', 'common.errors.BALANCE_FLOOR', { field: 'amountCents', values })
  }
  return entry
}

/** Only the balance and its floor limit a payout, so that savings of any size can be paid at once. */
export function recordPayout(context: ParentContext, input: PayoutInput): Promise<LedgerEntry> {
  const { childId, method, note } = input
  return changeFamily(context, async (change) => {
    const { balanceCents } = await touchChild(change, childId)
    if (input.amountCents > balanceCents && !input.advance) {
      const values = { balance: amountText(balanceCents, change.family.currency, change.language) }
      throw new Refusal('conflict', 'payout.errors.EXCEEDS_BALANCE', {
        field: 'amountCents',
        values,
      })
    }
    const amountCents = -input.amountCents
    await recordActivity(change, {
      kind: 'payout',
      childId,
      amountCents,
      subject: note || undefined,
    })
    return postEntry(change, { type: 'payout', childId, amountCents, method, note: note ?? '' })
  })
}

export function adjustBalance(
  context: ParentContext,
  { childId, amountCents, note }: AdjustmentInput,
): Promise<LedgerEntry> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    checkAmount(amountCents, change.family.currency, change.language, 'amountCents')
    await recordActivity(change, { kind: 'adjustment', childId, amountCents, subject: note })
    return postEntry(change, { type: 'adjustment', childId, amountCents, note })
  })
}

export async function viewLedger(
  context: MemberContext,
  childId: string,
  cursor?: string,
): Promise<Page<ListedEntry>> {
  await checkChildVisible(context, childId)
  return listEntries(context, childId, cursor)
}
