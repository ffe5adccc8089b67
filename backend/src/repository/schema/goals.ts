import { GOAL_ICONS } from '@tidyjar/api/inputs/goal'
import { sql } from 'drizzle-orm'
import { bigint, check, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { bytea, CENTS, INSTANT } from './columns'

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    name: bytea().notNull(),
    icon: text({ enum: GOAL_ICONS }).notNull(),
    priceCents: bigint(CENTS).notNull(),
    /** Savings fill a child's open goals in ascending order of this value. */
    sortOrder: integer().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Set by the payout that pays for the goal. */
    closedAt: timestamp(INSTANT),
  },
  (table) => [
    ofChild('goals_child', table),
    index('goals_by_child').on(table.childId, table.closedAt),
    check('goals_price', sql`${table.priceCents} > 0`),
  ],
)
