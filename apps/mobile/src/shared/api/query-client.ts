import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query'
import { ApiError } from '@tidyjar/api'
import { DAY_MS } from '@tidyjar/dates'
import { currentMember } from './session'

/** How long an answer is kept for use offline. */
export const CACHE_MS = 14 * DAY_MS

/** Ends early if the connection drops, since the refetch then pauses and a Save would spin on. */
function refetchAll(): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = onlineManager.subscribe(() => resolve())
    void queryClient.invalidateQueries().then(stopWatching).then(resolve)
  })
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
      gcTime: CACHE_MS,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTemporary,
    },
    // A parent's action fails at once offline. It must not wait and then happen unseen.
    mutations: { networkMode: 'always' },
  },
  // A screen holds one or two queries, so refetching all is cheap and can't miss one.
  mutationCache: new MutationCache({
    onSuccess: refetchAll,
    onError: () => void queryClient.invalidateQueries(),
  }),
})

currentMember.subscribe(() => queryClient.clear())
