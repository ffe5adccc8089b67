import { DEVICE_KINDS } from '@tidyjar/api/inputs/auth'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core'
import { children, ofChild } from './children'
import { bytea, CASCADE, INSTANT } from './columns'
import { parents } from './families'

/** One sign-in: a parent's, or a child's on one device. Deleting the row ends it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    parentId: uuid().references(() => parents.id, CASCADE),
    childId: uuid().references(() => children.id, CASCADE),
    deviceId: text(),
    deviceKind: text({ enum: DEVICE_KINDS }),
    /** The parent whose own device this child session runs on. */
    handedOverBy: uuid().references(() => parents.id, CASCADE),
    /** Wrong PINs sent to `POST /auth/pin`. */
    failedAttempts: integer().notNull().default(0),
    lockedUntil: timestamp(INSTANT),
    chainHash: bytea().notNull().unique('sessions_chain'),
    refreshHash: bytea().notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('sessions_parent').on(table.parentId),
    index('sessions_handed_over_by').on(table.handedOverBy),
    index('sessions_last_used').on(table.lastUsedAt),
    unique('sessions_device').on(table.childId, table.deviceId),
    check('sessions_one_member', sql`num_nonnulls(${table.parentId}, ${table.childId}) = 1`),
    check('sessions_child_device', sql`(${table.childId} is null) = (${table.deviceId} is null)`),
  ],
)

export const joinCodes = pgTable(
  'join_codes',
  {
    childId: uuid().primaryKey(),
    familyId: uuid().notNull(),
    codeHash: bytea().notNull().unique('join_codes_code'),
    /** The device that used the code, which alone may repeat the call. */
    deviceId: text(),
    failedAttempts: integer().notNull(),
    lockedUntil: timestamp(INSTANT),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [ofChild('join_codes_child', table)],
)

export const joinAttempts = pgTable(
  'join_attempts',
  {
    deviceHash: bytea().primaryKey(),
    failedAttempts: integer().notNull().default(0),
    lockedUntil: timestamp(INSTANT),
    triedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('join_attempts_tried').on(table.triedAt)],
)
