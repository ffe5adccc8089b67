import type { ReactNode } from 'react'
import type { Capture } from '../../model/capture'

export interface Camera {
  state: 'starting' | 'ready' | 'denied' | 'unavailable'
  /** True when a video will have no sound, since the microphone is denied. */
  isMuted: boolean
  /** Fills its parent. */
  viewfinder: ReactNode
  takePhoto: () => Promise<Capture | undefined>
  /** Resolves after `stopRecording`, or at the time limit. */
  record: () => Promise<Capture | undefined>
  stopRecording: () => void
  /** Missing where there is only one camera. */
  flip?: () => void
  /** Asks for the camera again. */
  restart: () => void
  /** Missing in a browser, which lets no page open its settings. */
  openSettings?: () => void
}
