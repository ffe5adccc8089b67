import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { bytea, CASCADE, INSTANT, oneOf } from './columns'
import { parents } from './families'

const CODE_PURPOSES = ['reset', 'email'] as const

/** Mailed codes that set a forgotten password, or confirm a new address. */
export const accountCodes = pgTable(
  'account_codes',
  {
    parentId: uuid()
      .notNull()
      .references(() => parents.id, CASCADE),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    sentTo: bytea().notNull(),
    codeHash: bytea().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.parentId, table.purpose] }),
    index('account_codes_expiry').on(table.expiresAt),
    oneOf('account_codes_purpose', table.purpose, CODE_PURPOSES),
  ],
)

/** rate-limiter-flexible reads, writes and prunes this. It relies on the columns' names and order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
})
