import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export function useReviews(): UseInfiniteQueryResult<
  Pick<Schemas['ReviewQueue'], 'items' | 'total'>
> {
  return useInfiniteQuery({
    queryKey: ['reviews'],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/reviews', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      total: pages[0]?.total ?? 0,
    }),
  })
}
