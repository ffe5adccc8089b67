import { MEDIA_TYPES } from '@tidyjar/api/inputs/proof'
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { ofChild } from './children'
import { bytea, CASCADE, INSTANT, oneOf, SET_NULL } from './columns'
import { occurrences } from './occurrences'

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
    contentType: text().notNull(),
    storageKey: text().notNull(),
    wrappedKey: bytea().notNull(),
    /** A keyed hash of the file as it was sent. It matches only within one family. */
    contentHash: bytea().notNull(),
    sizeBytes: integer().notNull(),
    previewBytes: integer(),
    durationSec: integer(),
    uploadedAt: timestamp(INSTANT).notNull(),
    /** The last decision on it. Its occurrence forgets that when it is sent again or missed. */
    decidedAt: timestamp(INSTANT),
    /** When the sweep deletes it, unless it then waits for review. */
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ofChild('proofs_child', table),
    index('proofs_by_family').on(table.familyId, table.contentHash),
    index('proofs_by_child').on(table.childId, table.uploadedAt),
    index('proofs_by_occurrence').on(table.occurrenceId),
    index('proofs_expiring').on(table.expiresAt),
    oneOf('proofs_media_type', table.mediaType, MEDIA_TYPES),
  ],
)

/** The `contentHash` of each reviewed proof. It outlives the media, and is deleted with the child. */
export const proofHashes = pgTable(
  'proof_hashes',
  {
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    contentHash: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.familyId, table.contentHash, table.childId] }),
    ofChild('proof_hashes_child', table),
  ],
)

/**
 * Everything that may be in the media store. A row comes before the first byte is written and goes
 * after the last is removed. However a proof is deleted, its row here stays to tell the sweep.
 */
export const mediaFiles = pgTable(
  'media_files',
  {
    storageKey: text().primaryKey(),
    proofId: uuid().references(() => proofs.id, SET_NULL),
    /** Set while the upload may still be running. */
    heldUntil: timestamp(INSTANT),
  },
  (table) => [index('media_files_by_proof').on(table.proofId)],
)
