import { Readable } from 'node:stream'
import { notFound } from '../domain/refusal'
import { slotOf } from '../media/proof-files'
import { readSealed } from '../media/sealed-file'
import { deleteProof, findProof, type Proof } from '../repository/proofs'
import { isVisible, type MemberContext, type ParentContext } from './access'
import type { Context } from './context'
import { eraseFiles } from './media-retention'
import { viewOccurrence } from './occurrences'
import { changeFamily, recordActivity, touchChild } from './transaction'

export interface Media {
  contentType: string
  sizeBytes: number
  /** In the clear, from `start` to `end`, both included. */
  read: (start?: number, end?: number) => AsyncGenerator<Buffer>
}

function mediaOf(context: Context, proof: Proof, part: 'media' | 'preview'): Media {
  const sizeBytes = part === 'media' ? proof.sizeBytes : (proof.previewBytes ?? notFound())
  const file = { ...slotOf(context.runtime.mediaStore, proof, part), sizeBytes }
  return {
    contentType: proof.contentType,
    sizeBytes,
    read: (start, end) => readSealed(file, start, end),
  }
}

export function openProofMedia(context: Context, proof: Proof): Readable {
  return Readable.from(mediaOf(context, proof, 'media').read(), { objectMode: false })
}

export async function viewMedia(
  context: MemberContext,
  id: string,
  part: 'media' | 'preview',
): Promise<Media> {
  const proof = await findProof(context, id)
  return proof && isVisible(context, proof) ? mediaOf(context, proof, part) : notFound()
}

/** The record of the task stays, and a submission that waits can still be decided. */
export async function removeProof(context: ParentContext, id: string): Promise<void> {
  const storageKey = await changeFamily(context, async (change) => {
    const proof = (await findProof(change, id)) ?? notFound()
    const { childId, title } = await viewOccurrence(change, proof.occurrenceId)
    await touchChild(change, childId)
    await deleteProof(change, proof)
    await recordActivity(change, { kind: 'proofDeleted', childId, subject: title })
    return proof.storageKey
  })
  await eraseFiles(context, storageKey)
}
