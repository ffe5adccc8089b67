import { index, pgTable, timestamp, unique, uuid } from 'drizzle-orm/pg-core'
import { bytea, CASCADE, INSTANT } from './columns'
import { families } from './families'

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    email: bytea().notNull(),
    /** Of the code together with the address, so that the code is of no use to anyone else. */
    codeHash: bytea().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('invites_code').on(table.codeHash),
    index('invites_family').on(table.familyId),
    index('invites_expiry').on(table.expiresAt),
  ],
)
