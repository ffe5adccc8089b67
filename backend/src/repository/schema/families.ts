import type { Language } from '@tidyjar/i18n'
import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core'
import { bytea, CASCADE, INSTANT, SET_NULL } from './columns'

export const families = pgTable(
  'families',
  {
    id: uuid().primaryKey().defaultRandom(),
    wrappedKey: bytea().notNull(),
    name: bytea().notNull(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    ownerParentId: uuid()
      .notNull()
      .references((): AnyPgColumn => parents.id),
    mediaRetentionDays: integer().notNull().default(30),
    consentedAt: timestamp(INSTANT),
    consentedBy: uuid().references((): AnyPgColumn => parents.id, SET_NULL),
    noticeVersion: integer(),
    /** The midnight at which the sweep next starts a day for this family. */
    nextDayAt: timestamp(INSTANT).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('families_next_day').on(table.nextDayAt),
    check('families_currency', sql`${table.currency} ~ '^[A-Z]{3}$'`),
    check('families_retention', sql`${table.mediaRetentionDays} in (7, 30, 90)`),
    check(
      'families_consent',
      sql`(${table.consentedAt} is null) = (${table.noticeVersion} is null)`,
    ),
  ],
)

export const parents = pgTable(
  'parents',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid().references(() => families.id, SET_NULL),
    emailHash: bytea().notNull().unique('parents_email'),
    email: bytea().notNull(),
    displayName: bytea().notNull(),
    passwordHash: text().notNull(),
    language: text().$type<Language>().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('parents_family').on(table.familyId)],
)

export const consentCodes = pgTable('consent_codes', {
  familyId: uuid()
    .primaryKey()
    .references(() => families.id, CASCADE),
  codeHash: bytea().notNull(),
  failedAttempts: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
})
