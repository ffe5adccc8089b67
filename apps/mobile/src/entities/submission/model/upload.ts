import { ApiError, dataOf, type Schemas } from '@tidyjar/api'
import { withAccessToken } from '@/shared/api/access-token'
import { createMemberClient } from '@/shared/api/client'
import { noteReached } from '@/shared/api/connection'
import { unreachable } from '@/shared/api/send'
import { deviceMemberIds, getSignIn } from '@/shared/api/session'
import { SERVER_URL } from '@/shared/config/server-url'
import { getLanguageTag, t } from '@/shared/i18n'
import { device } from '../lib/device'
import type { TransferReply } from '../lib/device/types'
import type { Submission } from './submission'

// An upload is aborted after a minute without progress. That minute is counted in ticks, because
// iOS continues the upload while the app is suspended, and an overdue timeout would fire on resume.
const TICK_MS = 5000
const MAX_IDLE_TICKS = 12

export type OnProgress = (share: number) => void

async function transfer(
  { id, memberId, occurrenceId, uploadKey }: Submission,
  authorization: Record<string, string>,
  onProgress: OnProgress,
): Promise<TransferReply> {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const stopWatchingSignIn = deviceMemberIds.subscribe(() => {
    if (!getSignIn(memberId)) abort()
  })
  let idleTickCount = 0
  const idleTimer = setInterval(() => {
    idleTickCount += 1
    if (idleTickCount >= MAX_IDLE_TICKS) abort()
  }, TICK_MS)
  try {
    const reply = await device.postFile(id, {
      url: `${SERVER_URL}/api/proofs`,
      headers: {
        ...authorization,
        'idempotency-key': uploadKey,
        'accept-language': getLanguageTag(),
      },
      fields: { occurrenceId },
      signal: controller.signal,
      onProgress(share) {
        idleTickCount = 0
        onProgress(share)
      },
    })
    // A proxy's or a Wi-Fi login page's answer says nothing about the proof.
    if (!reply.header('server-time')) throw unreachable()
    return reply
  } catch {
    noteReached(false)
    throw unreachable()
  } finally {
    clearInterval(idleTimer)
    stopWatchingSignIn()
  }
}

/** Sends a submission's saved file, and gives the proof's id. */
export async function uploadFile(submission: Submission, onProgress: OnProgress): Promise<string> {
  const { id, memberId, occurrenceId } = submission
  if (!(await device.hasFile(id)))
    throw new ApiError(410, { code: 'FILE_LOST', message: t('uploads.fileLost') })
  // A small call first finds an expired token, a dead connection or a deleted task at no cost.
  await dataOf(
    createMemberClient(memberId).GET('/occurrences/{id}', {
      params: { path: { id: occurrenceId } },
    }),
  )

  const { status, body } = await withAccessToken(
    (headers) => transfer(submission, headers, onProgress),
    memberId,
  )
  if (status >= 300) throw new ApiError(status, JSON.parse(body) as Schemas['Error'])
  return (JSON.parse(body) as { id: string }).id
}
