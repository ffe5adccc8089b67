import type { MediaType } from '@tidyjar/api/inputs/proof'
import { useEffect, useRef, useState } from 'react'
import { closeStream, countCameras, grabFrame, openStream, startRecording } from './media-stream'
import type { Camera } from './types'

/** expo-camera can't record in a browser, so one stream of our own serves photos and videos. */
export function useCamera(mediaType: MediaType): Camera {
  const video = useRef<HTMLVideoElement>(null)
  const recording = useRef<ReturnType<typeof startRecording>>(null)
  // Each new object opens the camera again.
  const [wanted, setWanted] = useState({ isFront: false })
  const [state, setState] = useState<Camera['state']>('starting')
  const [stream, setStream] = useState<MediaStream>()
  const [canFlip, setCanFlip] = useState(false)

  useEffect(() => {
    let isCurrent = true
    const opening = openStream(mediaType, wanted.isFront)
    opening.then(
      async (opened) => {
        if (!isCurrent) return
        if (video.current) video.current.srcObject = opened
        opened.getVideoTracks()[0]?.addEventListener('ended', () => setState('unavailable'))
        setStream(opened)
        setCanFlip((await countCameras()) > 1)
      },
      ({ name }: DOMException) => {
        if (isCurrent) setState(name === 'NotAllowedError' ? 'denied' : 'unavailable')
      },
    )
    return () => {
      isCurrent = false
      opening.then(closeStream, () => undefined)
    }
  }, [mediaType, wanted])

  function reopen(isFront: boolean): void {
    // A phone opens one camera at a time.
    if (stream) closeStream(stream)
    setState('starting')
    setWanted({ isFront })
  }

  const facesChild = stream?.getVideoTracks()[0]?.getSettings().facingMode === 'user'
  return {
    state,
    isMuted: mediaType === 'video' && stream?.getAudioTracks().length === 0,
    viewfinder: (
      <video
        ref={video}
        aria-hidden
        autoPlay
        muted
        playsInline
        className="absolute inset-0 size-full object-cover"
        style={{ scale: facesChild ? '-1 1' : undefined }}
        onPlaying={() => setState('ready')}
      />
    ),
    takePhoto: async () => (video.current ? grabFrame(video.current) : undefined),
    async record() {
      recording.current = stream ? startRecording(stream) : null
      return recording.current?.done
    },
    stopRecording: () => recording.current?.stop(),
    flip: canFlip ? () => reopen(!wanted.isFront) : undefined,
    restart: () => reopen(wanted.isFront),
  }
}
