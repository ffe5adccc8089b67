import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { PraiseSheet, RejectSheet, useDecide } from '@/features/decide'
import { t } from '@/shared/i18n'
import { useStableCallback } from '@/shared/lib/use-stable-callback'
import { EmptyState } from '@/shared/ui/empty-state'
import { useBottomSpace } from '@/shared/ui/screen'
import { VirtualList } from '@/shared/ui/virtual-list'
import { showError } from '@/shared/ui/toast'
import { PayoutRequests, usePendingRequests } from '@/widgets/payout-requests'
import { useJustMoved } from '../model/use-just-moved'
import type { Selection } from '../model/use-selection'
import { ReviewCard, type ReviewAction } from './review-card'
import { SelectableCard } from './selectable-card'

const TWO_COLUMNS_FROM_PX = 768

export function ReviewQueue({
  queue,
  selection,
  onEndReached,
}: {
  queue: Occurrence[]
  selection: Selection
  onEndReached: () => void
}): ReactNode {
  const { decide } = useDecide()
  const justMoved = useJustMoved(queue)
  const hasPayoutRequests = usePendingRequests().length > 0
  const paddingBottom = useBottomSpace()
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM_PX ? 2 : 1
  const [rejecting, setRejecting] = useState<Occurrence | null>(null)
  const [praising, setPraising] = useState<Occurrence | null>(null)

  const handleAction = useStableCallback((action: ReviewAction, occurrence: Occurrence) => {
    if (justMoved) return
    if (action === 'reject') setRejecting(occurrence)
    else if (action === 'praise') setPraising(occurrence)
    else decide({ action, occurrence }).catch(showError)
  })

  function handleShowTasks(): void {
    if (!justMoved) router.navigate('/tasks')
  }

  const emptyState = (
    <View className="pt-24">
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('review.empty.title')}
        message={t('review.empty.message')}
        action={{
          label: t('review.empty.action'),
          variant: 'secondary',
          onPress: handleShowTasks,
        }}
      />
    </View>
  )
  return (
    <>
      <VirtualList
        key={`${columns} ${selection.isActive}`}
        data={queue}
        numColumns={columns}
        masonry={columns > 1}
        keyExtractor={({ id }) => id}
        getItemType={({ proofType }) => proofType}
        contentContainerStyle={{ paddingHorizontal: 14, paddingBottom }}
        renderItem={({ item: occurrence }) => (
          <View className="p-1.5">
            {selection.isActive ? (
              <SelectableCard
                occurrence={occurrence}
                checked={selection.selected.includes(occurrence)}
                onToggle={() => selection.toggle(occurrence)}
              />
            ) : (
              <ReviewCard occurrence={occurrence} onAction={handleAction} />
            )}
            {/* Keeps the stray tap from opening a picture, too. */}
            {justMoved && <View collapsable={false} className="absolute inset-0" />}
          </View>
        )}
        ListHeaderComponent={selection.isActive ? null : <PayoutRequests className="p-1.5" />}
        ListEmptyComponent={hasPayoutRequests ? null : emptyState}
        onEndReached={onEndReached}
      />
      {rejecting && <RejectSheet occurrence={rejecting} onClose={() => setRejecting(null)} />}
      {praising && (
        <PraiseSheet
          caption={praising.title}
          onApprove={(praise) => decide({ action: 'approve', occurrence: praising, praise })}
          onClose={() => setPraising(null)}
        />
      )}
    </>
  )
}
