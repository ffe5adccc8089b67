import { sql } from 'drizzle-orm'
import { check, customType, type AnyPgColumn, type CheckBuilder } from 'drizzle-orm/pg-core'

/** Holds sealed values and keyed hashes. */
export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

export const INSTANT = { withTimezone: true, precision: 3 } as const
export const CENTS = { mode: 'number' } as const
export const CASCADE = { onDelete: 'cascade' } as const
export const SET_NULL = { onDelete: 'set null' } as const

/** A check in place of a PostgreSQL enum, since a later migration can change a check freely. */
export function oneOf(name: string, column: AnyPgColumn, values: readonly string[]): CheckBuilder {
  return check(name, sql`${column} in ${values}`.inlineParams())
}
