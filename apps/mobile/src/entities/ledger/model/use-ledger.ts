import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export type LedgerEntry = Schemas['LedgerEntry']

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
