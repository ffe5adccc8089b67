import { ACTIVITY_KINDS } from '@tidyjar/api/inputs/activity'
import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { bytea, CASCADE, CENTS, INSTANT } from './columns'
import { families } from './families'

export const activity = pgTable(
  'activity',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    childId: uuid(),
    /** The parent or child who acted; null for the server. */
    actorId: uuid(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    subject: bytea(),
    amountCents: bigint(CENTS),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ofChild('activity_child', table),
    index('activity_by_family').on(table.familyId, table.position),
    index('activity_by_child').on(table.childId, table.position),
  ],
)
