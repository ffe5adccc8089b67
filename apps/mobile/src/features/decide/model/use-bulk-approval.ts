import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { Occurrence } from '@/entities/occurrence'
import { sumRewardCents, useSendBulkApproval } from '@/entities/review'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { showError, showToast } from '@/shared/ui/toast'
import { useDecide } from './use-decide'

/** `approveAll` shows its outcome in a toast, and leaves a failure to the caller. */
export function useBulkApproval(): {
  approveAll: (occurrences: Occurrence[], praise?: string) => Promise<void>
  isPending: boolean
} {
  const format = useFormat()
  const { undo } = useDecide()
  const { mutateAsync, isPending } = useSendBulkApproval()

  /** Stops at the first failure, or when the parent chooses to keep a bonus. */
  async function undoAll(occurrences: Occurrence[]): Promise<void> {
    for (const occurrence of occurrences) {
      if (!(await undo(occurrence))) return
    }
  }

  async function approveAll(occurrences: Occurrence[], praise?: string): Promise<void> {
    const { approved, skipped } = await mutateAsync({ occurrences, praise })
    if (approved.length === 0) {
      showToast({ message: t('review.bulkOutcome.skipped'), icon: 'alert-circle' })
      return
    }
    void notificationAsync(NotificationFeedbackType.Success)
    showToast({
      message: t(
        skipped.length > 0 ? 'review.bulkOutcome.partial' : 'review.bulkOutcome.approved',
        {
          count: approved.length,
          amount: format.amount(sumRewardCents(approved)),
          skippedCount: skipped.length,
        },
      ),
      action: { label: t('review.undo'), onPress: () => void undoAll(approved).catch(showError) },
    })
  }

  return { approveAll, isPending }
}
