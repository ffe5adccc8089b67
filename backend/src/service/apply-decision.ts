import type { Occurrence } from '../domain/occurrence'
import { earlierStateOf } from '../domain/undo'
import type { Deed } from '../repository/activity'
import { hasTaskEntry } from '../repository/ledger'
import { updateOccurrence } from '../repository/occurrences'
import { markProofDecided } from '../repository/proofs'
import { postEntry } from './ledger'
import { settleStreak } from './streaks'
import { recordActivity, type Change } from './transaction'

type Outcome = Pick<Occurrence, 'status'> & Partial<Occurrence>

/** Writes the decision, its ledger entry and its activity row. The caller settles the streak. */
export async function recordDecision(
  change: Change,
  occurrence: Occurrence,
  kind: Deed['kind'],
  outcome: Outcome,
): Promise<Occurrence> {
  const { id, childId, title, rewardCents } = occurrence
  const decidedBy = change.actor?.id ?? null
  const patch = { closedAt: null, ...outcome, decidedBy, decidedAt: change.now }
  await updateOccurrence(change, id, { ...patch, beforeDecision: earlierStateOf(occurrence) })
  if (occurrence.proofId) await markProofDecided(change, occurrence.proofId, change.now)

  const isApproval = outcome.status === 'approved'
  if (isApproval) {
    // After an undo the occurrence already has its one `task` entry.
    const type = (await hasTaskEntry(change, id)) ? 'adjustment' : 'task'
    await postEntry(change, { childId, type, amountCents: rewardCents, refId: id, note: title })
  }
  await recordActivity(change, {
    kind,
    childId,
    subject: title,
    amountCents: isApproval ? rewardCents : undefined,
  })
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
