import type { IncomingMessage } from 'node:http'
import { finished, type Readable } from 'node:stream'
import { Busboy, type BusboyHeaders } from '@fastify/busboy'
import { idField } from '@tidyjar/api/inputs/fields'
import { Refusal } from '../domain/refusal'
import type { Upload } from '../service/proof-upload'

function refuseForm(): never {
  throw new Refusal('invalid', 'proofs.errors.MALFORMED_UPLOAD')
}

async function* contentOf(file: Readable): AsyncGenerator<Buffer> {
  try {
    yield* file
  } catch {
    refuseForm()
  }
}

function reachFile(request: IncomingMessage): Promise<{ occurrenceId?: string; file: Readable }> {
  return new Promise((resolve, reject) => {
    let occurrenceId: string | undefined
    let file: Readable | undefined
    // Ending the file's stream is what frees the descriptor that it is being written to.
    function fail(error: Error): void {
      file?.destroy(error)
      reject(error)
    }
    const form = new Busboy({
      headers: request.headers as BusboyHeaders,
      limits: { files: 1, fields: 10, fieldSize: 100 },
    })
    form.on('field', (name, value) => {
      if (name === 'occurrenceId') occurrenceId = value.trim()
    })
    form.on('file', (name, stream) => {
      file = stream.on('error', fail)
      if (name === 'file') resolve({ occurrenceId, file })
      else reject()
    })
    form.on('error', fail).on('finish', reject)
    finished(request, (error) => error && fail(error))
    request.pipe(form)
  })
}

/** Reads the form up to where its file starts. Hono's own parser would hold the file in memory. */
export async function readUpload(request: IncomingMessage): Promise<Upload> {
  const { occurrenceId, file } = await reachFile(request).catch(refuseForm)
  return {
    occurrenceId: idField.safeParse(occurrenceId).data ?? refuseForm(),
    declaredBytes: Number(request.headers['content-length'] ?? 0),
    content: contentOf(file),
  }
}
