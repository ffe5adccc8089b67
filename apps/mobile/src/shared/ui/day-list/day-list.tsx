import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { Day } from '@tidyjar/dates'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { useFormat, type Format } from '../../lib/format'
import { Button } from '../button'
import { QueryState } from '../query-state'
import { useBottomSpace } from '../screen'
import { Text } from '../text'
import { VirtualList } from '../virtual-list'

interface Dated {
  id: string
  createdAt: string
}

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>
  header: ReactNode
  empty: ReactNode
  moreLabel: string
  renderItem: (item: Item) => ReactElement
}

function withDayHeadings<Item extends Dated>(items: Item[], format: Format): (Day | Item)[] {
  let heading: Day | undefined
  return items.flatMap((item) => {
    const day = format.dayOf(item.createdAt)
    if (day === heading) return [item]
    heading = day
    return [day, item]
  })
}

/** A paged history under day headings. It belongs in a `Screen` with `scroll={false}`. */
export function DayList<Item extends Dated>({
  query,
  header,
  empty,
  moreLabel,
  renderItem,
}: Props<Item>): ReactNode {
  const format = useFormat()
  const rows = useMemo(() => withDayHeadings(query.data ?? [], format), [query.data, format])

  function handleEnd(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text role="heading" aria-level={2} variant="label" tone="soft" className="px-5 pt-3">
            {format.relativeDay(item)}
          </Text>
        ) : (
          renderItem(item)
        )
      }
      contentContainerStyle={{ paddingBottom: useBottomSpace() }}
      ListHeaderComponent={<View className="gap-3 px-5 pt-2 pb-1">{header}</View>}
      ListEmptyComponent={
        <View className="px-5">
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="plain"
            label={query.isPaused ? t('common.needsConnection') : moreLabel}
            disabled={query.isPaused}
            loading={query.isFetchingNextPage}
            onPress={handleEnd}
          />
        ) : null
      }
      onEndReached={handleEnd}
    />
  )
}
