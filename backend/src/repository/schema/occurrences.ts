import { OCCURRENCE_STATUSES } from '@tidyjar/api/inputs/occurrence'
import { ASSIGNMENTS, PROOF_TYPES } from '@tidyjar/api/inputs/task'
import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core'
import { EXCUSE_CAUSES, type EarlierState } from '../../domain/occurrence'
import { ofChild } from './children'
import { bytea, CASCADE, CENTS, INSTANT, oneOf, SET_NULL } from './columns'
import { proofs } from './proofs'
import { tasks } from './tasks'

export const occurrences = pgTable(
  'occurrences',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid().notNull(),
    /** Null for an extra job that no child has claimed. */
    childId: uuid(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, CASCADE),
    assignment: text({ enum: ASSIGNMENTS }).notNull().default('each'),
    claimedAt: timestamp(INSTANT),
    /** The turn was taken over from a paused sibling. */
    isSubstitute: boolean().notNull().default(false),
    dueDate: date().notNull(),
    /** How many days before `dueDate` it can be submitted. */
    earlyDays: integer().notNull().default(0),
    postponedAt: timestamp(INSTANT),
    dueTime: text(),
    title: bytea().notNull(),
    rewardCents: bigint(CENTS).notNull(),
    proofType: text({ enum: PROOF_TYPES }).notNull(),
    status: text({ enum: OCCURRENCE_STATUSES }).notNull().default('todo'),
    expiresAt: timestamp(INSTANT).notNull(),
    closedAt: timestamp(INSTANT),
    excuseCause: text({ enum: EXCUSE_CAUSES }),
    proofId: uuid().references((): AnyPgColumn => proofs.id, SET_NULL),
    submittedAt: timestamp(INSTANT),
    completedAt: timestamp(INSTANT),
    arrivedLate: boolean().notNull().default(false),
    samePhoto: boolean().notNull().default(false),
    takenBackAt: timestamp(INSTANT),
    rejectReason: bytea(),
    praise: bytea(),
    // No foreign key: the record of a decision outlives the account that made it.
    decidedBy: uuid(),
    decidedAt: timestamp(INSTANT),
    beforeDecision: jsonb().$type<EarlierState>(),
  },
  (table) => [
    ofChild('occurrences_child', table),
    // Exempts extra jobs: a child can claim one on a day for which an edit dropped their own row.
    uniqueIndex('occurrences_one_a_day').on(
      table.taskId,
      table.dueDate,
      sql`(case when assignment <> 'claim' then child_id end)`,
    ),
    index('occurrences_unclaimed')
      .on(table.familyId, table.dueDate)
      .where(sql`${table.childId} is null and ${table.status} = 'todo'`),
    index('occurrences_by_day').on(table.childId, table.dueDate, table.position),
    index('occurrences_by_submission').on(table.childId, table.submittedAt),
    index('occurrences_to_review')
      .on(table.familyId, table.submittedAt, table.position)
      .where(sql`${table.status} = 'submitted'`),
    index('occurrences_open')
      .on(table.familyId, table.dueDate)
      .where(sql`${table.status} in ('todo', 'rejected')`),
    index('occurrences_expiring')
      .on(table.expiresAt)
      .where(sql`${table.status} in ('todo', 'rejected')`),
    index('occurrences_praised')
      .on(table.childId, table.decidedAt)
      .where(sql`${table.praise} is not null`),
    index('occurrences_by_proof')
      .on(table.proofId)
      .where(sql`${table.proofId} is not null`),
    oneOf('occurrences_status', table.status, OCCURRENCE_STATUSES),
    oneOf('occurrences_proof_type', table.proofType, PROOF_TYPES),
    oneOf('occurrences_assignment', table.assignment, ASSIGNMENTS),
    check(
      'occurrences_claim',
      sql`(${table.childId} is null) = (${table.assignment} = 'claim' and ${table.claimedAt} is null)`,
    ),
    check('occurrences_reward', sql`${table.rewardCents} >= 0`),
    check(
      'occurrences_submitted',
      sql`${table.status} <> 'submitted' or ${table.submittedAt} is not null`,
    ),
    check(
      'occurrences_rejected',
      sql`${table.status} <> 'rejected' or ${table.rejectReason} is not null`,
    ),
    check(
      'occurrences_excused',
      sql`(${table.status} = 'excused') = (${table.excuseCause} is not null)`,
    ),
  ],
)
