import AsyncStorage from '@react-native-async-storage/async-storage'
import { MINUTE_MS } from '@tidyjar/dates'
import { useEffect, useState } from 'react'
import { useNow } from '@/shared/lib/use-now'

const KEY = 'join-locked-until'

/** The server enforces the lock. This remembers it, so that a restart still explains it. */
export function useLockout(): { minutesLeft: number; lockUntil: (instant: string) => void } {
  const [lockedUntil, setLockedUntil] = useState<string | null>(null)
  const leftMs = new Date(lockedUntil ?? 0).getTime() - useNow(1000).getTime()
  useEffect(() => void AsyncStorage.getItem(KEY).then(setLockedUntil), [])
  return {
    minutesLeft: leftMs > 0 ? Math.max(1, Math.round(leftMs / MINUTE_MS)) : 0,
    lockUntil(instant): void {
      setLockedUntil(instant)
      void AsyncStorage.setItem(KEY, instant)
    },
  }
}
