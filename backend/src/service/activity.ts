import { translator } from '@tidyjar/i18n'
import { formatDetail } from '../domain/generated-text'
import { listActivity, type ActivityRecord } from '../repository/activity'
import type { Page } from '../repository/paging'
import { listParents } from '../repository/parents'
import { checkChildVisible, type ParentContext } from './access'

export async function viewActivity(
  context: ParentContext,
  query: { childId?: string; cursor?: string },
): Promise<Page<Omit<ActivityRecord, 'detail'> & { actorName: string | null }>> {
  if (query.childId) await checkChildVisible(context, query.childId)
  const [page, parents] = await Promise.all([listActivity(context, query), listParents(context)])

  function actorNameOf({ actorId, childId, childName }: ActivityRecord): string | null {
    if (actorId === childId) return childName
    return parents.find((parent) => parent.id === actorId)?.displayName ?? null
  }
  const t = translator(context.language)
  const items = page.items.map((record) => {
    const { detail, ...item } = record
    const subject = detail ? formatDetail(detail, t) : item.subject
    return { ...item, subject, actorName: actorNameOf(record) }
  })
  return { ...page, items }
}
