import { useVideoPlayer, VideoView } from 'expo-video'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import type { ProofFile } from '@/entities/submission'
import { t } from '@/shared/i18n'

function VideoPreview({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri)
  return (
    <View
      role="group"
      aria-label={t('capture.video.preview')}
      className="absolute inset-0 bg-black"
    >
      <VideoView
        playsInline
        player={player}
        contentFit="contain"
        // Android's default surface can't be clipped to round corners.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  )
}

/** Shows all that a parent will see, with nothing cropped. */
export function Preview({ file: { uri, mediaType } }: { file: ProofFile }): ReactNode {
  if (mediaType === 'video') return <VideoPreview uri={uri} />
  return (
    <>
      <View aria-hidden className="absolute -inset-10 opacity-60">
        <Image source={{ uri }} blurRadius={30} style={StyleSheet.absoluteFill} />
      </View>
      <Image
        accessible
        aria-label={t('capture.photo.preview')}
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </>
  )
}
