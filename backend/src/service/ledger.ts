import { amountText, limitCentsOf } from '@tidyjar/money'
import { Refusal } from '../domain/refusal'
import { appendEntry, listEntries, type LedgerEntry, type NewEntry } from '../repository/ledger'
import type { Page } from '../repository/paging'
import { checkChildVisible, type MemberContext } from './access'
import type { Change } from './transaction'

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

export async function viewLedger(
  context: MemberContext,
  childId: string,
  cursor?: string,
): Promise<Page<LedgerEntry>> {
  await checkChildVisible(context, childId)
  return listEntries(context, childId, cursor)
}
