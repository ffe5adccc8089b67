import type { AdjustmentInput } from '@tidyjar/api/inputs/ledger'
import { translator } from '@tidyjar/i18n'
import {
  amountText,
  assignToJar,
  clampSplit,
  limitCentsOf,
  negateSplit,
  splitEarning,
  type JarSplit,
} from '@tidyjar/money'
import { formatEntryNote } from '../domain/generated-text'
import type { Account } from '../domain/jars'
import { checkAmount } from '../domain/limits'
import { notFound, Refusal } from '../domain/refusal'
import {
  addToBalance,
  appendEntry,
  findLastReward,
  listEntries,
  type LedgerEntry,
  type ListedEntry,
  type NewEntry,
} from '../repository/ledger'
import type { Page } from '../repository/paging'
import { checkChildVisible, isVisible, type MemberContext, type ParentContext } from './access'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/**
 * An undo reverses the split of the child's last reward for the occurrence, and a later approval
 * repeats it. A reward that has changed since is split anew.
 */
async function getEarningSplit(
  change: Change,
  { type, childId, refId, amountCents }: NewEntry,
  account: Account,
): Promise<JarSplit> {
  const reward = type === 'adjustment' && refId && (await findLastReward(change, childId, refId))
  if (!reward || reward.amountCents !== Math.abs(amountCents))
    return splitEarning(amountCents, account)
  return amountCents < 0 ? negateSplit(reward) : reward
}

/**
 * All money moves through here: the entry, the balance and the jars change together, above the
 * floor. Without `requestedSplit`, the entry is split as an earning.
 */
export async function postEntry(
  change: Change,
  draft: NewEntry,
  requestedSplit?: JarSplit,
): Promise<LedgerEntry> {
  change.touched.add(draft.childId)
  const account = await addToBalance(change, draft.childId, draft.amountCents)
  const { currency } = change.family
  const floorCents = -limitCentsOf(currency)
  if (account.balanceCents < floorCents) {
    const values = { floor: amountText(floorCents, currency, change.locale) }
    throw new Refusal('conflict', 'common.errors.BALANCE_FLOOR', { field: 'amountCents', values })
  }
  const split = account.jarsEnabled
    ? clampSplit(requestedSplit ?? (await getEarningSplit(change, draft, account)), account)
    : assignToJar('spend', draft.amountCents)
  return appendEntry(change, {
    refId: null,
    method: null,
    streakDays: null,
    createdBy: change.actor?.id ?? null,
    createdAt: change.now,
    ...draft,
    ...split,
  })
}

export function adjustBalance(
  context: ParentContext,
  { childId, amountCents, note, jar }: AdjustmentInput,
): Promise<LedgerEntry> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    checkAmount(amountCents, change.family.currency, change.locale, 'amountCents')
    await recordActivity(change, { kind: 'adjustment', childId, amountCents, subject: note })
    const split = assignToJar(jar ?? 'spend', amountCents)
    return postEntry(change, { type: 'adjustment', childId, amountCents, note }, split)
  })
}

export async function viewLedger(
  context: MemberContext,
  childId: string,
  cursor?: string,
): Promise<Page<ListedEntry>> {
  if (!isVisible(context, { childId })) notFound()
  const page = await listEntries(context, childId, cursor)
  // The query is confined to the family, so any entry proves that the child belongs to it.
  if (page.items.length === 0) await checkChildVisible(context, childId)
  const t = translator(context.language)
  const items = page.items.map((entry) => ({ ...entry, note: formatEntryNote(entry, t) }))
  return { ...page, items }
}
