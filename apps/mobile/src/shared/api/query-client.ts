import { MutationCache, QueryClient } from '@tanstack/react-query'
import { ApiError } from '@tidyjar/api'
import { currentMember } from './session'

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTemporary,
    },
    // A parent's action fails at once offline. It must not wait and then happen unseen.
    mutations: { networkMode: 'always' },
  },
  // A screen holds one or two queries, so refetching all is cheap and can't miss one.
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
    onError: () => void queryClient.invalidateQueries(),
  }),
})

currentMember.subscribe(() => queryClient.clear())
