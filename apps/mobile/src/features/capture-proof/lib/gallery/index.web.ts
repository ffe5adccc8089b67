import { t } from '@/shared/i18n'
import { CaptureProblem, type Capture } from '../../model/capture'
import type { Gallery } from './types'

const HEIC = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/

/** expo-image-picker drops a file whose type the system doesn't know, which is often so for HEIC. */
function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  })
  // Safari sends no event to an input that is outside the page.
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0])
      input.remove()
    }
    input.click()
  })
}

/** MP4, MOV and HEIC files start with `ftyp` and their brand, whatever they are named. */
function signatureOf(file: File): Promise<string> {
  return file.slice(4, 12).text()
}

async function readPhoto(file: File): Promise<Capture> {
  const bitmap = await createImageBitmap(file).catch(async () => {
    const isHeic = HEIC.test(await signatureOf(file))
    throw new CaptureProblem(t(isHeic ? 'capture.problems.heic' : 'capture.photo.unreadable'))
  })
  const { width, height } = bitmap
  bitmap.close()
  return { mediaType: 'photo', uri: URL.createObjectURL(file), width, height }
}

function measureDurationSec(uri: string): Promise<number | undefined> {
  const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri })
  return new Promise((resolve) => {
    video.onerror = () => resolve(undefined)
    video.ondurationchange = () => {
      if (Number.isFinite(video.duration)) resolve(video.duration)
      // A recorded WebM doesn't state its length, which a seek to the end reveals.
      else video.currentTime = Number.MAX_SAFE_INTEGER
    }
    video.onseeked = () => resolve(video.currentTime)
  })
}

async function readVideo(file: File): Promise<Capture> {
  const uri = URL.createObjectURL(file)
  const [durationSec, signature] = await Promise.all([measureDurationSec(uri), signatureOf(file)])
  // A phone's video that this browser can't decode is still a video, and the server measures it.
  if (durationSec !== undefined || (signature.startsWith('ftyp') && !HEIC.test(signature)))
    return { mediaType: 'video', uri, durationSec }
  URL.revokeObjectURL(uri)
  throw new CaptureProblem(t('capture.video.unreadable'))
}

export const gallery: Gallery = {
  async pick(mediaType) {
    const file = await chooseFile(mediaType === 'photo' ? 'image/*' : 'video/*')
    return file && (mediaType === 'photo' ? readPhoto(file) : readVideo(file))
  },
}
