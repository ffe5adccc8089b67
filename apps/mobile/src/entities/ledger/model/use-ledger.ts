import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export type LedgerEntry = Schemas['LedgerEntry']
export type EarnedWeek = Schemas['MoneySummary']['weeks'][number]

function allEntries({ pages }: InfiniteData<Schemas['Ledger']>): LedgerEntry[] {
  return pages.flatMap((page) => page.items)
}

export function useLedger(id: string): UseInfiniteQueryResult<LedgerEntry[]> {
  return useInfiniteQuery({
    queryKey: ['ledger', id],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/children/{id}/ledger', { params: { path: { id }, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allEntries,
  })
}

/** With `enabled` false, it only observes the cache until `refetch` is called. */
export function useMoneySummary(
  id: string,
  { enabled = true } = {},
): UseQueryResult<Schemas['MoneySummary']> {
  return useQuery({
    enabled,
    queryKey: ['money-summary', id],
    queryFn: () => dataOf(api.GET('/children/{id}/money', { params: { path: { id } } })),
  })
}
