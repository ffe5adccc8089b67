import type { Readable } from 'node:stream'
import { dayAt } from '@tidyjar/dates'
import { makeZip } from 'client-zip'
import { notFound } from '../domain/refusal'
import { listChildren } from '../repository/children'
import { EXPORTED_TABLES } from '../repository/export'
import { findProof, type Proof } from '../repository/proofs'
import { findSignIn } from '../repository/sessions'
import type { ParentContext } from './access'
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

/** A long download must not outlast the right to it, nor look complete after the family went. */
async function checkAccess(context: ParentContext): Promise<void> {
  const signIn = await findSignIn(context, context.actor.sessionId)
  if (signIn?.membership?.familyId !== context.familyId) notFound()
}

async function* entriesOf(context: ParentContext): AsyncGenerator<ZipEntry> {
  const children = await listChildren(context, context.calendar.today)
  yield { name: 'family.json', input: familyJson(context) }
  yield { name: 'ledger.csv', input: ledgerCsv(context, children) }
  for await (const { id, childId } of EXPORTED_TABLES.proofs(context)) {
    await checkAccess(context)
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
  await checkAccess(context)
}

/** The ZIP is made as fast as it is read, so its size doesn't matter to the server's memory. */
export async function exportFamily(context: ParentContext): Promise<ReadableStream<Uint8Array>> {
  await changeFamily(context, (change) => recordActivity(change, { kind: 'exported' }))
  return makeZip(entriesOf(context))
}
