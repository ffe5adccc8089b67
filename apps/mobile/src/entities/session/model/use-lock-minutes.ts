import { MINUTE_MS } from '@tidyjar/dates'
import { useNow } from '@/shared/lib/use-now'

/** The minutes until `lockedUntil` by the server's clock, or 0 if there is no lockout. */
export function useLockMinutes(lockedUntil: string | null | undefined): number {
  const remainingMs = new Date(lockedUntil ?? 0).getTime() - useNow(1000).getTime()
  return remainingMs > 0 ? Math.max(1, Math.round(remainingMs / MINUTE_MS)) : 0
}
