import type { ActivityKind } from '@tidyjar/api/inputs/activity'
import { and, desc, eq, lt } from 'drizzle-orm'
import type { ActivityDetail } from '../domain/generated-text'
import { pageOf, readCursor, type Page } from './paging'
import { activity } from './schema/activity'
import { children } from './schema/children'
import { createPlaceholders, openText, prepared, sealText, type FamilyStore } from './store'

const PAGE_SIZE = 50

export interface Deed {
  kind: ActivityKind
  childId?: string
  /** Deletes the record with its task, whose title may name a child. */
  taskId?: string
  /** What it was done to, in the family's words: a task's title, a note. */
  subject?: string
  detail?: ActivityDetail
  amountCents?: number
}

const activityInsert = prepared((db) =>
  db
    .insert(activity)
    .values(
      createPlaceholders([
        'familyId',
        'childId',
        'taskId',
        'actorId',
        'kind',
        'subject',
        'detail',
        'amountCents',
        'createdAt',
      ]),
    ),
)

export async function insertActivity(
  store: FamilyStore,
  { kind, childId, taskId, subject, detail, amountCents }: Deed,
  actorId: string | null,
  createdAt: Date,
): Promise<void> {
  await activityInsert(store).execute({
    familyId: store.familyId,
    childId,
    taskId,
    actorId,
    kind,
    subject: sealText(store, subject),
    detail,
    amountCents,
    createdAt,
  })
}

export interface ActivityRecord extends Omit<
  typeof activity.$inferSelect,
  'familyId' | 'taskId' | 'position' | 'subject'
> {
  subject: string | null
  childName: string | null
}

/** Newest first: the whole family's, or what concerns one child. */
export async function listActivity(
  store: FamilyStore,
  { childId, cursor }: { childId?: string; cursor?: string },
): Promise<Page<ActivityRecord>> {
  const place = readCursor(cursor)
  const rows = await store.db
    .select({ deed: activity, childName: children.displayName })
    .from(activity)
    .leftJoin(children, eq(children.id, activity.childId))
    .where(
      and(
        eq(activity.familyId, store.familyId),
        childId ? eq(activity.childId, childId) : undefined,
        place && lt(activity.position, place.position),
      ),
    )
    .orderBy(desc(activity.position))
    .limit(PAGE_SIZE + 1)
  return pageOf(
    rows,
    PAGE_SIZE,
    ({ deed }) => ({ at: deed.createdAt, position: deed.position }),
    ({
      deed: { familyId: _familyId, taskId: _taskId, position: _position, ...deed },
      childName,
    }) => ({
      ...deed,
      subject: openText(store, deed.subject),
      childName: openText(store, childName),
    }),
  )
}
