import type { Schemas } from '@tidyjar/api'
import { secureStorage } from '../lib/secure-storage'

const INDEX_KEY = 'sign-ins'

/** Keeps the index of member ids under the 2 KB that secure storage allows for one value. */
export const MAX_SIGN_INS = 30

export type SignIn = Schemas['SignIn'] & {
  /** A child's entry in the profile picker. */
  profile?: Schemas['DeviceProfile']
  /** Verifies the PIN offline. Absent until the server has accepted the PIN of `profile.pinVersion`. */
  pinDigest?: string
  pinAttempts?: { failureCount: number; lockedUntil?: string }
  /** Set for a child who is using a parent's device. */
  handOver?: { parentEmail: string }
}

export interface SessionState {
  signIns: SignIn[]
  /** The member whose screens are shown. */
  activeId: string | null
}

interface SessionIndex extends Pick<SessionState, 'activeId'> {
  memberIds: string[]
}

/** Each sign-in is a value of its own, because several together would exceed 2 KB. */
function getSignInKey(memberId: string): string {
  return `sign-in.${memberId}`
}

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await secureStorage.read(key)) ?? 'null') as Value | null
}

export function readSignIn(memberId: string): Promise<SignIn | null> {
  return readJson(getSignInKey(memberId))
}

/** Runs `work` on the stored state under a lock, since a browser's tabs share that state. */
export function withStoredState(
  work: (state: SessionState) => Promise<void> | void,
): Promise<void> {
  return secureStorage.exclusively(INDEX_KEY, async () => {
    const index = await readJson<SessionIndex>(INDEX_KEY)
    const signIns = await Promise.all((index?.memberIds ?? []).map(readSignIn))
    await work({
      signIns: signIns.filter((signIn) => signIn !== null),
      activeId: index?.activeId ?? null,
    })
  })
}

/** Call inside `withStoredState`. The index is written last, and that write notifies other tabs. */
export async function writeState(previous: SessionState, next: SessionState): Promise<void> {
  const memberIds = next.signIns.map(({ memberId }) => memberId)
  for (const signIn of next.signIns) {
    if (!previous.signIns.includes(signIn))
      await secureStorage.write(getSignInKey(signIn.memberId), JSON.stringify(signIn))
  }
  for (const { memberId } of previous.signIns) {
    if (!memberIds.includes(memberId)) await secureStorage.write(getSignInKey(memberId), null)
  }
  const index: SessionIndex = { memberIds, activeId: next.activeId }
  await secureStorage.write(INDEX_KEY, JSON.stringify(index))
}

/** Calls `listener` when another browser tab has changed the stored state. */
export function watchStoredState(listener: () => void): void {
  secureStorage.onOutsideWrite?.((key) => key === INDEX_KEY && listener())
}
