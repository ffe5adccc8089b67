import { pgTable, uuid } from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { bytea } from './columns'

export const paymentHandles = pgTable(
  'payment_handles',
  {
    childId: uuid().primaryKey(),
    familyId: uuid().notNull(),
    /** Sealed JSON, so that it doesn't even show which apps a child uses. */
    handles: bytea().notNull(),
  },
  (table) => [ofChild('payment_handles_child', table)],
)
