import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import type { MediaSource } from '../model/media-loader/types'

interface Props {
  source: MediaSource
  label: string
  fit: 'cover' | 'contain'
  onError: () => void
}

export function Photo({ source, label, fit, onError }: Props): ReactNode {
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      // The default would keep children's pictures on the phone's disk.
      cachePolicy="memory"
      // A recycled row must never show the photo of the task that it held before.
      recyclingKey={source.uri}
      style={{ width: '100%', height: '100%' }}
      onError={onError}
    />
  )
}
