import { MAX_BULK_APPROVALS } from '@tidyjar/api/inputs/decision'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { sumRewardCents } from '@/entities/review'
import { ApproveButtons, PraiseSheet, useBulkApproval } from '@/features/decide'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { LiveText } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'
import type { Selection } from '../model/use-selection'

interface Props {
  queue: Occurrence[]
  selection: Selection
}

/** Above the list, because an earlier approval's toast and its Undo would cover it at the bottom. */
export function SelectionBar({ queue, selection }: Props): ReactNode {
  const format = useFormat()
  const isOnline = useOnline()
  const { approveAll, isPending } = useBulkApproval()
  const [isPraising, setIsPraising] = useState(false)

  const { selected } = selection
  const count = selected.length
  const isOverLimit = count > MAX_BULK_APPROVALS
  const isAllSelected = count >= Math.min(queue.length, MAX_BULK_APPROVALS)
  const amount = format.amount(sumRewardCents(selected))
  const summary = t('review.selection.summary', { count, amount })

  function approveSelected(praise?: string): Promise<void> {
    return approveAll(selected, praise).then(selection.close)
  }

  return (
    <View className="gap-1 px-5 pb-2">
      <View className="flex-row items-center justify-between gap-2">
        <LiveText variant="strong" className="shrink">
          {summary}
        </LiveText>
        <Button
          variant="plain"
          label={t(isAllSelected ? 'review.selection.none' : 'review.selection.all')}
          onPress={() => selection.select(isAllSelected ? [] : queue)}
        />
      </View>
      <View className="flex-row">
        <ApproveButtons
          label={t('review.selection.approve', { count })}
          disabled={!isOnline || count === 0 || isOverLimit}
          loading={isPending}
          onApprove={() => void approveSelected().catch(showError)}
          onPraise={() => setIsPraising(true)}
        />
      </View>
      {isOverLimit && (
        <Banner
          tone="warning"
          message={t('review.selection.limit', { limit: MAX_BULK_APPROVALS })}
        />
      )}
      {isPraising && (
        <PraiseSheet
          caption={summary}
          onApprove={approveSelected}
          onClose={() => setIsPraising(false)}
        />
      )}
    </View>
  )
}
