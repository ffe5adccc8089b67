import { useEffect, useState } from 'react'
import { clockDifferenceMs, serverNow } from '../api/server-clock'

/** The server's time, brought up to date at this interval. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const tick = (): void => setNow(serverNow())
    const timer = setInterval(tick, intervalMs)
    const unsubscribe = clockDifferenceMs.subscribe(tick)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [intervalMs])
  return now
}
