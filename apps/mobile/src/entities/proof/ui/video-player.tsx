import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useRef, type ReactNode } from 'react'
import type { MediaSource } from '../model/media-loader/types'

interface Props {
  source: MediaSource
  onError: () => void
}

export default function VideoPlayer({ source, onError }: Props): ReactNode {
  const player = useVideoPlayer(source)
  const hasStarted = useRef(false)
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError()
    // It is ready again after every seek, which must not undo a pause.
    if (status !== 'readyToPlay' || hasStarted.current) return
    hasStarted.current = true
    player.play()
  })
  return (
    <VideoView
      player={player}
      nativeControls
      // The viewer already fills the screen, and iOS can't dismiss it under a full-screen player.
      fullscreenOptions={{ enable: false }}
      playsInline
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  )
}
