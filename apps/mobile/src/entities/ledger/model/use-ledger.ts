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

export function useMoneySummary(id: string): UseQueryResult<Schemas['MoneySummary']> {
  return useQuery({
    queryKey: ['money-summary', id],
    queryFn: () => dataOf(api.GET('/children/{id}/money', { params: { path: { id } } })),
  })
}
