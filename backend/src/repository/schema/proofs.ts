import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { bytea, CASCADE, INSTANT, oneOf } from './columns'
import { occurrences } from './occurrences'

const MEDIA_TYPES = ['photo', 'video'] as const

export const proofs = pgTable(
  'proofs',
  {
    id: uuid().primaryKey().defaultRandom(),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    occurrenceId: uuid()
      .notNull()
      .references(() => occurrences.id, CASCADE),
    mediaType: text({ enum: MEDIA_TYPES }).notNull(),
    storageKey: text().notNull(),
    wrappedKey: bytea().notNull(),
    sizeBytes: integer().notNull(),
    durationSec: integer(),
    uploadedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ofChild('proofs_child', table),
    index('proofs_by_occurrence').on(table.occurrenceId),
    oneOf('proofs_media_type', table.mediaType, MEDIA_TYPES),
  ],
)
