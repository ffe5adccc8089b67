import type { Schemas } from '@tidyjar/api'
import { useEffect } from 'react'
import { currentMember } from '@/shared/api/session'
import { useStore } from '@/shared/lib/store'
import { submissions } from './queue'
import { progressById, runQueue } from './runner'
import type { Submission } from './submission'

type Listed = Pick<Schemas['Occurrence'], 'id' | 'status' | 'submittedAt'>

export interface QueuedSubmission extends Pick<Submission, 'occurrenceId' | 'title' | 'refusal'> {
  status: 'waiting' | 'sending' | 'sent' | 'refused'
  /** From 0 to 1. */
  progress: number
}

/** The active member's part of the device's queue. */
export function useOwnSubmissions(): Submission[] {
  const member = useStore(currentMember)
  return useStore(submissions).filter(({ memberId }) => memberId === member?.memberId)
}

function statusOf(item: Submission, progress: number | undefined): QueuedSubmission['status'] {
  if (item.submittedAt) return 'sent'
  if (item.refusal !== undefined) return 'refused'
  return progress === undefined ? 'waiting' : 'sending'
}

/** Whether the list was fetched before the submission arrived, and so still asks for it. */
function isBehind({ status, submittedAt }: Listed, arrivedAt: string): boolean {
  return (status === 'todo' || status === 'rejected') && (submittedAt ?? '') < arrivedAt
}

/**
 * What the queue knows beyond this list from the server, by occurrence id. An item is `sent` until
 * the list has caught up, so its task never goes back to "to do" in between.
 */
export function useQueuedSubmissions(
  listed: readonly Listed[] = [],
): ReadonlyMap<string, QueuedSubmission> {
  const progress = useStore(progressById)
  const queued = new Map<string, QueuedSubmission>()
  for (const item of useOwnSubmissions()) {
    const { id, occurrenceId, title, refusal, submittedAt } = item
    if (submittedAt && !listed.some((one) => one.id === occurrenceId && isBehind(one, submittedAt)))
      continue
    const status = statusOf(item, progress[id])
    queued.set(occurrenceId, { occurrenceId, title, refusal, status, progress: progress[id] ?? 0 })
  }
  return queued
}

/** Sends the submissions of every child on the device, active or not, for as long as it is mounted. */
export function useUploadQueue(): void {
  useEffect(() => runQueue(), [])
}
