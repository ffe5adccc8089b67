import { HEARTBEAT_MS } from '@tidyjar/api'
import { findSignIn } from '../repository/sessions'
import { isVisible, type MemberContext } from './access'

export type LiveEvent = { name: 'ready' | 'change'; childIds: string[] } | 'heartbeat'

async function isStillMember(context: MemberContext): Promise<boolean> {
  const signIn = await findSignIn(context, context.actor.sessionId)
  return signIn?.membership?.familyId === context.familyId
}

/**
 * Tells a member when to refetch, until they leave, their sign-in or membership ends, or the server
 * stops. Changes that arrive while one is being sent merge, so a slow reader queues nothing up.
 */
export async function* watchFamily(
  context: MemberContext,
  left: AbortSignal,
): AsyncGenerator<LiveEvent> {
  const { actor, familyId, runtime } = context
  const isOver = (): boolean => left.aborted || runtime.changes.closed.aborted
  let pending: LiveEvent = { name: 'ready', childIds: [] }
  let wake = (): void => undefined

  function noteChange(childIds: string[]): void {
    const earlier = pending === 'heartbeat' ? [] : pending.childIds
    pending = { name: 'change', childIds: [...new Set([...earlier, ...childIds])] }
    wake()
  }

  left.addEventListener('abort', () => wake())
  const heartbeat = setInterval(() => wake(), HEARTBEAT_MS)
  const unsubscribe = runtime.changes.subscribe({ familyId, memberId: actor.id }, (news) => {
    if (news === 'signOut') return wake()
    if (news === 'gap') return noteChange([])
    const childIds = news.childIds.filter((childId) => isVisible(context, { childId }))
    if (actor.role === 'parent' || childIds.length > 0) noteChange(childIds)
  })
  try {
    while (!isOver()) {
      const woken = new Promise<void>((resolve) => (wake = resolve))
      const event: LiveEvent = pending
      pending = 'heartbeat'
      if (!(await isStillMember(context))) return
      yield event
      await woken
    }
  } finally {
    clearInterval(heartbeat)
    unsubscribe()
  }
}
