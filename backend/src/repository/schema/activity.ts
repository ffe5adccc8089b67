import { ACTIVITY_KINDS } from '@tidyjar/api/inputs/activity'
import { isNotNull } from 'drizzle-orm'
import { bigint, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import type { ActivityDetail } from '../../domain/generated-text'
import { ofChild } from './children'
import { bytea, CASCADE, CENTS, INSTANT } from './columns'
import { families } from './families'
import { tasks } from './tasks'

export const activity = pgTable(
  'activity',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    childId: uuid(),
    taskId: uuid().references(() => tasks.id, CASCADE),
    /** The parent or child who acted; null for the server. */
    actorId: uuid(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    subject: bytea(),
    detail: jsonb().$type<ActivityDetail>(),
    amountCents: bigint(CENTS),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ofChild('activity_child', table),
    index('activity_by_family').on(table.familyId, table.position),
    index('activity_by_child').on(table.childId, table.position),
    index('activity_by_task').on(table.taskId).where(isNotNull(table.taskId)),
  ],
)
