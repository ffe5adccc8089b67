import type { Calendar } from '../domain/calendar'
import { listChildren, type Child } from '../repository/children'
import type { Family } from '../repository/families'
import type { MemberContext } from './access'

export interface FamilyView
  extends
    Pick<
      Family,
      | 'id'
      | 'name'
      | 'currency'
      | 'timeZone'
      | 'ownerParentId'
      | 'consentedAt'
      | 'mediaRetentionDays'
      | 'createdAt'
    >,
    Pick<Calendar, 'today' | 'days'> {
  children: Child[]
}

export async function viewFamily(context: MemberContext): Promise<FamilyView> {
  const { actor, calendar, family } = context
  const onlyChildId = actor.role === 'child' ? actor.id : null
  return {
    id: family.id,
    name: family.name,
    currency: family.currency,
    timeZone: family.timeZone,
    ownerParentId: family.ownerParentId,
    consentedAt: family.consentedAt,
    mediaRetentionDays: family.mediaRetentionDays,
    createdAt: family.createdAt,
    today: calendar.today,
    days: calendar.days,
    children: await listChildren(context, calendar.today, onlyChildId),
  }
}
