import { rowsOf } from './export-rows'
import { activity } from './schema/activity'
import { allowances } from './schema/allowances'
import { children } from './schema/children'
import { goals } from './schema/goals'
import { interestRules } from './schema/interest-rules'
import { invites } from './schema/invites'
import { ledgerEntries } from './schema/ledger'
import { occurrences } from './schema/occurrences'
import { pauses } from './schema/pauses'
import { paymentHandles } from './schema/payment-handles'
import { payoutRequests } from './schema/payout-requests'
import { proofHashes, proofs } from './schema/proofs'
import { paidBonuses, revokedBonuses, streakDays, streakRules } from './schema/streaks'
import { taskChildren, tasks } from './schema/tasks'

/** Each becomes a list in the export. A test fails until a new table of family data is added here. */
export const EXPORTED_TABLES = {
  children: rowsOf(children, { order: [children.position] }),
  invites: rowsOf(invites),
  tasks: rowsOf(tasks, { order: [tasks.position], json: ['checklist'] }),
  taskChildren: rowsOf(taskChildren, { order: [taskChildren.childId] }),
  occurrences: rowsOf(occurrences, { order: [occurrences.childId, occurrences.dueDate] }),
  pauses: rowsOf(pauses),
  proofs: rowsOf(proofs, { order: [proofs.childId, proofs.uploadedAt] }),
  proofHashes: rowsOf(proofHashes),
  ledgerEntries: rowsOf(ledgerEntries, {
    order: [ledgerEntries.childId, ledgerEntries.createdAt, ledgerEntries.position],
  }),
  allowances: rowsOf(allowances),
  interestRules: rowsOf(interestRules),
  goals: rowsOf(goals, { order: [goals.childId, goals.sortOrder] }),
  payoutRequests: rowsOf(payoutRequests, {
    order: [payoutRequests.childId, payoutRequests.position],
  }),
  paymentHandles: rowsOf(paymentHandles, { json: ['handles'] }),
  streakRules: rowsOf(streakRules),
  streakDays: rowsOf(streakDays, { order: [streakDays.childId] }),
  paidBonuses: rowsOf(paidBonuses, { order: [paidBonuses.childId, paidBonuses.day] }),
  revokedBonuses: rowsOf(revokedBonuses, { order: [revokedBonuses.childId, revokedBonuses.day] }),
  activity: rowsOf(activity, { order: [activity.position] }),
}
