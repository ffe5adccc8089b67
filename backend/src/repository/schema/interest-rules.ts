import { sql } from 'drizzle-orm'
import { bigint, check, index, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core'
import { paydayColumns } from './allowances'
import { ofChild } from './children'
import { CENTS } from './columns'

export const interestRules = pgTable(
  'interest_rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    rateBasisPoints: integer().notNull(),
    capCents: bigint(CENTS).notNull(),
    ...paydayColumns,
  },
  (table) => [
    ofChild('interest_rules_child', table),
    unique('interest_rules_one_per_child').on(table.familyId, table.childId),
    index('interest_rules_next_run').on(table.nextRunAt),
    check('interest_rules_terms', sql`${table.rateBasisPoints} > 0 and ${table.capCents} > 0`),
    check('interest_rules_next', sql`(${table.nextDay} is null) = (${table.nextRunAt} is null)`),
  ],
)
