import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { dataOf, isUnclaimed, type Schemas } from '@tidyjar/api'
import type { Day } from '@tidyjar/dates'
import { api } from '@/shared/api/client'

export type Occurrence = Schemas['Occurrence']

interface OccurrenceList {
  items: Occurrence[]
  pausedDays?: Day[]
}

async function fetchAllPages(
  id: string,
  query: { from?: Day; to?: Day; ahead?: 'true'; cursor?: string },
): Promise<OccurrenceList> {
  const { nextCursor: cursor, ...page } = await dataOf(
    api.GET('/children/{id}/occurrences', { params: { path: { id }, query } }),
  )
  if (!cursor) return page
  const rest = await fetchAllPages(id, { ...query, cursor })
  return { ...page, items: [...page.items, ...rest.items] }
}

/** The child's own occurrences by due date, both days included. Unclaimed jobs are left out. */
export function useOccurrences(childId: string, from: Day, to: Day): UseQueryResult<Occurrence[]> {
  return useQuery({
    queryKey: ['occurrences', childId, from, to],
    queryFn: async () =>
      (await fetchAllPages(childId, { from, to })).items.filter((item) => !isUnclaimed(item)),
  })
}

function useMyList<Selected>(
  childId: string,
  select: (list: OccurrenceList) => Selected,
): UseQueryResult<Selected> {
  return useQuery({
    queryKey: ['my-occurrences', childId],
    queryFn: () => fetchAllPages(childId, { ahead: 'true' }),
    select,
  })
}

/** Today's list and the days ahead, so that a device that stays offline has each day's tasks. */
export function useMyOccurrences(childId: string): UseQueryResult<Occurrence[]> {
  return useMyList(childId, (list) => list.items)
}

/** Shares its request with `useMyOccurrences`. */
export function useMyPausedDays(childId: string): Day[] {
  return useMyList(childId, (list) => list.pausedDays).data ?? []
}
