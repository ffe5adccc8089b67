import { useEffect, useRef, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { queryClient } from '@/shared/api/query-client'
import { useOnline } from '@/shared/lib/use-online'
import { followEvents } from './follow-events'

let isStale = false
let isRefetching = false

/** Changes that arrive during one round of calls share the next. */
async function refetchOpenScreens(): Promise<void> {
  isStale = true
  if (isRefetching) return
  isRefetching = true
  while (isStale) {
    // A call that is already under way may have read its data before the change.
    isStale = queryClient.isFetching({ type: 'active' }) > 0
    await queryClient.invalidateQueries(undefined, { cancelRefetch: false })
  }
  isRefetching = false
}

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Keeps a member's open screens up to date, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  )
  const isListening = useOnline() && isInFront
  const hasPaused = useRef(false)
  useEffect(() => {
    if (isListening) return followEvents(refetchOpenScreens, hasPaused.current)
    hasPaused.current = true
    return undefined
  }, [isListening])
}
