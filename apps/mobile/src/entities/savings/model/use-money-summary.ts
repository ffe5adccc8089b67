import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export type EarnedWeek = Schemas['MoneySummary']['weeks'][number]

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
