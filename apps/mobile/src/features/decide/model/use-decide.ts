import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useFamily } from '@/entities/family'
import type { Occurrence } from '@/entities/occurrence'
import { useSendDecision, useSendUndo, type Decision } from '@/entities/review'
import { t } from '@/shared/i18n'
import { hasCode } from '@/shared/lib/error-text'
import { useFormat } from '@/shared/lib/format'
import { confirm } from '@/shared/ui/dialog'
import { showError, showToast } from '@/shared/ui/toast'

/** Both show their outcome in a toast, and leave a failure to the caller. */
export function useDecide(): {
  decide: (decision: Decision) => Promise<void>
  /** False if the parent chose to keep a bonus that the undo would take back. */
  undo: (occurrence: Occurrence) => Promise<boolean>
} {
  const { children } = useFamily()
  const format = useFormat()
  const sendDecision = useSendDecision().mutateAsync
  const sendUndo = useSendUndo().mutateAsync

  function outcomeText({ childId, status, rewardCents }: Occurrence): string {
    const name = children.find((child) => child.id === childId)?.displayName ?? ''
    if (status === 'rejected' || status === 'excused')
      return t(`review.outcome.${status}`, { name })
    const outcome = rewardCents > 0 ? 'paid' : 'approved'
    return t(`review.outcome.${outcome}`, { name, amount: format.amount(rewardCents) })
  }

  async function undo(occurrence: Occurrence): Promise<boolean> {
    try {
      await sendUndo({ occurrence, unlessBonusLost: true })
    } catch (error) {
      if (!hasCode(error, 'UNDO_TAKES_BONUS')) throw error
      const goesOn = await confirm({
        title: t('review.undoBonus.title'),
        message: error.message,
        label: t('review.undoBonus.confirm'),
        variant: 'danger',
      })
      if (!goesOn) return false
      await sendUndo({ occurrence, unlessBonusLost: false })
    }
    showToast({ message: t('review.outcome.undone'), icon: 'arrow-undo' })
    return true
  }

  async function decide(decision: Decision): Promise<void> {
    if (decision.action === 'approve' || decision.action === 'mark-done') {
      void notificationAsync(NotificationFeedbackType.Success)
    }
    const decided = await sendDecision(decision)
    showToast({
      message: outcomeText(decided),
      action: { label: t('review.undo'), onPress: () => void undo(decided).catch(showError) },
    })
  }

  return { decide, undo }
}
