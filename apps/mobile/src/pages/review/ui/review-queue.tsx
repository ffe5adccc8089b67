import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { RejectSheet, useDecide } from '@/features/decide'
import { t } from '@/shared/i18n'
import { EmptyState } from '@/shared/ui/empty-state'
import { useBottomSpace } from '@/shared/ui/screen'
import { showError } from '@/shared/ui/toast'
import { useJustMoved } from '../model/use-just-moved'
import { ReviewCard } from './review-card'

const TWO_COLUMNS_FROM_PX = 768

export function ReviewQueue({
  queue,
  onEndReached,
}: {
  queue: Occurrence[]
  onEndReached: () => void
}): ReactNode {
  const { decide } = useDecide()
  const justMoved = useJustMoved(queue)
  const paddingBottom = useBottomSpace()
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM_PX ? 2 : 1
  const [rejecting, setRejecting] = useState<Occurrence | null>(null)

  const unlessJustMoved = (act: () => void) => (): void => {
    if (!justMoved) act()
  }
  return (
    <>
      {queue.length === 0 ? (
        <View className="flex-1 px-5" style={{ paddingBottom }}>
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('review.empty.title')}
            message={t('review.empty.message')}
            action={{
              label: t('review.empty.action'),
              variant: 'secondary',
              onPress: unlessJustMoved(() => router.navigate('/tasks')),
            }}
          />
        </View>
      ) : (
        <FlashList
          key={columns}
          data={queue}
          numColumns={columns}
          masonry={columns > 1}
          keyExtractor={({ id }) => id}
          getItemType={({ proofType }) => proofType}
          // An undone card returns at the top, and should come into view there.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 14, paddingBottom }}
          renderItem={({ item: occurrence }) => (
            <View className="p-1.5">
              <ReviewCard
                occurrence={occurrence}
                onApprove={unlessJustMoved(
                  () => void decide({ action: 'approve', occurrence }).catch(showError),
                )}
                onReject={unlessJustMoved(() => setRejecting(occurrence))}
              />
              {/* Keeps the stray tap from opening a picture, too. */}
              {justMoved && <View collapsable={false} className="absolute inset-0" />}
            </View>
          )}
          onEndReached={onEndReached}
        />
      )}
      {rejecting && <RejectSheet occurrence={rejecting} onClose={() => setRejecting(null)} />}
    </>
  )
}
