import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core'
import { bytea, CASCADE, CENTS, INSTANT } from './columns'
import { families } from './families'

/** The parts of a row's amount that are in the Save and Give jars. The remainder is in Spend. */
export const jarColumns = {
  saveCents: bigint(CENTS).notNull().default(0),
  giveCents: bigint(CENTS).notNull().default(0),
}

export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: integer().notNull().generatedAlwaysAsIdentity(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    displayName: bytea().notNull(),
    avatarColor: text().notNull(),
    pinHash: text(),
    balanceCents: bigint(CENTS).notNull().default(0),
    ...jarColumns,
    jarsEnabled: boolean().notNull().default(false),
    savePercent: integer().notNull().default(0),
    givePercent: integer().notNull().default(0),
    currentStreak: integer().notNull().default(0),
    bestStreak: integer().notNull().default(0),
    /** The first day of the current run that is still open. The streak counts up to it. */
    streakOpenDay: date(),
    active: boolean().notNull().default(true),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('children_in_family').on(table.familyId, table.id),
    check('children_jar_floor', sql`${table.saveCents} >= 0 and ${table.giveCents} >= 0`),
    check(
      'children_jars_disabled',
      sql`${table.jarsEnabled} or ${table.saveCents} + ${table.giveCents} = 0`,
    ),
    check(
      'children_jar_percentages',
      sql`${table.savePercent} >= 0 and ${table.givePercent} between 0 and 100 - ${table.savePercent}`,
    ),
    check('children_streaks', sql`${table.currentStreak} between 0 and ${table.bestStreak}`),
  ],
)

/** Ties a row to a child of the same family, and deletes it with that child. */
export function ofChild(
  name: string,
  table: { familyId: AnyPgColumn; childId: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.familyId, table.childId],
    foreignColumns: [children.familyId, children.id],
  }).onDelete('cascade')
}
