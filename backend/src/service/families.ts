import type { FamilyInput, FamilyPatch } from '@tidyjar/api/inputs/family'
import { calendarAt } from '../domain/calendar'
import { notFound, Refusal } from '../domain/refusal'
import { restateAmounts } from '../repository/currency'
import { insertFamily, lockFamily, updateFamily } from '../repository/families'
import { familyHasEntries } from '../repository/ledger'
import { setParentFamily, type Parent } from '../repository/parents'
import { rescheduleProofs } from '../repository/proofs'
import type { AccountContext, ParentContext } from './access'
import { lockCaller } from './accounts'
import { rescheduleAllowances } from './allowance'
import { mailConsentCode } from './consent'
import { withFamily } from './context'
import { viewFamily, type FamilyView } from './family-view'
import { rescheduleInterest } from './interest'
import { moveToZone } from './time-zone'
import { changeFamily, recordActivity, transact } from './transaction'

/** The lock keeps a parent from entering two families at once. */
export async function lockUnattachedParent(context: AccountContext): Promise<Parent> {
  const parent = await lockCaller(context)
  if (parent.familyId) throw new Refusal('conflict', 'family.errors.ALREADY_IN_FAMILY')
  return parent
}

export function createFamily(context: AccountContext, input: FamilyInput): Promise<FamilyView> {
  return transact(context, async (inner) => {
    const parent = await lockUnattachedParent(inner)
    const nextDayAt = calendarAt(inner.now, input.timeZone).endsAt
    const family = await insertFamily(inner, {
      ...input,
      ownerParentId: parent.id,
      nextDayAt,
      createdAt: inner.now,
    })
    await setParentFamily(inner, parent.id, family.familyId)
    const founder = withFamily(inner, family)
    await mailConsentCode(founder)
    return viewFamily(founder)
  })
}

export function editFamily(context: ParentContext, patch: FamilyPatch): Promise<FamilyView> {
  return changeFamily(context, async (change) => {
    const before = change.family
    const { name, currency, timeZone, mediaRetentionDays } = { ...before, ...patch }
    // The zone comes first: moving it pays any allowance that is due, which fixes the currency.
    if (timeZone !== before.timeZone) {
      await rescheduleInterest(change, timeZone)
      await rescheduleAllowances(change, timeZone)
      await moveToZone(change, timeZone)
    }
    if (currency !== before.currency) {
      if (await familyHasEntries(change))
        throw new Refusal('conflict', 'family.errors.CURRENCY_FIXED', { field: 'currency' })
      await restateAmounts(change, before.currency, currency)
    }
    if (mediaRetentionDays !== before.mediaRetentionDays)
      await rescheduleProofs(change, mediaRetentionDays)
    await updateFamily(change, { name, currency, mediaRetentionDays })
    await recordActivity(change, { kind: 'familyChanged' })

    const edited = (await lockFamily(change, change.familyId)) ?? notFound()
    const view = await viewFamily(withFamily(change, edited))
    for (const child of view.children) change.touched.add(child.id)
    return view
  })
}

export async function viewCurrency(
  context: ParentContext,
): Promise<{ currency: string; fixed: boolean }> {
  return { currency: context.family.currency, fixed: await familyHasEntries(context) }
}
