import type { InterestInput } from '@tidyjar/api/inputs/interest'
import { assignToJar, calculateInterest } from '@tidyjar/money'
import { getSavingsCents } from '../domain/jars'
import { checkAmount } from '../domain/limits'
import { listDueRuns, NO_PAYDAY, paydayAfter, paydayInZone } from '../domain/payday'
import {
  listFamiliesOwingInterest,
  listInterestRules,
  saveInterestRule,
  type InterestRule,
} from '../repository/interest-rules'
import { sumEntriesSince } from '../repository/ledger'
import type { ParentContext } from './access'
import { payDueAllowances } from './allowance'
import type { Context } from './context'
import { postEntry } from './ledger'
import { changeEachFamily } from './sweep-batches'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

const FIRST_OF_MONTH = { frequency: 'monthly', dayOfPeriod: 1 } as const

export type InterestView = Omit<InterestRule, 'familyId' | 'lastPaidDay'> & { enabled: boolean }

export function toInterestView({ familyId, lastPaidDay, ...rule }: InterestRule): InterestView {
  return { ...rule, enabled: rule.nextRunAt !== null }
}

async function postInterest(change: Change, rule: InterestRule, runAt: Date): Promise<void> {
  const { id, childId } = rule
  const child = await touchChild(change, childId)
  if (!child.active) return
  // A late run must pay the same as a punctual one, so entries from `runAt` on are excluded.
  const later = await sumEntriesSince(change, childId, runAt)
  const savingsCents = getSavingsCents({
    ...child,
    balanceCents: child.balanceCents - later.amountCents,
    saveCents: child.saveCents - later.saveCents,
  })
  const amountCents = calculateInterest(savingsCents, rule)
  if (amountCents === 0) return

  const run = { ...change, actor: null, now: runAt }
  const split = assignToJar('save', amountCents)
  await postEntry(run, { type: 'interest', childId, amountCents, refId: id, note: '' }, split)
  await recordActivity(run, { kind: 'interestPaid', childId, amountCents })
}

/** Posts every due allowance, then every due interest payment, whose principal includes them. */
export async function postDuePayments(change: Change): Promise<void> {
  await payDueAllowances(change)
  for (const rule of await listInterestRules(change)) {
    const runs = listDueRuns({ ...rule, ...FIRST_OF_MONTH }, change.now, change.family.timeZone)
    for (const { runAt, nextSchedule } of runs) {
      await postInterest(change, rule, runAt)
      await saveInterestRule(change, { ...rule, ...nextSchedule })
    }
  }
}

export async function payInterest(context: Context): Promise<void> {
  const familyIds = await listFamiliesOwingInterest(context, context.now)
  await changeEachFamily(context, familyIds, postDuePayments)
}

export function setInterest(
  context: ParentContext,
  childId: string,
  { enabled, ...terms }: InterestInput,
): Promise<InterestView> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    checkAmount(terms.capCents, change.family.currency, change.locale, 'capCents')
    // A run that the sweep has not reached yet is owed under the previous terms.
    await postDuePayments(change)

    const previous = (await listInterestRules(change)).find((rule) => rule.childId === childId)
    const lastPaidDay = previous?.lastPaidDay ?? null
    const payday = enabled
      ? paydayAfter({ ...FIRST_OF_MONTH, lastPaidDay }, change.now, change.family.timeZone)
      : NO_PAYDAY
    await recordActivity(change, { kind: 'interestChanged', childId })
    return toInterestView(
      await saveInterestRule(change, { childId, lastPaidDay, ...terms, ...payday }),
    )
  })
}

/** Keeps each rule's `nextDay`, and moves its `nextRunAt` to the pay time in `timeZone`. */
export async function rescheduleInterest(change: Change, timeZone: string): Promise<void> {
  await postDuePayments(change)
  for (const rule of await listInterestRules(change)) {
    if (!rule.nextDay) continue
    await saveInterestRule(change, { ...rule, ...paydayInZone(rule.nextDay, change.now, timeZone) })
  }
}
