import { PAYOUT_REQUEST_STATUSES } from '@tidyjar/api/inputs/payout-request'
import { JARS } from '@tidyjar/money'
import { isNotNull, sql } from 'drizzle-orm'
import {
  bigint,
  check,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { bytea, CENTS, INSTANT, oneOf, SET_NULL } from './columns'
import { goals } from './goals'

export const payoutRequests = pgTable(
  'payout_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    amountCents: bigint(CENTS).notNull(),
    note: bytea().notNull(),
    jar: text({ enum: JARS }).notNull(),
    goalId: uuid().references(() => goals.id, SET_NULL),
    status: text({ enum: PAYOUT_REQUEST_STATUSES }).notNull().default('pending'),
    declineReason: bytea(),
    createdAt: timestamp(INSTANT).notNull(),
    closedAt: timestamp(INSTANT),
  },
  (table) => [
    ofChild('payout_requests_child', table),
    index('payout_requests_by_child').on(table.childId, table.position),
    index('payout_requests_by_goal').on(table.goalId).where(isNotNull(table.goalId)),
    uniqueIndex('payout_requests_one_pending')
      .on(table.childId)
      .where(sql`${table.status} = 'pending'`),
    oneOf('payout_requests_jar', table.jar, JARS),
    oneOf('payout_requests_status', table.status, PAYOUT_REQUEST_STATUSES),
    check('payout_requests_amount', sql`${table.amountCents} > 0`),
    check(
      'payout_requests_closed',
      sql`(${table.status} = 'pending') = (${table.closedAt} is null)`,
    ),
  ],
)
