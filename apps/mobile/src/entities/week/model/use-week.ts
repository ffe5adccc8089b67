import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { Day } from '@tidyjar/dates'
import { api } from '@/shared/api/client'

export type Week = Schemas['Week']
export type WeekCell = Week['rows'][number]['cells'][number]

/** Each child's occurrence counts by status, for each day of the week that contains `day`. */
export function useWeek(day: Day): UseQueryResult<Week> {
  return useQuery({
    queryKey: ['week', day],
    queryFn: () => dataOf(api.GET('/week', { params: { query: { day } } })),
  })
}
