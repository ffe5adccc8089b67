import { ASSIGNMENTS, PROOF_TYPES, TASK_ICONS } from '@tidyjar/api/inputs/task'
import { RECURRENCES } from '@tidyjar/dates'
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
import { ofChild } from './children'
import { bytea, CASCADE, CENTS, INSTANT, oneOf } from './columns'
import { families } from './families'

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    familyId: uuid()
      .notNull()
      .references(() => families.id, CASCADE),
    title: bytea().notNull(),
    notes: bytea(),
    icon: text({ enum: TASK_ICONS }).notNull(),
    rewardCents: bigint(CENTS).notNull(),
    assignment: text({ enum: ASSIGNMENTS }).notNull().default('each'),
    proofType: text({ enum: PROOF_TYPES }).notNull(),
    autoApprove: boolean().notNull().default(false),
    /** A sealed JSON array of strings; null if empty. */
    checklist: bytea(),
    recurrence: text({ enum: RECURRENCES }).notNull(),
    /** The day on which the task got this recurrence. */
    recurrenceSince: date().notNull(),
    weekdays: integer().array().notNull(),
    intervalWeeks: integer().notNull().default(1),
    monthDay: integer().notNull().default(1),
    dueTime: text(),
    startDate: date().notNull(),
    endDate: date(),
    allowEarly: boolean().notNull().default(false),
    quietDay: date(),
    archived: boolean().notNull(),
    /** Lets an index skip the archived and ended tasks that pile up over the years. */
    lastDay: date()
      .notNull()
      .generatedAlwaysAs(
        sql`case when archived then '-infinity'::date when recurrence = 'once' then start_date else coalesce(end_date, 'infinity'::date) end`,
      ),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('tasks_family').on(table.familyId, table.position),
    index('tasks_current').on(table.familyId, table.lastDay),
    oneOf('tasks_proof_type', table.proofType, PROOF_TYPES),
    oneOf('tasks_recurrence', table.recurrence, RECURRENCES),
    oneOf('tasks_assignment', table.assignment, ASSIGNMENTS),
    check('tasks_interval_weeks', sql`${table.intervalWeeks} >= 1`),
    check('tasks_month_day', sql`${table.monthDay} between 1 and 31`),
    check('tasks_auto_approve', sql`not ${table.autoApprove} or ${table.proofType} = 'none'`),
    check('tasks_reward', sql`${table.rewardCents} >= 0`),
    check('tasks_weekdays', sql`${table.weekdays} <@ '{1,2,3,4,5,6,7}'`),
    check('tasks_due_time', sql`${table.dueTime} ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'`),
  ],
)

export const taskChildren = pgTable(
  'task_children',
  {
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, CASCADE),
    familyId: uuid().notNull(),
    childId: uuid().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.childId] }),
    index('task_children_by_child').on(table.childId),
    ofChild('task_children_child', table),
  ],
)
