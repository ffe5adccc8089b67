import { dataOf, FAILURES_PER_LOCK, LOCK_MINUTES, type Schemas } from '@tidyjar/api'
import { after, MINUTE_MS } from '@tidyjar/dates'
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import { createMemberClient } from '@/shared/api/client'
import { serverNow } from '@/shared/api/server-clock'
import { getSignIn, updateMemberSignIn, type SignIn } from '@/shared/api/session'
import { hasCode } from '@/shared/lib/error-text'
import { refreshProfile } from './profiles'

/** No hash protects four digits from brute force. Secure storage does, as it does the tokens. */
export function digestPin({ pinVersion }: Schemas['DeviceProfile'], pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${pinVersion}:${pin}`)
}

function patchSignIn(memberId: string, patch: Partial<SignIn>): Promise<void> {
  return updateMemberSignIn(memberId, (stored) => ({ ...stored, ...patch }))
}

function recordFailure(memberId: string): Promise<void> {
  return updateMemberSignIn(memberId, (stored) => {
    const failureCount = (stored.pinAttempts?.failureCount ?? 0) + 1
    if (failureCount < FAILURES_PER_LOCK) return { ...stored, pinAttempts: { failureCount } }
    const lockedUntil = after(serverNow(), LOCK_MINUTES * MINUTE_MS).toISOString()
    return { ...stored, pinAttempts: { failureCount: 0, lockedUntil } }
  })
}

/** On success it stores the digest, with which later checks work offline. */
async function verifyOnServer(memberId: string, pin: string): Promise<boolean> {
  try {
    const profile = await dataOf(createMemberClient(memberId).POST('/auth/pin', { body: { pin } }))
    const pinDigest = await digestPin(profile, pin)
    await patchSignIn(memberId, { profile, pinDigest, pinAttempts: undefined })
    return true
  } catch (error) {
    if (hasCode(error, 'INVALID_PIN')) await recordFailure(memberId)
    else if (hasCode(error, 'PIN_LOCKED')) {
      const { lockedUntil } = error
      await patchSignIn(memberId, { pinAttempts: { failureCount: 0, lockedUntil } })
    } else throw error
    return false
  }
}

/**
 * Checks `pin` for `memberId` and persists the failure count. It is false during a lockout. It
 * rejects with `UNREACHABLE` if the device has no digest of the current PIN and is offline.
 */
export async function verifyPin(memberId: string, pin: string): Promise<boolean> {
  const { profile, pinDigest, pinAttempts } = getSignIn(memberId) ?? {}
  if (pinAttempts?.lockedUntil && serverNow() < new Date(pinAttempts.lockedUntil)) return false
  if (!profile || !pinDigest) return verifyOnServer(memberId, pin)

  if ((await digestPin(profile, pin)) === pinDigest) {
    await patchSignIn(memberId, { pinAttempts: undefined })
    return true
  }
  // Persisted before any request, so that killing the app can't discard the failure.
  await recordFailure(memberId)
  // A parent may have set a new PIN since the last poll.
  await refreshProfile(memberId)
  const hasNewPin = getSignIn(memberId)?.profile?.pinVersion !== profile.pinVersion
  return hasNewPin && verifyOnServer(memberId, pin)
}
