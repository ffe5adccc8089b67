import type { JoinInput } from '@tidyjar/api/inputs/auth'
import { secretMatches } from '../crypto/secrets'
import { afterFailure, lockEnd, type Attempts } from '../domain/lockout'
import { Refusal } from '../domain/refusal'
import type { ChildRecord } from '../repository/children'
import {
  deleteDeviceAttempts,
  deleteJoinCode,
  findJoinCode,
  lockDeviceAttempts,
  saveDeviceAttempts,
  updateJoinCode,
} from '../repository/join-codes'
import { listParents } from '../repository/parents'
import type { Context } from './context'
import { toDeviceProfile, type DeviceProfile } from './device-profile'
import { mailParent } from './mail'
import { startSession, type SignIn } from './sessions'
import { changeFamily, recordActivity, touchChild, transact, type Change } from './transaction'

const WRONG_PINS_PER_CODE = 15

type JoinResult = SignIn & { profile: DeviceProfile }

function lockedOut(now: Date, ...counts: (Attempts | undefined)[]): Refusal | undefined {
  const lockedUntil = lockEnd(now, ...counts)
  return lockedUntil && new Refusal('throttled', 'auth.errors.JOIN_LOCKED', { lockedUntil })
}

async function countFailure(
  context: Context,
  deviceId: string,
  cause: 'INVALID_CODE' | 'CODE_EXPIRED' | 'INVALID_PIN',
  onCode?: Attempts,
): Promise<Refusal> {
  const earlier = await lockDeviceAttempts(context, deviceId, context.now)
  const attempts = lockEnd(context.now, earlier) ? earlier : afterFailure(earlier, context.now)
  await saveDeviceAttempts(context, deviceId, attempts)
  const field = cause === 'INVALID_PIN' ? 'pin' : 'code'
  return (
    lockedOut(context.now, attempts, onCode) ??
    new Refusal('invalid', `auth.errors.${cause}`, { field })
  )
}

async function announceDevice(change: Change, child: ChildRecord): Promise<void> {
  await recordActivity(change, { kind: 'deviceJoined', childId: child.id })
  for (const parent of await listParents(change)) {
    const names = { parent: parent.displayName, child: child.displayName }
    await mailParent(
      change,
      parent,
      (t) => ({
        subject: t('auth.mail.deviceJoined.subject'),
        text: t('auth.mail.deviceJoined.text', names),
      }),
      { familyId: change.familyId, childId: child.id },
    )
  }
}

async function redeemCode(
  change: Change,
  { code, pin, deviceId, deviceKind, shared }: JoinInput,
): Promise<JoinResult | Refusal> {
  // Read again, now under the family's lock.
  const joinCode = await findJoinCode(change, code)
  const lock = lockedOut(
    change.now,
    await lockDeviceAttempts(change, deviceId, change.now),
    joinCode,
  )
  if (lock) return lock
  if (!joinCode || (joinCode.deviceId ?? deviceId) !== deviceId)
    return countFailure(change, deviceId, 'INVALID_CODE')
  if (joinCode.expiresAt <= change.now) return countFailure(change, deviceId, 'CODE_EXPIRED')

  const child = await touchChild(change, joinCode.childId)
  if (shared && !child.pinHash) return new Refusal('conflict', 'sharedDevice.errors.PIN_NOT_SET')
  if (child.pinHash) {
    if (!pin) return new Refusal('invalid', 'auth.errors.PIN_REQUIRED', { field: 'pin' })
    if (!(await secretMatches(child.pinHash, pin))) {
      const attempts = afterFailure(joinCode, change.now)
      if (attempts.failedAttempts >= WRONG_PINS_PER_CODE) await deleteJoinCode(change, child.id)
      else await updateJoinCode(change, child.id, attempts)
      return countFailure(change, deviceId, 'INVALID_PIN', attempts)
    }
  }

  await deleteDeviceAttempts(change, deviceId)
  await updateJoinCode(change, child.id, { deviceId })
  if (!joinCode.deviceId) await announceDevice(change, child)
  const signIn = await startSession(change, { childId: child.id, deviceId, deviceKind })
  return { ...signIn, profile: toDeviceProfile(change, child) }
}

export async function joinFamily(context: Context, input: JoinInput): Promise<JoinResult> {
  const joinCode = await findJoinCode(context, input.code)
  // A refusal is returned and not thrown, so that the count of failures is committed.
  const outcome = joinCode
    ? await changeFamily({ ...context, familyId: joinCode.familyId }, (change) =>
        redeemCode(change, input),
      )
    : await transact(context, (inner) => countFailure(inner, input.deviceId, 'INVALID_CODE'))
  if (outcome instanceof Refusal) throw outcome
  return outcome
}
