import { ENTRY_TYPES, PAYOUT_METHODS } from '@tidyjar/api/inputs/ledger'
import { sql } from 'drizzle-orm'
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { jarColumns, ofChild } from './children'
import { bytea, CENTS, INSTANT, oneOf } from './columns'

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the entries of one instant. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amountCents: bigint(CENTS).notNull(),
    ...jarColumns,
    refId: uuid(),
    method: text({ enum: PAYOUT_METHODS }),
    note: bytea(),
    /** For a bonus, the length of its rule's streak. The note is built from it on read. */
    streakDays: integer(),
    /** Null when the server wrote the entry by a rule. */
    createdBy: uuid(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ofChild('ledger_child', table),
    index('ledger_by_time').on(table.childId, table.createdAt, table.position),
    uniqueIndex('ledger_one_task_entry')
      .on(table.refId)
      .where(sql`${table.type} = 'task'`),
    index('ledger_adjustments_by_occurrence')
      .on(table.refId)
      .where(sql`${table.type} = 'adjustment'`),
    oneOf('ledger_type', table.type, ENTRY_TYPES),
    oneOf('ledger_method', table.method, PAYOUT_METHODS),
    check('ledger_payout_method', sql`(${table.type} = 'payout') = (${table.method} is not null)`),
    check('ledger_payout_sign', sql`${table.type} <> 'payout' or ${table.amountCents} < 0`),
    check('ledger_transfer_amount', sql`${table.type} <> 'transfer' or ${table.amountCents} = 0`),
    check('ledger_task_ref', sql`${table.type} <> 'task' or ${table.refId} is not null`),
  ],
)
