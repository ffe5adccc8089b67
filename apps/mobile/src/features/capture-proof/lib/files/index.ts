import { File, Paths } from 'expo-file-system'
import { Video } from 'react-native-compressor'
import { VIDEO_BITS_PER_SEC } from '../../model/capture'
import type { DraftFiles } from './types'

export const draftFiles: DraftFiles = {
  sizeBytes: async (uri) => new File(uri).size,
  discard(uri) {
    // Only the app's own copy, never the gallery's original.
    if (!uri.startsWith(Paths.cache.uri)) return
    const file = new File(uri)
    if (file.exists) file.delete()
  },
  shrinkVideo: (uri, onProgress) =>
    Video.compress(
      uri,
      { compressionMethod: 'manual', maxSize: 1280, bitrate: VIDEO_BITS_PER_SEC },
      onProgress,
    ),
}
