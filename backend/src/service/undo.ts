import type { UndoInput } from '@tidyjar/api/inputs/decision'
import { amountText } from '@tidyjar/money'
import type { Occurrence } from '../domain/occurrence'
import { Refusal } from '../domain/refusal'
import { restore } from '../domain/undo'
import { readEarlierState, updateOccurrence } from '../repository/occurrences'
import type { ParentContext } from './access'
import { checkSubmissionSeen } from './decision-checks'
import { changeOccurrence } from './decisions'
import { postEntry } from './ledger'
import { settleStreaks } from './planning'
import { replanReopened, viewReopened } from './reopening'
import { settleStreak } from './streaks'
import { recordActivity } from './transaction'

export function undo(context: ParentContext, id: string, input: UndoInput): Promise<Occurrence> {
  return changeOccurrence(context, id, async (change, occurrence) => {
    const { childId, title, rewardCents } = occurrence
    checkSubmissionSeen(occurrence, input)
    const restored = restore(occurrence, await readEarlierState(change, id), change.now)
    if (input.decidedAt && input.decidedAt.getTime() !== occurrence.decidedAt?.getTime()) {
      throw new Refusal('conflict', 'review.errors.DECISION_REPLACED')
    }
    // A rejection that stands again can be undone in its turn.
    const beforeDecision = restored.status === 'rejected' ? { status: 'submitted' as const } : null
    await updateOccurrence(change, id, { ...restored, beforeDecision })
    const { childIds, revised } = await replanReopened(change, occurrence, restored.status)

    const amountCents = occurrence.status === 'approved' ? -rewardCents : undefined
    if (amountCents !== undefined) {
      await postEntry(change, { childId, type: 'adjustment', amountCents, refId: id, note: title })
    }
    await recordActivity(change, { kind: 'undone', childId, subject: title, amountCents })

    const { takenBackCents } = await settleStreak(change, childId, occurrence.dueDate, 'undo')
    // The refusal rolls all of this back, so the warning can't differ from what an undo does.
    if (takenBackCents > 0 && input.unlessBonusLost) {
      const amount = amountText(takenBackCents, change.family.currency, change.locale)
      throw new Refusal('conflict', 'review.errors.UNDO_TAKES_BONUS', { values: { amount } })
    }
    await settleStreaks(change, childIds, revised)
    return viewReopened(change, occurrence)
  })
}
