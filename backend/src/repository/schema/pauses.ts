import { sql } from 'drizzle-orm'
import { boolean, check, date, index, integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { CASCADE, INSTANT } from './columns'
import { families } from './families'

export const pauses = pgTable(
  'pauses',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    /** Null pauses every child of the family. */
    childId: uuid(),
    from: date('from_date').notNull(),
    to: date('to_date').notNull(),
    repeatWeeks: integer(),
    repeatUntil: date(),
    pausesAllowance: boolean().notNull(),
    /** Lets an index skip the pauses that have ended. */
    lastDay: date()
      .notNull()
      .generatedAlwaysAs(
        sql`case when repeat_weeks is null then to_date else coalesce(repeat_until, 'infinity'::date) end`,
      ),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ofChild('pauses_child', table),
    index('pauses_current').on(table.familyId, table.lastDay),
    index('pauses_by_child').on(table.childId),
    check('pauses_range', sql`${table.from} <= ${table.to}`),
    check('pauses_repeat_weeks', sql`${table.repeatWeeks} >= 1`),
  ],
)
