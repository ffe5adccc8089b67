import { secretMatches } from '../crypto/secrets'
import { afterFailure, lockEnd, type Attempts } from '../domain/lockout'
import { notFound, Refusal } from '../domain/refusal'
import {
  findProfile,
  lockPinAttempts,
  resetPinAttempts,
  savePinAttempts,
  type ProfileRecord,
} from '../repository/devices'
import type { ChildContext } from './access'
import type { Context } from './context'
import { transact } from './transaction'

/** What a device stores about a child to offer them in its profile picker. */
export interface DeviceProfile extends Omit<ProfileRecord, 'pinHash'> {
  pinVersion: string | null
}

/** `pinVersion` is a keyed hash of `pinHash`: it changes with the PIN and reveals nothing of it. */
export function toDeviceProfile(
  { keys }: Context,
  { displayName, avatarColor, pinHash }: ProfileRecord,
): DeviceProfile {
  const pinVersion = pinHash && keys.hash('pin-version', pinHash).toString('base64url')
  return { displayName, avatarColor, pinVersion }
}

export async function viewDeviceProfile(context: ChildContext): Promise<DeviceProfile> {
  return toDeviceProfile(context, (await findProfile(context, context.actor.id)) ?? notFound())
}

async function attemptPin(context: ChildContext, pin: string): Promise<DeviceProfile | Attempts> {
  const { actor, now } = context
  const previous = (await lockPinAttempts(context, actor.sessionId)) ?? notFound()
  if (lockEnd(now, previous)) return previous

  const profile = (await findProfile(context, actor.id)) ?? notFound()
  if (!profile.pinHash) throw new Refusal('conflict', 'sharedDevice.errors.PIN_NOT_SET')
  if (await secretMatches(profile.pinHash, pin)) {
    await resetPinAttempts(context, actor.id)
    return toDeviceProfile(context, profile)
  }
  const attempts = afterFailure(previous, now)
  await savePinAttempts(context, actor.sessionId, attempts)
  return attempts
}

export async function verifyPin(context: ChildContext, pin: string): Promise<DeviceProfile> {
  const result = await transact(context, (inner) => attemptPin(inner, pin))
  if ('pinVersion' in result) return result
  // Thrown after the commit, so that the failure count is persisted.
  const lockedUntil = lockEnd(context.now, result)
  throw lockedUntil
    ? new Refusal('throttled', 'sharedDevice.errors.PIN_LOCKED', { lockedUntil })
    : new Refusal('invalid', 'auth.errors.INVALID_PIN', { field: 'pin' })
}
