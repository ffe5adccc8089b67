import type { Occurrence } from '../domain/occurrence'
import { earlierStateOf } from '../domain/undo'
import type { Deed } from '../repository/activity'
import { hasTaskEntry } from '../repository/ledger'
import { updateOccurrence } from '../repository/occurrences'
import { markProofDecided } from '../repository/proofs'
import { postEntry } from './ledger'
import { settleStreak } from './streaks'
import { awaitAll, recordActivity, type Change } from './transaction'

type Outcome = Pick<Occurrence, 'status'> & Partial<Occurrence>

async function payReward(change: Change, occurrence: Occurrence): Promise<void> {
  const { id, childId, title, rewardCents } = occurrence
  // After an undo the occurrence already has its one `task` entry.
  const type = (await hasTaskEntry(change, id)) ? 'adjustment' : 'task'
  await postEntry(change, { childId, type, amountCents: rewardCents, refId: id, note: title })
}

/** Writes the decision, its ledger entry and its activity row. The caller settles the streak. */
export async function recordDecision(
  change: Change,
  occurrence: Occurrence,
  kind: Deed['kind'],
  outcome: Outcome,
): Promise<Occurrence> {
  const { id, childId, title, rewardCents, proofId } = occurrence
  const decidedBy = change.actor?.id ?? null
  const patch = { closedAt: null, ...outcome, decidedBy, decidedAt: change.now }
  const isApproval = outcome.status === 'approved'
  const amountCents = isApproval ? rewardCents : undefined
  await awaitAll([
    updateOccurrence(change, id, { ...patch, beforeDecision: earlierStateOf(occurrence) }),
    proofId && markProofDecided(change, proofId, change.now),
    recordActivity(change, { kind, childId, subject: title, amountCents }),
    isApproval && payReward(change, occurrence),
  ])
  return { ...occurrence, ...patch }
}

/** Records one decision and settles the child's streak. */
export async function applyDecision(
  change: Change,
  occurrence: Occurrence,
  kind: Deed['kind'],
  outcome: Outcome,
): Promise<Occurrence> {
  const decided = await recordDecision(change, occurrence, kind, outcome)
  await settleStreak(change, occurrence.childId, occurrence.dueDate)
  return decided
}
