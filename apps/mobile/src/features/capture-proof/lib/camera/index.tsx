import { MAX_VIDEO_SEC, type MediaType } from '@tidyjar/api/inputs/proof'
import { CameraView, useCameraPermissions, useMicrophonePermissions } from 'expo-camera'
import * as Linking from 'expo-linking'
import { useEffect, useRef, useState } from 'react'
import { AppState, StyleSheet } from 'react-native'
import { VIDEO_BITS_PER_SEC } from '../../model/capture'
import type { Camera } from './types'

/** Undefined until the child has answered. It looks again on return from the system's settings. */
function useAccess(needsSound: boolean): { canSee: boolean; canHear: boolean } | undefined {
  const [camera, askForCamera, checkCamera] = useCameraPermissions({ get: false })
  const [microphone, askForMicrophone, checkMicrophone] = useMicrophonePermissions({ get: false })
  const [hasAsked, setHasAsked] = useState(false)
  useEffect(() => {
    // One after the other, since Android shows one question at a time.
    void askForCamera()
      .then(({ granted }) => (granted && needsSound ? askForMicrophone() : undefined))
      .finally(() => setHasAsked(true))
  }, [needsSound, askForCamera, askForMicrophone])
  useEffect(() => {
    if (!hasAsked) return undefined
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void Promise.all([checkCamera(), checkMicrophone()])
    })
    return () => foreground.remove()
  }, [hasAsked, checkCamera, checkMicrophone])
  if (!hasAsked) return undefined
  return { canSee: Boolean(camera?.granted), canHear: Boolean(microphone?.granted) }
}

export function useCamera(mediaType: MediaType): Camera {
  const isVideo = mediaType === 'video'
  const access = useAccess(isVideo)
  const view = useRef<CameraView>(null)
  const [state, setState] = useState<Camera['state']>('starting')
  const [isFront, setIsFront] = useState(false)
  return {
    state: access?.canSee === false ? 'denied' : state,
    isMuted: isVideo && access?.canHear === false,
    viewfinder: access?.canSee && (
      <CameraView
        ref={view}
        style={StyleSheet.absoluteFill}
        facing={isFront ? 'front' : 'back'}
        mode={isVideo ? 'video' : 'picture'}
        // Android refuses to record without the microphone unless this is set.
        mute={!(isVideo && access.canHear)}
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_PER_SEC}
        onCameraReady={() => setState('ready')}
        onMountError={() => setState('unavailable')}
      />
    ),
    async takePhoto() {
      const photo = await view.current?.takePictureAsync()
      return photo && { ...photo, mediaType: 'photo' }
    },
    async record() {
      // iOS ignores the bitrate unless a codec is named.
      const video = await view.current?.recordAsync({ maxDuration: MAX_VIDEO_SEC, codec: 'avc1' })
      return video && { ...video, mediaType: 'video' }
    },
    stopRecording: () => view.current?.stopRecording(),
    flip: () => setIsFront(!isFront),
    restart: () => setState('starting'),
    openSettings: () => void Linking.openSettings(),
  }
}
