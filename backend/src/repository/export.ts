import { rowsOf } from './export-rows'
import { activity } from './schema/activity'
import { allowances } from './schema/allowances'
import { children } from './schema/children'
import { invites } from './schema/invites'
import { ledgerEntries } from './schema/ledger'
import { occurrences } from './schema/occurrences'
import { paymentHandles } from './schema/payment-handles'
import { proofs } from './schema/proofs'
import { paidBonuses, streakDays, streakRules } from './schema/streaks'
import { taskChildren, tasks } from './schema/tasks'

/** Each becomes a list in the export. A test fails until a new table of family data is added here. */
export const EXPORTED_TABLES = {
  children: rowsOf(children, { order: [children.position] }),
  invites: rowsOf(invites),
  tasks: rowsOf(tasks, { order: [tasks.position] }),
  taskChildren: rowsOf(taskChildren, { order: [taskChildren.childId] }),
  occurrences: rowsOf(occurrences, { order: [occurrences.childId, occurrences.dueDate] }),
  proofs: rowsOf(proofs, { order: [proofs.childId, proofs.uploadedAt] }),
  ledgerEntries: rowsOf(ledgerEntries, {
    order: [ledgerEntries.childId, ledgerEntries.createdAt, ledgerEntries.position],
  }),
  allowances: rowsOf(allowances),
  paymentHandles: rowsOf(paymentHandles, { json: ['handles'] }),
  streakRules: rowsOf(streakRules),
  streakDays: rowsOf(streakDays, { order: [streakDays.childId] }),
  paidBonuses: rowsOf(paidBonuses, { order: [paidBonuses.childId, paidBonuses.day] }),
  activity: rowsOf(activity, { order: [activity.position] }),
}
