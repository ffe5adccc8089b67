import { FlashList } from '@shopify/flash-list'
import type { Day } from '@tidyjar/dates'
import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat, type Format } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { useBottomSpace } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { useLedger, type LedgerEntry } from '../model/use-ledger'
import { EntryRow } from './entry-row'

// Holding the first entry in place would scroll the header away whenever that grows.
const FROM_THE_TOP = { disabled: true }

function withDayHeadings(entries: LedgerEntry[], format: Format): (Day | LedgerEntry)[] {
  let heading: Day | undefined
  return entries.flatMap((entry) => {
    const day = format.dayOf(entry.createdAt)
    if (day === heading) return [entry]
    heading = day
    return [day, entry]
  })
}

/** Scrolls by itself, so it belongs in a `Screen` with `scroll={false}`. */
export function LedgerList({ childId, header }: { childId: string; header: ReactNode }): ReactNode {
  const format = useFormat()
  const ledger = useLedger(childId)
  const rows = useMemo(() => withDayHeadings(ledger.data ?? [], format), [ledger.data, format])

  function handleEnd(): void {
    if (ledger.hasNextPage && !ledger.isFetching) void ledger.fetchNextPage()
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text role="heading" aria-level={2} variant="label" tone="soft" className="px-5 pt-3">
            {format.relativeDay(item)}
          </Text>
        ) : (
          <EntryRow entry={item} />
        )
      }
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: useBottomSpace() }}
      ListHeaderComponent={<View className="gap-3 px-5 pt-2 pb-1">{header}</View>}
      ListEmptyComponent={
        <QueryState query={ledger}>
          {() => (
            <EmptyState
              icon="wallet"
              title={t('ledger.empty.title')}
              message={t('ledger.empty.message')}
            />
          )}
        </QueryState>
      }
      ListFooterComponent={
        ledger.hasNextPage ? (
          <Button
            variant="plain"
            label={t(ledger.isPaused ? 'common.needsConnection' : 'ledger.loadOlder')}
            disabled={ledger.isPaused}
            loading={ledger.isFetchingNextPage}
            onPress={handleEnd}
          />
        ) : null
      }
      onEndReached={handleEnd}
    />
  )
}
