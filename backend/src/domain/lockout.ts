import { FAILURES_PER_LOCK, LOCK_MINUTES } from '@tidyjar/api'
import { after, MINUTE_MS } from '@tidyjar/dates'

const LOCK_MS = LOCK_MINUTES * MINUTE_MS

export interface Attempts {
  failedAttempts: number
  lockedUntil: Date | null
}

/** Every fifth failure locks entry. */
export function afterFailure(attempts: Attempts, now: Date): Attempts {
  const failedAttempts = attempts.failedAttempts + 1
  const locks = failedAttempts % FAILURES_PER_LOCK === 0
  return { failedAttempts, lockedUntil: locks ? after(now, LOCK_MS) : null }
}

/** When the longest of these locks ends, if any still holds. */
export function lockEnd(now: Date, ...counts: (Attempts | undefined)[]): Date | undefined {
  const end = Math.max(...counts.map((count) => count?.lockedUntil?.getTime() ?? 0))
  return end > now.getTime() ? new Date(end) : undefined
}
