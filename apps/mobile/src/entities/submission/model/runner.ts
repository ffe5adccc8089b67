import { onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { queryClient } from '@/shared/api/query-client'
import { currentMember, getSignIn } from '@/shared/api/session'
import { secureStorage } from '@/shared/lib/secure-storage'
import { createStore } from '@/shared/lib/store'
import { deliver } from './deliver'
import { loadQueue, removeSubmission, submissions, watchQueue } from './queue'
import { isPending, type Submission } from './submission'

const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 60_000

/** From 0 to 1, by the id of each submission that is on its way right now. */
export const progressById = createStore<Record<string, number | undefined>>({})

function setProgress(id: string, share: number | undefined): void {
  progressById.set({ ...progressById.get(), [id]: share })
}

/** Waits longer after each failure, but no longer than until the connection or the app is back. */
function backOff(failures: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(wake, Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS))
    const stopWatchingConnection = onlineManager.subscribe((isOnline) => isOnline && wake())
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake())
    signal.addEventListener('abort', wake)
    function wake(): void {
      clearTimeout(timer)
      stopWatchingConnection()
      foreground.remove()
      signal.removeEventListener('abort', wake)
      resolve()
    }
  })
}

/** One lock per member and proof type, across tabs, so a long video blocks no photo or sibling. */
function withDeliveryLock<Result>(
  { id, memberId, proofType }: Submission,
  work: (saved: Submission | undefined) => Promise<Result>,
): Promise<Result> {
  return secureStorage.exclusively(`sending.${memberId}.${proofType}`, async () => {
    // Another tab may have sent it meanwhile.
    await loadQueue()
    return work(submissions.get().find((item) => item.id === id))
  })
}

function attemptDelivery(submission: Submission): Promise<void> {
  return withDeliveryLock(submission, async (saved) => {
    if (saved && isPending(saved)) await deliver(saved, (share) => setProgress(saved.id, share))
  })
}

function isAwaitingUpload(submission: Submission): boolean {
  return isPending(submission) && submission.proofType !== 'none' && !submission.proofId
}

/**
 * Deletes the active member's queued proof for `occurrenceId`. Returns false and deletes nothing
 * once the file is uploaded, since the server may then have the submission too.
 */
export async function cancelUpload(occurrenceId: string): Promise<boolean> {
  const memberId = currentMember.get()?.memberId
  const queued = submissions
    .get()
    .find((item) => item.memberId === memberId && item.occurrenceId === occurrenceId)
  if (!queued || !isAwaitingUpload(queued)) return false
  return withDeliveryLock(queued, async (saved) => {
    if (saved && !isAwaitingUpload(saved)) return false
    await removeSubmission(queued.id)
    return true
  })
}

async function keepTrying(submission: Submission, signal: AbortSignal): Promise<void> {
  // A retry shows only once bytes move, so a waiting item doesn't blink.
  if (onlineManager.isOnline()) setProgress(submission.id, 0)
  for (let failures = 0; !signal.aborted; failures++) {
    try {
      await attemptDelivery(submission).finally(() => setProgress(submission.id, undefined))
      if (submission.memberId === currentMember.get()?.memberId)
        void queryClient.invalidateQueries()
      return
    } catch {
      if (!signal.aborted) await backOff(failures, signal)
    }
  }
}

/** Sends what is in the queue and what joins it. Gives a function that stops. */
export function runQueue(): () => void {
  const controller = new AbortController()
  const started = new Set<string>()

  function startPending(): void {
    if (controller.signal.aborted) return
    for (const submission of submissions.get()) {
      if (!isPending(submission) || started.has(submission.id)) continue
      // The app may have been killed between a sign-out and the deletion of its items.
      if (!getSignIn(submission.memberId)) continue
      started.add(submission.id)
      void keepTrying(submission, controller.signal).then(() => {
        started.delete(submission.id)
        startPending()
      })
    }
  }

  const unsubscribe = watchQueue(startPending)
  return () => {
    unsubscribe()
    controller.abort()
  }
}
