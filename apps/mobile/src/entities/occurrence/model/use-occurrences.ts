import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { Day } from '@tidyjar/dates'
import { api } from '@/shared/api/client'

export type Occurrence = Schemas['Occurrence']

async function fetchAll(
  id: string,
  query: { from?: Day; to?: Day; ahead?: 'true'; cursor?: string },
): Promise<Occurrence[]> {
  const { items, nextCursor: cursor } = await dataOf(
    api.GET('/children/{id}/occurrences', { params: { path: { id }, query } }),
  )
  return cursor ? [...items, ...(await fetchAll(id, { ...query, cursor }))] : items
}

/** By due date, both days included. */
export function useOccurrences(childId: string, from: Day, to: Day): UseQueryResult<Occurrence[]> {
  return useQuery({
    queryKey: ['occurrences', childId, from, to],
    queryFn: () => fetchAll(childId, { from, to }),
  })
}

/** Today's list and the days ahead, so that a device that stays offline has each day's tasks. */
export function useMyOccurrences(childId: string): UseQueryResult<Occurrence[]> {
  return useQuery({
    queryKey: ['my-occurrences', childId],
    queryFn: () => fetchAll(childId, { ahead: 'true' }),
  })
}
