import { createStore } from '../lib/store'
import {
  watchStoredState,
  withStoredState,
  writeState,
  type SessionState,
  type SignIn,
} from './session-storage'

export type { SignIn }
export type Member = Pick<SignIn, 'role' | 'memberId'>

/** Every sign-in on this device, in the order in which they were added. */
export const deviceSignIns = createStore<SignIn[]>([])

/** Their member ids. It notifies only when a sign-in is added or removed. */
export const deviceMemberIds = createStore<string[]>([])

/** The member whose screens are shown. It doesn't change when the tokens are renewed. */
export const currentMember = createStore<Member | null>(null)

function publishState({ signIns, activeId }: SessionState): void {
  const memberIds = signIns.map(({ memberId }) => memberId)
  const active = signIns.find(({ memberId }) => memberId === activeId)
  deviceSignIns.set(signIns)
  if (memberIds.join() !== deviceMemberIds.get().join()) deviceMemberIds.set(memberIds)
  if (active?.memberId !== currentMember.get()?.memberId)
    currentMember.set(active ? { role: active.role, memberId: active.memberId } : null)
}

function updateState(
  update: (stored: SessionState) => Promise<SessionState> | SessionState,
): Promise<void> {
  return withStoredState(async (stored) => {
    const next = await update(stored)
    await writeState(stored, next)
    publishState(next)
  })
}

export function getSignIn(memberId: string | undefined): SignIn | null {
  return deviceSignIns.get().find((signIn) => signIn.memberId === memberId) ?? null
}

export function currentSignIn(): SignIn | null {
  return getSignIn(currentMember.get()?.memberId)
}

export function restoreSignIn(): Promise<void> {
  watchStoredState(() => void withStoredState(publishState))
  return withStoredState(publishState)
}

/**
 * Replaces the active sign-in with the result of `update`, or removes it if that is null. A
 * replaced hand-over sign-in stays on the device, inactive, so that its upload queue can drain.
 */
export function updateSignIn(
  update: (stored: SignIn | null) => Promise<SignIn | null> | SignIn | null,
): Promise<void> {
  return updateState(async ({ signIns, activeId }) => {
    const active = signIns.find(({ memberId }) => memberId === activeId) ?? null
    const next = await update(active)
    const byMemberId = new Map(signIns.map((signIn) => [signIn.memberId, signIn]))
    if (active && !(next && active.handOver)) byMemberId.delete(active.memberId)
    if (next) byMemberId.set(next.memberId, next)
    return { signIns: [...byMemberId.values()], activeId: next?.memberId ?? null }
  })
}

/** Updates the sign-in of `memberId`, active or not, if it exists. A null result removes it. */
export function updateMemberSignIn(
  memberId: string,
  update: (stored: SignIn) => SignIn | null,
): Promise<void> {
  return updateState(({ signIns, activeId }) => ({
    activeId,
    signIns: signIns
      .map((signIn) => (signIn.memberId === memberId ? update(signIn) : signIn))
      .filter((signIn) => signIn !== null),
  }))
}

/** Shows the screens of `memberId`, or nobody's if it is null. Every sign-in stays. */
export function setActiveMember(memberId: string | null): Promise<void> {
  return updateState(({ signIns }) => ({ signIns, activeId: memberId }))
}
