import { HOUR_MS } from '@tidyjar/dates'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { currentMember } from '@/shared/api/session'
import { secureStorage } from '@/shared/lib/secure-storage'

interface Attempt {
  /** A digest, because the attempt outlives a sign-out and a body can hold a note. */
  bodyDigest: string
  key: string
  sentAtMs: number
}

/**
 * Saves a request's `Idempotency-Key` before sending it. Until it succeeds, the same request gets
 * the same key, also after a restart. A form opened over an hour later gets a new one, since next
 * week's equal payout is another payout.
 */
export async function withSavedKey<Result>(
  body: object,
  formOpenedAtMs: number,
  send: (key: string) => Promise<Result>,
): Promise<Result> {
  const name = `unanswered-entry.${currentMember.get()?.memberId}`
  const bodyDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(body))
  const earlier = JSON.parse((await secureStorage.read(name)) ?? 'null') as Attempt | null
  const isRetry = earlier?.bodyDigest === bodyDigest && earlier.sentAtMs > formOpenedAtMs - HOUR_MS
  const attempt: Attempt = {
    bodyDigest,
    key: isRetry ? earlier.key : randomUUID(),
    sentAtMs: Date.now(),
  }
  await secureStorage.write(name, JSON.stringify(attempt))
  const result = await send(attempt.key)
  await secureStorage.write(name, null)
  return result
}
