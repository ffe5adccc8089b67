import type { FamilyInput } from '@tidyjar/api/inputs/family'
import { calendarAt } from '../domain/calendar'
import { notFound, Refusal } from '../domain/refusal'
import { insertFamily } from '../repository/families'
import { lockParent, setParentFamily } from '../repository/parents'
import type { AccountContext } from './access'
import { mailConsentCode } from './consent'
import { withFamily } from './context'
import { viewFamily, type FamilyView } from './family-view'
import { transact } from './transaction'

export function createFamily(context: AccountContext, input: FamilyInput): Promise<FamilyView> {
  return transact(context, async (inner) => {
    const parent = (await lockParent(inner, inner.actor.id)) ?? notFound()
    if (parent.familyId) throw new Refusal('conflict', 'family.errors.ALREADY_IN_FAMILY')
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
