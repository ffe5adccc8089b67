import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { children } from './children'
import { bytea, CASCADE, INSTANT } from './columns'
import { families, parents } from './families'

export const serverKey = pgTable(
  'server_key',
  { singleton: boolean().primaryKey().default(true), wrappedKey: bytea().notNull() },
  (table) => [check('server_key_one_row', sql`${table.singleton}`)],
)

export const savedReplies = pgTable(
  'saved_replies',
  {
    memberId: uuid().notNull(),
    idempotencyKey: uuid().notNull(),
    requestHash: bytea().notNull(),
    reply: bytea(),
    /** The children that the reply may speak of, so that deleting one can erase it. */
    childIds: uuid().array().notNull().default([]),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.idempotencyKey] }),
    index('saved_replies_created').on(table.createdAt),
  ],
)

/** Mail waits here, and not in a job's payload, so that it is deleted with whom it concerns. */
export const queuedMail = pgTable(
  'queued_mail',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    familyId: uuid().references(() => families.id, CASCADE),
    parentId: uuid().references(() => parents.id, CASCADE),
    childId: uuid().references(() => children.id, CASCADE),
    content: bytea().notNull(),
    attempts: integer().notNull().default(0),
    sendAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('queued_mail_due').on(table.sendAt)],
)
