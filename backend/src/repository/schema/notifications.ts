import { boolean, index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core'
import { bytea, CASCADE, INSTANT } from './columns'
import { families, parents } from './families'

/** A parent without a row has the defaults. */
export const notificationSettings = pgTable('notification_settings', {
  parentId: uuid()
    .primaryKey()
    .references(() => parents.id, CASCADE),
  emailEnabled: boolean().notNull().default(true),
  pushEnabled: boolean().notNull().default(true),
  pushToken: bytea(),
})

/** A burst of submissions that no e-mail has told of yet. */
export const reviewReminders = pgTable(
  'review_reminders',
  {
    familyId: uuid()
      .primaryKey()
      .references(() => families.id, CASCADE),
    startedAt: timestamp(INSTANT).notNull(),
    /** Each submission moves this on, but never past `latestAt`. */
    dueAt: timestamp(INSTANT).notNull(),
    latestAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('review_reminders_due').on(table.dueAt)],
)
