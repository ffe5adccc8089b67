import { FREQUENCIES } from '@tidyjar/api/inputs/allowance'
import { sql } from 'drizzle-orm'
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { CENTS, INSTANT, oneOf } from './columns'

/** The schedule state of a recurring payment. */
export const paydayColumns = {
  /** A day and not an instant, so that no change of zone moves it into another period. */
  lastPaidDay: date(),
  /** `nextDay` and `nextRunAt` are null while the rule is disabled. */
  nextDay: date(),
  nextRunAt: timestamp(INSTANT),
}

export const allowances = pgTable(
  'allowances',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    amountCents: bigint(CENTS).notNull(),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    dayOfPeriod: integer().notNull(),
    ...paydayColumns,
  },
  (table) => [
    ofChild('allowances_child', table),
    unique('allowances_one_per_child').on(table.familyId, table.childId),
    index('allowances_next_run').on(table.nextRunAt),
    oneOf('allowances_frequency', table.frequency, FREQUENCIES),
    check('allowances_amount', sql`${table.amountCents} > 0`),
    check(
      'allowances_day',
      sql`${table.dayOfPeriod} between 1 and case ${table.frequency} when 'weekly' then 7 else 28 end`,
    ),
    check('allowances_next', sql`(${table.nextDay} is null) = (${table.nextRunAt} is null)`),
  ],
)
