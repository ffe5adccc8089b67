import type { FamilyInput, FamilyPatch } from '@tidyjar/api/inputs/family'
import { calendarAt } from '../domain/calendar'
import { notFound, Refusal } from '../domain/refusal'
import { insertFamily, lockFamily, updateFamily } from '../repository/families'
import { lockParent, setParentFamily, type Parent } from '../repository/parents'
import type { AccountContext, ParentContext } from './access'
import { mailConsentCode } from './consent'
import { withFamily } from './context'
import { viewFamily, type FamilyView } from './family-view'
import { changeFamily, recordActivity, transact } from './transaction'

/** The lock keeps a parent from entering two families at once. */
export async function lockUnattachedParent(context: AccountContext): Promise<Parent> {
  const parent = (await lockParent(context, context.actor.id)) ?? notFound()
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
    const { name, mediaRetentionDays } = { ...change.family, ...patch }
    await updateFamily(change, { name, mediaRetentionDays })
    await recordActivity(change, { kind: 'familyChanged' })

    const edited = (await lockFamily(change, change.familyId)) ?? notFound()
    const view = await viewFamily(withFamily(change, edited))
    for (const child of view.children) change.touched.add(child.id)
    return view
  })
}
