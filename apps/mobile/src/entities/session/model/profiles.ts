import { focusManager, onlineManager } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { useEffect } from 'react'
import { createMemberClient } from '@/shared/api/client'
import { deviceSignIns, getSignIn, updateMemberSignIn, type SignIn } from '@/shared/api/session'
import { useStore } from '@/shared/lib/store'

/** The sign-in of a child who joined this device with a code. */
export type JoinedChild = SignIn & { profile: Schemas['DeviceProfile'] }

export function isJoinedChild(signIn: SignIn): signIn is JoinedChild {
  return signIn.profile !== undefined && !signIn.handOver
}

export function useJoinedChildren(): JoinedChild[] {
  return useStore(deviceSignIns).filter(isJoinedChild)
}

/**
 * Fetches the profile of `memberId`, which also detects a remote sign-out. A new `pinVersion`
 * invalidates the stored PIN digest and lockout. On failure the stored profile stays.
 */
export async function refreshProfile(memberId: string): Promise<void> {
  if (!onlineManager.isOnline()) return
  const profile = await dataOf(createMemberClient(memberId).GET('/auth/profile')).catch(() => null)
  if (!profile || JSON.stringify(profile) === JSON.stringify(getSignIn(memberId)?.profile)) return
  await updateMemberSignIn(memberId, (stored) =>
    stored.profile?.pinVersion === profile.pinVersion
      ? { ...stored, profile }
      : { ...stored, profile, pinDigest: undefined, pinAttempts: undefined },
  )
}

/** An inactive child has no event stream, so `memberIds` are polled while the app is in front. */
export function useProfilePolling(memberIds: string[], intervalMs: number): void {
  const serializedIds = memberIds.join()
  useEffect(() => {
    if (!serializedIds) return undefined
    function poll(): void {
      if (focusManager.isFocused())
        void Promise.allSettled(serializedIds.split(',').map(refreshProfile))
    }
    const timer = setInterval(poll, intervalMs)
    const subscriptions = [focusManager.subscribe(poll), onlineManager.subscribe(poll)]
    poll()
    return () => {
      clearInterval(timer)
      for (const unsubscribe of subscriptions) unsubscribe()
    }
  }, [serializedIds, intervalMs])
}
