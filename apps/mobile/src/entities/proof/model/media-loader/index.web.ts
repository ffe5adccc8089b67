import { openReply } from '@/shared/api/open-reply'
import type { MediaLoader } from './types'

/** A browser's `img` and `video` can't send our token, so they are given the downloaded file. */
export const mediaLoader: MediaLoader = {
  load: async (path, signal) => {
    const { response } = await openReply(path, { signal })
    const blob = await response.blob()
    signal.throwIfAborted()
    return { uri: URL.createObjectURL(blob) }
  },
  release: ({ uri }) => URL.revokeObjectURL(uri),
  freshMs: Infinity,
}
