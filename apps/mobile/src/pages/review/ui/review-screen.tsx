import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useReviews } from '@/entities/review'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Chip } from '@/shared/ui/chip'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { ReviewQueue } from './review-queue'

export function ReviewScreen(): ReactNode {
  const reviews = useReviews()
  const isOnline = useOnline()
  const count = reviews.data?.total ?? 0
  return (
    <Screen
      wide
      scroll={false}
      title={t('common.tabs.review')}
      action={count > 0 && <Chip label={t('review.waiting', { count })} />}
    >
      {!isOnline && count > 0 && (
        <View className="px-5 py-1.5">
          <Banner tone="warning" icon="cloud-offline" message={t('review.needsConnection')} />
        </View>
      )}
      <QueryState query={reviews}>
        {({ items }) => (
          <ReviewQueue
            queue={items}
            onEndReached={() =>
              reviews.hasNextPage && void reviews.fetchNextPage({ cancelRefetch: false })
            }
          />
        )}
      </QueryState>
    </Screen>
  )
}
