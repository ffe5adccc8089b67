import { MAX_VIDEO_SEC, type MediaType } from '@tidyjar/api/inputs/proof'
import { VIDEO_BITS_PER_SEC, type Capture } from '../../model/capture'

/** H.264 plays on every parent's device. WebM comes last, since it doesn't state its length. */
const RECORDING_TYPES = [
  'video/mp4;codecs=avc1,mp4a.40.2',
  'video/mp4;codecs=avc1',
  'video/mp4',
  'video/webm',
]

export function openStream(mediaType: MediaType, isFront: boolean): Promise<MediaStream> {
  const facingMode = isFront ? 'user' : 'environment'
  if (mediaType === 'photo')
    return navigator.mediaDevices.getUserMedia({ video: { facingMode, width: 1920, height: 1440 } })
  const video = { facingMode, width: 1280, height: 720 }
  return navigator.mediaDevices
    .getUserMedia({ video, audio: true })
    .catch(() => navigator.mediaDevices.getUserMedia({ video }))
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

export async function countCameras(): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices()
  return devices.filter(({ kind }) => kind === 'videoinput').length
}

export function grabFrame(video: HTMLVideoElement): Promise<Capture> {
  const size = { width: video.videoWidth, height: video.videoHeight }
  const canvas = Object.assign(document.createElement('canvas'), size)
  canvas.getContext('2d')?.drawImage(video, 0, 0)
  return new Promise((resolve, reject) =>
    canvas.toBlob((blob) => {
      if (blob) resolve({ mediaType: 'photo', uri: URL.createObjectURL(blob), ...size })
      else reject(new Error('The camera gave no picture'))
    }, 'image/jpeg'),
  )
}

export function startRecording(stream: MediaStream): { stop: () => void; done: Promise<Capture> } {
  const mimeType = RECORDING_TYPES.find((type) => MediaRecorder.isTypeSupported(type))
  const recorder = new MediaRecorder(stream, { mimeType, videoBitsPerSecond: VIDEO_BITS_PER_SEC })
  const stop = (): void => recorder.stop()
  recorder.start()
  const limit = setTimeout(stop, MAX_VIDEO_SEC * 1000)
  // A hidden page's timer may be late, and the video would then be too long to send.
  document.addEventListener('visibilitychange', stop)
  const done = new Promise<Capture>((resolve, reject) => {
    // Without a time slice this comes once, when the recording ends for any reason.
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(limit)
      document.removeEventListener('visibilitychange', stop)
      if (data.size > 0) resolve({ mediaType: 'video', uri: URL.createObjectURL(data) })
      else reject(new Error('Nothing was recorded'))
    }
  })
  return { stop, done }
}
