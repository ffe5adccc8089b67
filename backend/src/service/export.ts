import type { Readable } from 'node:stream'
import { dayAt } from '@tidyjar/dates'
import { makeZip } from 'client-zip'
import { listChildren } from '../repository/children'
import { EXPORTED_TABLES } from '../repository/export'
import { findProof, type Proof } from '../repository/proofs'
import type { ParentContext } from './access'
import { recheckAccess } from './access-recheck'
import { familyJson, ledgerCsv, nameOf } from './export-files'
import { openProofMedia } from './proofs'
import { changeFamily, recordActivity } from './transaction'

interface ZipEntry {
  name: string
  input: Readable | AsyncGenerator<string>
}

function mediaPath(proof: Proof, childName: string, timeZone: string): string {
  const name = childName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
  const extension = proof.contentType.replace(/.*\//, '').replace('jpeg', 'jpg')
  return `media/${dayAt(proof.uploadedAt, timeZone)}_${name}_${proof.id}.${extension}`
}

/** Rechecks access, so that a download fails if its parent is removed or the family is deleted. */
async function* entriesOf(context: ParentContext): AsyncGenerator<ZipEntry> {
  const children = await listChildren(context, context.calendar.today)
  yield { name: 'family.json', input: familyJson(context) }
  yield { name: 'ledger.csv', input: ledgerCsv(context, children) }
  for await (const { id, childId } of EXPORTED_TABLES.proofs(context)) {
    await recheckAccess(context)
    // It may have expired while the earlier ones were being sent.
    const proof = await findProof(context, id)
    if (!proof) continue
    const input = openProofMedia(context, proof)
    try {
      yield { name: mediaPath(proof, nameOf(children, childId), context.family.timeZone), input }
    } finally {
      // Closes the file also when the download is broken off.
      input.destroy()
    }
  }
  await recheckAccess(context)
}

/** The ZIP is made as fast as it is read, so its size doesn't matter to the server's memory. */
export async function exportFamily(context: ParentContext): Promise<ReadableStream<Uint8Array>> {
  await changeFamily(context, (change) => recordActivity(change, { kind: 'exported' }))
  return makeZip(entriesOf(context))
}
