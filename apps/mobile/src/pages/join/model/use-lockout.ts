import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'
import { useLockMinutes } from '@/entities/session'

const KEY = 'join-locked-until'

/** The server enforces the lock. This remembers it, so that a restart still explains it. */
export function useLockout(): { minutesLeft: number; lockUntil: (instant: string) => void } {
  const [lockedUntil, setLockedUntil] = useState<string | null>(null)
  useEffect(() => void AsyncStorage.getItem(KEY).then(setLockedUntil), [])
  return {
    minutesLeft: useLockMinutes(lockedUntil),
    lockUntil(instant): void {
      setLockedUntil(instant)
      void AsyncStorage.setItem(KEY, instant)
    },
  }
}
