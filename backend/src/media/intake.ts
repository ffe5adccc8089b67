import { createHash } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { MAX_MEDIA_MB, MEGABYTE, type MediaType } from '@tidyjar/api/inputs/proof'
import { fileTooLarge } from '../domain/proof'
import type { MediaStore } from './media-store'
import { cleanPhoto } from './photo'
import { removeFiles, slotOf, WORKING_PARTS, type ProofFiles } from './proof-files'
import { readSealed, writeSealed, type Bytes, type SealedFile } from './sealed-file'
import { cleanVideo } from './video'

export interface StoredMedia {
  contentType: string
  sizeBytes: number
  previewBytes: number | null
  durationSec: number | null
}

type Keeper = (upload: SealedFile, files: ProofFiles) => Promise<StoredMedia>

async function keepPhoto(upload: SealedFile, files: ProofFiles): Promise<StoredMedia> {
  const { photo, preview } = await cleanPhoto(await buffer(readSealed(upload)))
  await writeSealed(slotOf(upload.store, files, 'media'), [photo])
  await writeSealed(slotOf(upload.store, files, 'preview'), [preview])
  return {
    contentType: 'image/jpeg',
    sizeBytes: photo.length,
    previewBytes: preview.length,
    durationSec: null,
  }
}

async function keepVideo(upload: SealedFile, files: ProofFiles): Promise<StoredMedia> {
  const { file, ...video } = await cleanVideo(
    upload,
    slotOf(upload.store, files, 'draft'),
    slotOf(upload.store, files, 'media'),
  )
  return { ...video, sizeBytes: file.sizeBytes, previewBytes: null }
}

/** Uploads arrive side by side but are cleaned in turn, so memory doesn't grow with their number. */
function inTurn(keep: Keeper): Keeper {
  let last: Promise<unknown> = Promise.resolve()
  return (upload, files) => {
    const result = last.then(() => keep(upload, files))
    last = Promise.allSettled([result])
    return result
  }
}

const KEEPERS: Record<MediaType, Keeper> = { photo: inTurn(keepPhoto), video: inTurn(keepVideo) }

/** Judges an upload by its content and stores a clean copy. `digest` is of the bytes as sent. */
export async function takeIn(
  store: MediaStore,
  files: ProofFiles,
  mediaType: MediaType,
  content: Bytes,
): Promise<StoredMedia & { digest: string }> {
  const hash = createHash('sha256')
  async function* measured(): AsyncGenerator<Uint8Array> {
    let sizeBytes = 0
    for await (const piece of content) {
      sizeBytes += piece.length
      if (sizeBytes > MAX_MEDIA_MB[mediaType] * MEGABYTE) throw fileTooLarge(mediaType)
      hash.update(piece)
      yield piece
    }
  }
  const upload = await writeSealed(slotOf(store, files, 'upload'), measured())
  const media = await KEEPERS[mediaType](upload, files)
  await removeFiles(store, files.storageKey, WORKING_PARTS)
  return { ...media, digest: hash.digest('hex') }
}
