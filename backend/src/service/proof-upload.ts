import { randomUUID } from 'node:crypto'
import { MAX_MEDIA_MB, MEGABYTE, type MediaType } from '@tidyjar/api/inputs/proof'
import { after, DAY_MS, MINUTE_MS } from '@tidyjar/dates'
import { newKey } from '../crypto/cipher'
import { badFile, fileTooLarge } from '../domain/proof'
import { Refusal } from '../domain/refusal'
import { takeIn, type StoredMedia } from '../media/intake'
import type { ProofFiles } from '../media/proof-files'
import { StorageFailure, type Bytes } from '../media/sealed-file'
import { attachFiles, holdFiles, releaseFiles } from '../repository/media-files'
import { hasProof, insertProof, sumMediaBytes, type Proof } from '../repository/proofs'
import type { ChildContext } from './access'
import { eraseFiles } from './media-retention'
import { viewOccurrence } from './occurrences'
import { changeFamily, touchChild } from './transaction'

/** Longer than any upload, and short enough that what a crash leaves is gone within the hour. */
const HOLD_MS = 45 * MINUTE_MS
/** A submission may arrive up to 7 days late. */
const UNSUBMITTED_MS = 8 * DAY_MS
const FORM_OVERHEAD_BYTES = 64 * 1024

export interface Upload {
  occurrenceId: string
  /** The size of the whole form, or 0 if the request doesn't say. */
  declaredBytes: number
  content: Bytes
}

type ProofView = Pick<
  Proof,
  'id' | 'occurrenceId' | 'mediaType' | 'sizeBytes' | 'durationSec' | 'uploadedAt'
>

async function checkRoom(context: ChildContext, sizeBytes: number): Promise<void> {
  if ((await sumMediaBytes(context)) + sizeBytes > context.runtime.limits.mediaBytesPerFamily)
    throw new Refusal('tooLarge', 'proofs.errors.MEDIA_FULL')
}

/** Refuses what it can before the file is read, and tells what kind of file the task asks for. */
async function admit(context: ChildContext, upload: Upload): Promise<MediaType> {
  const { id, proofType } = await viewOccurrence(context, upload.occurrenceId)
  if (proofType === 'none') throw badFile('proofs.errors.PROOF_NOT_NEEDED')
  if (upload.declaredBytes > MAX_MEDIA_MB[proofType] * MEGABYTE + FORM_OVERHEAD_BYTES)
    throw fileTooLarge(proofType)
  // The repeat of an upload that succeeded needs no room.
  if (!(await hasProof(context, id))) await checkRoom(context, 1)
  return proofType
}

function recordProof(
  context: ChildContext,
  files: ProofFiles,
  media: StoredMedia & Pick<Proof, 'occurrenceId' | 'mediaType'> & { digest: string },
): Promise<ProofView> {
  const { occurrenceId, mediaType, sizeBytes, durationSec, digest } = media
  const request = context.request && {
    ...context.request,
    content: `${context.request.content}${occurrenceId} ${digest}`,
  }
  return changeFamily({ ...context, request }, async (change) => {
    // A parent may have dropped the task during the upload.
    const { childId } = await viewOccurrence(change, occurrenceId)
    await touchChild(change, childId)
    await checkRoom(change, sizeBytes)

    const uploadedAt = change.now
    const expiresAt = after(uploadedAt, UNSUBMITTED_MS)
    const id = await insertProof(change, { ...media, ...files, childId, uploadedAt, expiresAt })
    if (!(await attachFiles(change, files.storageKey, id)))
      throw new StorageFailure('An upload outlasted the hold on its files')
    return { id, occurrenceId, mediaType, sizeBytes, durationSec, uploadedAt }
  })
}

/** Holds no database connection while the file arrives. */
export async function uploadProof(context: ChildContext, upload: Upload): Promise<ProofView> {
  const { mediaStore, logger } = context.runtime
  const { occurrenceId, content } = upload
  const mediaType = await admit(context, upload)
  const files = { storageKey: randomUUID(), key: newKey() }
  await holdFiles(context, files.storageKey, after(context.now, HOLD_MS))
  try {
    const media = await takeIn(mediaStore, files, mediaType, content)
    return await recordProof(context, files, { ...media, occurrenceId, mediaType })
  } catch (error) {
    if (!(error instanceof StorageFailure)) throw error
    logger.error({ err: error.cause ?? error }, 'media not stored')
    throw new Refusal('unavailable', 'proofs.errors.STORAGE_UNAVAILABLE')
  } finally {
    // After a refusal or a repeat, no proof has these files.
    if (await releaseFiles(context, files.storageKey)) await eraseFiles(context, files.storageKey)
  }
}
