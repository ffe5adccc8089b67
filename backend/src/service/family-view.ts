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
  const {
    id,
    name,
    currency,
    timeZone,
    ownerParentId,
    consentedAt,
    mediaRetentionDays,
    createdAt,
  } = context.family
  const { today, days } = context.calendar
  const children = await listChildren(
    context,
    today,
    context.actor.role === 'child' ? context.actor.id : null,
  )
  return {
    id,
    name,
    currency,
    timeZone,
    ownerParentId,
    consentedAt,
    mediaRetentionDays,
    createdAt,
    today,
    days,
    children,
  }
}
