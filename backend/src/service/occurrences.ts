import type { OccurrenceFilter } from '@tidyjar/api/inputs/occurrence'
import { isPausedOn, type Day } from '@tidyjar/dates'
import { DAYS_AHEAD } from '../domain/calendar'
import type { Occurrence } from '../domain/occurrence'
import { notFound, Refusal } from '../domain/refusal'
import { findOccurrence, listDueBetween, listToday } from '../repository/occurrences'
import type { Page } from '../repository/paging'
import { listPauses } from '../repository/pauses'
import { listJobChildIds } from '../repository/shared-occurrences'
import { checkChildVisible, isVisible, type MemberContext } from './access'

/** An unclaimed job is visible only to the children to whom it is offered, each as their own. */
export async function viewOccurrence(context: MemberContext, id: string): Promise<Occurrence> {
  const { actor } = context
  const occurrence = await findOccurrence(context, id, actor.id)
  if (occurrence && isVisible(context, occurrence)) return occurrence

  const jobChildIds = await listJobChildIds(context, id)
  if (jobChildIds.includes(actor.id)) throw new Refusal('conflict', 'schedule.errors.JOB_TAKEN')
  if (jobChildIds.length > 0 && actor.role === 'parent') {
    throw new Refusal('conflict', 'schedule.errors.JOB_UNCLAIMED')
  }
  return notFound()
}

async function listPausedDays(context: MemberContext, childId: string): Promise<Day[]> {
  const { today, days } = context.calendar
  const pauses = await listPauses(context, today)
  return days.map(({ day }) => day).filter((day) => isPausedOn(pauses, childId, day))
}

export async function viewOccurrences(
  context: MemberContext,
  childId: string,
  query: OccurrenceFilter,
): Promise<Page<Occurrence> & { pausedDays?: Day[] }> {
  await checkChildVisible(context, childId)
  if (query.from || query.to) {
    const { from = '1900-01-01', to = '2999-12-31', cursor } = query
    if (to < from) throw new Refusal('invalid', 'myTasks.errors.RANGE_REVERSED', { field: 'to' })
    return listDueBetween(context, childId, from, to, cursor)
  }
  if (query.ahead !== 'true') {
    return { items: await listToday(context, childId, context.calendar, 0), nextCursor: null }
  }
  const [items, pausedDays] = await Promise.all([
    listToday(context, childId, context.calendar, DAYS_AHEAD),
    listPausedDays(context, childId),
  ])
  return { items, nextCursor: null, pausedDays }
}
