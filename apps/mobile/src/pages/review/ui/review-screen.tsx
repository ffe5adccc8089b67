import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useReviews } from '@/entities/review'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { useSelection } from '../model/use-selection'
import { ReviewQueue } from './review-queue'
import { SelectionBar } from './selection-bar'

export function ReviewScreen(): ReactNode {
  const reviews = useReviews()
  const isOnline = useOnline()
  const queue = reviews.data?.items ?? []
  const selection = useSelection(queue)

  // A repeated photo needs a look, so it starts unselected.
  const handleSelect = (): void => selection.select(queue.filter(({ samePhoto }) => !samePhoto))
  const action = selection.isActive ? (
    <Button variant="plain" label={t('common.cancel')} onPress={selection.close} />
  ) : (
    queue.length > 1 && (
      <Button variant="plain" label={t('review.selection.start')} onPress={handleSelect} />
    )
  )
  return (
    <Screen wide scroll={false} title={t('common.tabs.review')} action={action}>
      {!isOnline && queue.length > 0 && (
        <View className="px-5 py-1.5">
          <Banner tone="warning" icon="cloud-offline" message={t('review.needsConnection')} />
        </View>
      )}
      {selection.isActive && <SelectionBar queue={queue} selection={selection} />}
      <QueryState query={reviews}>
        {({ items }) => (
          <ReviewQueue
            queue={items}
            selection={selection}
            onEndReached={() =>
              reviews.hasNextPage && void reviews.fetchNextPage({ cancelRefetch: false })
            }
          />
        )}
      </QueryState>
    </Screen>
  )
}
