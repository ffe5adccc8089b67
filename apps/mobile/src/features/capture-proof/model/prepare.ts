import { isVideoTooLong, MAX_MEDIA_MB, MAX_VIDEO_SEC, MEGABYTE } from '@tidyjar/api/inputs/proof'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ProofFile } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { draftFiles } from '../lib/files'
import { CaptureProblem, type Capture } from './capture'

/** A JPEG of this size and quality stays far below the limit for a photo. */
const LONG_EDGE_PX = 2048
const JPEG_QUALITY = 0.8

type OnProgress = (share: number) => void

/** Saving anew also turns a HEIC into a JPEG, stands it upright and drops its tags. */
async function compressPhoto(uri: string, width: number, height: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > LONG_EDGE_PX)
    context.resize(width > height ? { width: LONG_EDGE_PX } : { height: LONG_EDGE_PX })
  const image = await context.renderAsync().finally(() => context.release())
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release())
  return saved.uri
}

async function fits(uri: string): Promise<boolean> {
  return (await draftFiles.sizeBytes(uri)) <= MAX_MEDIA_MB.video * MEGABYTE
}

async function fitVideo(uri: string, durationSec: number, onProgress: OnProgress): Promise<string> {
  if (isVideoTooLong(durationSec)) {
    const values = { seconds: Math.floor(durationSec), limit: MAX_VIDEO_SEC }
    throw new CaptureProblem(t('capture.problems.tooLong', values))
  }
  if (await fits(uri)) return uri
  const smaller = await draftFiles.shrinkVideo?.(uri, onProgress)
  if (smaller && (await fits(smaller))) return smaller
  if (smaller) draftFiles.discard(smaller)
  throw new CaptureProblem(t('capture.problems.tooLarge', { limit: MAX_MEDIA_MB.video }))
}

/** Brings a capture within the limits, or throws. Only the file that it gives is kept. */
export async function prepare(capture: Capture, onProgress: OnProgress): Promise<ProofFile> {
  let uri: string | undefined
  try {
    uri = await (capture.mediaType === 'photo'
      ? compressPhoto(capture.uri, capture.width, capture.height)
      : fitVideo(capture.uri, capture.durationSec ?? 0, onProgress))
    return { mediaType: capture.mediaType, uri }
  } finally {
    if (uri !== capture.uri) draftFiles.discard(capture.uri)
  }
}
