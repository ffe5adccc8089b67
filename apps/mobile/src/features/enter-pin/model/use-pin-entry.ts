import { FAILURES_PER_LOCK, PIN_LENGTH } from '@tidyjar/api'
import { useState } from 'react'
import { useLockMinutes, verifyPin } from '@/entities/session'
import type { SignIn } from '@/shared/api/session'
import { t } from '@/shared/i18n'
import { errorText, hasCode } from '@/shared/lib/error-text'

export type PinStatus = 'typing' | 'verifying' | 'failed' | 'locked'

interface PinEntryState {
  status: PinStatus
  digitCount: number
  errorMessage?: string
  /** `key` is a digit or `Backspace`. The last digit starts the verification. */
  pressKey: (key: string) => void
}

export function usePinEntry(
  { memberId, pinAttempts }: SignIn,
  onVerified: () => Promise<void>,
): PinEntryState {
  const [digits, setDigits] = useState('')
  const [requestError, setRequestError] = useState<string>()
  const lockMinutes = useLockMinutes(pinAttempts?.lockedUntil)
  const failureCount = pinAttempts?.failureCount ?? 0

  async function submitPin(pin: string): Promise<void> {
    try {
      if (await verifyPin(memberId, pin)) return await onVerified()
    } catch (error) {
      const isOffline = hasCode(error, 'UNREACHABLE')
      setRequestError(isOffline ? t('sharedDevice.pin.offline') : errorText(error))
    }
    setDigits('')
  }

  function pressKey(key: string): void {
    if (lockMinutes > 0 || digits.length === PIN_LENGTH) return
    const next = key === 'Backspace' ? digits.slice(0, -1) : digits + key
    setDigits(next)
    setRequestError(undefined)
    if (next.length === PIN_LENGTH) void submitPin(next)
  }

  function getFeedback(): Pick<PinEntryState, 'status' | 'errorMessage'> {
    if (lockMinutes > 0)
      return { status: 'locked', errorMessage: t('auth.join.locked', { count: lockMinutes }) }
    if (digits.length === PIN_LENGTH) return { status: 'verifying' }
    if (requestError) return { status: 'failed', errorMessage: requestError }
    if (failureCount === 0 || digits.length > 0) return { status: 'typing' }
    const count = FAILURES_PER_LOCK - failureCount
    return { status: 'failed', errorMessage: t('sharedDevice.pin.incorrect', { count }) }
  }

  return { ...getFeedback(), digitCount: digits.length, pressKey }
}
