import {
  listBonusAccounts,
  listLostBonuses,
  reassignBonus,
  settleBonusesAfterUndo,
} from './bonuses'
import { addDays, DAY_MS, findDayEnd } from './calendar'
import { checkMinimumBalance, negateSplit, postEntry, splitEarning } from './ledger'
import { isUnfinished, reopenOccurrence } from './deadlines'
import { refuseUnless, type Family, type Occurrence, type OccurrenceState } from './state'

const UNDO_WINDOW_MS = 7 * DAY_MS

export function checkExists(family: Family, occurrence: Occurrence): void {
  refuseUnless(family.occurrences.includes(occurrence), 'removed from the plan')
}

function recordDecision(family: Family, occurrence: Occurrence, outcome: OccurrenceState): void {
  const previousState = occurrence.state
  const decision = { decidedAt: family.now, previousState }
  occurrence.state = { ...outcome, submittedAt: previousState.submittedAt, decision }
}

export function payReward(family: Family, occurrence: Occurrence): void {
  const { rewardCents: amountCents, rewards = [] } = occurrence
  const child = occurrence.child!
  const previous = rewards.findLast(
    (reward) => reward.childId === child.id && reward.amountCents > 0,
  )
  const split =
    previous?.amountCents === amountCents ? previous.split : splitEarning(child, amountCents)
  const type = rewards.length > 0 ? 'adjustment' : 'task'
  const entry = postEntry(child, type, amountCents, split, family.now)
  occurrence.rewards = [...rewards, { childId: child.id, amountCents, split: entry }]
  recordDecision(family, occurrence, { status: 'approved' })
}

export function isAwaitingReview({ state }: Occurrence, submittedAt: number): boolean {
  return state.status === 'submitted' && state.submittedAt === submittedAt
}

export function approveSubmission(
  family: Family,
  occurrence: Occurrence,
  submittedAt: number,
): void {
  if (occurrence.state.status === 'approved') return
  refuseUnless(isAwaitingReview(occurrence, submittedAt), 'decided or replaced')
  payReward(family, occurrence)
}

export function rejectSubmission(
  family: Family,
  occurrence: Occurrence,
  submittedAt: number,
): void {
  refuseUnless(isAwaitingReview(occurrence, submittedAt), 'decided or replaced')
  const retryDeadline = findDayEnd(addDays(family.today, 1), family.timeZone)
  occurrence.expiresAt = Math.max(occurrence.expiresAt, retryDeadline)
  recordDecision(family, occurrence, { status: 'rejected' })
}

function checkUnfinished(family: Family, occurrence: Occurrence): void {
  checkExists(family, occurrence)
  refuseUnless(occurrence.child, 'unclaimed job')
  refuseUnless(isUnfinished(occurrence), 'not unfinished')
}

export function markDone(family: Family, occurrence: Occurrence): void {
  checkUnfinished(family, occurrence)
  payReward(family, occurrence)
}

export function excuseOccurrence(family: Family, occurrence: Occurrence): void {
  checkUnfinished(family, occurrence)
  const closedAt = family.now
  recordDecision(family, occurrence, { status: 'excused', excuseCause: 'parent', closedAt })
}

/** Restores the state before the decision, and returns the bonuses that the child loses by that. */
function restorePreviousState(family: Family, occurrence: Occurrence) {
  const child = occurrence.child!
  const previousAccounts = listBonusAccounts(family, child)
  reopenOccurrence(family, occurrence, occurrence.state.decision!.previousState)
  return listLostBonuses(family, child, previousAccounts).filter(
    (bonus) => !reassignBonus(family, bonus),
  )
}

export function undoDecision(
  family: Family,
  occurrence: Occurrence,
  { decidedAt, unlessBonusLost }: { decidedAt: number; unlessBonusLost: boolean },
): void {
  const { child, state, rewardCents, rewards } = occurrence
  checkExists(family, occurrence)
  refuseUnless(state.decision?.decidedAt === decidedAt, 'decision replaced')
  refuseUnless(family.now - decidedAt <= UNDO_WINDOW_MS, 'older than 7 days')

  // A refusal must change nothing, so the cost is first computed on a copy.
  const copy = structuredClone({ family, occurrence })
  const lostBonusCents = restorePreviousState(copy.family, copy.occurrence).reduce(
    (sum, bonus) => sum + bonus.amountCents,
    0,
  )
  const wasApproved = state.status === 'approved'
  refuseUnless(!unlessBonusLost || lostBonusCents === 0, 'revokes a bonus')
  checkMinimumBalance(child!, -lostBonusCents - (wasApproved ? rewardCents : 0))

  if (wasApproved)
    postEntry(child!, 'adjustment', -rewardCents, negateSplit(rewards!.at(-1)!.split), family.now)
  settleBonusesAfterUndo(family, child!, restorePreviousState(family, occurrence))
}
