import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export type Streak = Schemas['Streak']
export type DayState = Streak['days'][number]['state']

export function useStreak(id: string): UseQueryResult<Streak> {
  return useQuery({
    queryKey: ['streak', id],
    queryFn: () => dataOf(api.GET('/children/{id}/streak', { params: { path: { id } } })),
  })
}
