import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'
import { useIdsBeingDecided } from './use-decisions'

/** A submission leaves the queue and the badge as soon as it is decided, and returns if that fails. */
export function useReviews(): UseInfiniteQueryResult<
  Pick<Schemas['ReviewQueue'], 'items' | 'total'>
> {
  const leaving = useIdsBeingDecided()
  return useInfiniteQuery({
    queryKey: ['reviews'],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/reviews', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => {
      const loaded = pages.flatMap((page) => page.items)
      const items = loaded.filter(({ id }) => !leaving.includes(id))
      return { items, total: (pages[0]?.total ?? 0) - (loaded.length - items.length) }
    },
  })
}
