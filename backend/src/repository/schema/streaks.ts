import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { DAY_STATES } from '../../domain/streak'
import { jarColumns, ofChild } from './children'
import { CASCADE, CENTS, INSTANT, oneOf } from './columns'
import { families } from './families'

export const streakRules = pgTable(
  'streak_rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    days: integer().notNull(),
    bonusCents: bigint(CENTS).notNull(),
    repeatable: boolean().notNull(),
    /** When the rule was made, or an edit last gave it new marks. */
    startedAt: timestamp(INSTANT).notNull(),
    /** The family's day at `startedAt`. */
    countsFrom: date().notNull(),
  },
  (table) => [
    index('streak_rules_family').on(table.familyId),
    check('streak_rules_positive', sql`${table.days} > 0 and ${table.bonusCents} > 0`),
  ],
)

/** The streak as it stood after each day, derived from occurrences. See `domain/streak.ts`. */
export const streakDays = pgTable(
  'streak_days',
  {
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    day: date().notNull(),
    state: text({ enum: DAY_STATES }).notNull(),
    runStart: date().notNull(),
    openDay: date(),
    length: integer().notNull(),
    best: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.childId, table.day] }),
    ofChild('streak_days_child', table),
    oneOf('streak_days_state', table.state, DAY_STATES),
  ],
)

/** The bonuses that stand. One that is taken back leaves this table, but not the ledger. */
export const paidBonuses = pgTable(
  'paid_bonuses',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the payments that share a `day`. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    ruleId: uuid().references(() => streakRules.id, CASCADE),
    /** When its rule was removed or started anew. It then only keeps its day from a second payment. */
    releasedAt: timestamp(INSTANT),
    day: date().notNull(),
    amountCents: bigint(CENTS).notNull(),
    ...jarColumns,
  },
  (table) => [
    ofChild('paid_bonuses_child', table),
    index('paid_bonuses_by_rule').on(table.ruleId, table.childId, table.day),
    index('paid_bonuses_by_child').on(table.childId, table.day),
    check(
      'paid_bonuses_released',
      sql`(${table.ruleId} is null) = (${table.releasedAt} is not null)`,
    ),
  ],
)

/** Bonuses that an undo took back. Earning one again repeats its split and deletes its row. */
export const revokedBonuses = pgTable(
  'revoked_bonuses',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    ruleId: uuid()
      .notNull()
      .references(() => streakRules.id, CASCADE),
    day: date().notNull(),
    amountCents: bigint(CENTS).notNull(),
    ...jarColumns,
  },
  (table) => [
    ofChild('revoked_bonuses_child', table),
    index('revoked_bonuses_by_rule').on(table.ruleId),
    index('revoked_bonuses_by_child').on(table.childId, table.day),
  ],
)
