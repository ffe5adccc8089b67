import { ApiError, dataOf } from '@tidyjar/api'
import { createMemberClient } from '@/shared/api/client'
import { freshKeys, updateSubmission } from './queue'
import type { Submission } from './submission'
import { uploadFile, type OnProgress } from './upload'

async function uploadAndSubmit(submission: Submission, onProgress: OnProgress): Promise<void> {
  const { id, memberId, occurrenceId, completedAt, submitKey } = submission
  let { proofId } = submission
  if (submission.proofType !== 'none' && !proofId) {
    proofId = await uploadFile(submission, onProgress)
    await updateSubmission(id, { proofId })
  }
  const { submittedAt } = await dataOf(
    createMemberClient(memberId).POST('/occurrences/{id}/submit', {
      params: { path: { id: occurrenceId } },
      headers: { 'idempotency-key': submitKey },
      body: { proofId, completedAt },
    }),
  )
  await updateSubmission(id, { submittedAt: submittedAt ?? completedAt })
}

/** One try, from the step that was last saved. It ends as sent or refused, or else it throws. */
export async function deliver(submission: Submission, onProgress: OnProgress): Promise<void> {
  try {
    await uploadAndSubmit(submission, onProgress)
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTemporary || error.status === 401) throw error
    // A parent stopped asking for proof while this waited.
    if (error.code === 'PROOF_NOT_NEEDED' && submission.proofType !== 'none')
      return deliver({ ...submission, proofType: 'none' }, onProgress)
    // Any next try starts over. The old key would only bring back a proof that is gone or unwanted.
    const refusal = error.code === 'PROOF_GONE' ? undefined : error.message
    await updateSubmission(submission.id, { refusal, proofId: undefined, ...freshKeys() })
    if (refusal === undefined) throw error
  }
}
