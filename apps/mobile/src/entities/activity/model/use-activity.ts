import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export type Activity = Schemas['Activity']

/** Newest first: the whole family's, or what concerns one child. */
export function useActivity(childId?: string): UseInfiniteQueryResult<Activity[]> {
  return useInfiniteQuery({
    queryKey: ['activity', childId],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/activity', { params: { query: { childId, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  })
}
