import { after, DAY_MS } from '@tidyjar/dates'
import { randomUUID } from 'expo-crypto'
import { serverNow } from '@/shared/api/server-clock'
import { currentMember, deviceMemberIds } from '@/shared/api/session'
import { secureStorage } from '@/shared/lib/secure-storage'
import { createStore } from '@/shared/lib/store'
import { device } from '../lib/device'
import { isPending, type ProofFile, type Submission } from './submission'

const LOCK = 'upload-queue'

/** A cached list reaches a week ahead, so none can show a task as to do for longer than this. */
const RECEIPT_MS = 8 * DAY_MS

/** Every member's submissions, as last read from the device. Screens use `useOwnSubmissions`. */
export const submissions = createStore<Submission[]>([])

/** Whether the first read of the queue has finished, successfully or not. */
export const isQueueLoaded = createStore(false)

function isOwn({ memberId }: Submission): boolean {
  return memberId === currentMember.get()?.memberId
}

export function loadQueue(): Promise<void> {
  return secureStorage.exclusively(LOCK, async () => submissions.set(await device.readQueue()))
}

/** A browser's tabs share one queue, so each change starts from the saved one, under a lock. */
function changeQueue(
  change: (saved: Submission[]) => Submission[] | Promise<Submission[]>,
): Promise<void> {
  return secureStorage.exclusively(LOCK, async () => {
    const next = (await change(await device.readQueue())).filter(
      ({ submittedAt }) => !submittedAt || serverNow() < after(new Date(submittedAt), RECEIPT_MS),
    )
    await device.writeQueue(next)
    submissions.set(next)
    await device.deleteFilesExcept(next.filter((item) => !item.submittedAt).map(({ id }) => id))
  })
}

export function freshKeys(): Pick<Submission, 'uploadKey' | 'submitKey'> {
  return { uploadKey: randomUUID(), submitKey: randomUUID() }
}

/** Once this resolves, the work is safe on the device. A task that is already waiting stays as it is. */
export async function queueSubmission({
  occurrenceId,
  title,
  file,
}: Pick<Submission, 'occurrenceId' | 'title'> & { file?: ProofFile }): Promise<void> {
  const member = currentMember.get()
  if (!member) throw new Error('Nobody is signed in')
  const submission: Submission = {
    id: randomUUID(),
    memberId: member.memberId,
    occurrenceId,
    title,
    proofType: file?.mediaType ?? 'none',
    completedAt: serverNow().toISOString(),
    ...freshKeys(),
  }
  await changeQueue(async (saved) => {
    const earlier = saved.find((item) => isOwn(item) && item.occurrenceId === occurrenceId)
    if (earlier && isPending(earlier)) return saved
    if (file) await device.saveFile(submission.id, file.uri)
    return [...saved.filter((item) => item !== earlier), submission]
  })
}

export function updateSubmission(id: string, patch: Partial<Submission>): Promise<void> {
  return changeQueue((saved) =>
    saved.map((item) => (item.id === id ? { ...item, ...patch } : item)),
  )
}

export function removeSubmission(id: string): Promise<void> {
  return changeQueue((saved) => saved.filter((item) => item.id !== id))
}

/** Drops the active member's item for `occurrenceId`, such as the receipt of one taken back. */
export function forgetSubmission(occurrenceId: string): Promise<void> {
  return changeQueue((saved) =>
    saved.filter((item) => !(isOwn(item) && item.occurrenceId === occurrenceId)),
  )
}

/** How many submissions of `memberId` the server doesn't have. */
export function unsentCount(memberId = currentMember.get()?.memberId): number {
  return submissions.get().filter((item) => item.memberId === memberId && !item.submittedAt).length
}

/** Calls `listener` once the queue has been read and after each change. Returns an unsubscribe. */
export function watchQueue(listener: () => void): () => void {
  void loadQueue().finally(() => isQueueLoaded.set(true))
  return submissions.subscribe(listener)
}

function deleteOrphanedSubmissions(): Promise<void> {
  return changeQueue((saved) =>
    saved.filter(({ memberId }) => deviceMemberIds.get().includes(memberId)),
  )
}

device.onOutsideWrite?.(() => void loadQueue())

// However a sign-in ends, its work leaves the device with it.
deviceMemberIds.subscribe(() => void deleteOrphanedSubmissions())
