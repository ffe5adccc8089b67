import { QueryClient, useQuery } from '@tanstack/react-query'
import { MINUTE_MS } from '@tidyjar/dates'
import { useState } from 'react'
import { currentMember } from '@/shared/api/session'
import { hasCode } from '@/shared/lib/error-text'
import { mediaLoader } from './media-loader'
import type { MediaSource } from './media-loader/types'

export type MediaGap = 'loading' | 'offline' | 'failed' | 'unsupported' | 'deleted'

export interface Media {
  /** What to show, or why there is nothing. */
  state: MediaSource | MediaGap
  reportFailure: () => void
  retry: () => void
}

// Apart from the app's cache, which is saved to disk and refetched after every change.
const mediaCache = new QueryClient()
mediaCache.mount()
mediaCache.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.state.data) mediaLoader.release?.(query.state.data)
})
currentMember.subscribe(() => mediaCache.clear())

export function useMedia(proofId: string, size: 'preview' | 'full'): Media {
  const path = size === 'preview' ? `/proofs/${proofId}/preview` : `/proofs/${proofId}`
  const [unshowable, setUnshowable] = useState<MediaSource>()
  const { data, error, isPaused, isFetching, refetch } = useQuery(
    {
      queryKey: [path],
      queryFn: ({ signal }) => mediaLoader.load(path, signal),
      staleTime: mediaLoader.freshMs,
      gcTime: size === 'preview' ? 5 * MINUTE_MS : 0,
      retry: false,
    },
    mediaCache,
  )

  function stateOf(): Media['state'] {
    if (data && data !== unshowable) return data
    if (isFetching) return 'loading'
    if (isPaused || hasCode(error, 'UNREACHABLE')) return 'offline'
    if (hasCode(error, 'NOT_FOUND')) return 'deleted'
    return error ? 'failed' : 'unsupported'
  }

  return {
    state: stateOf(),
    reportFailure: () => setUnshowable(data),
    retry(): void {
      if (data) mediaLoader.release?.(data)
      void refetch().then(() => setUnshowable(undefined))
    },
  }
}
