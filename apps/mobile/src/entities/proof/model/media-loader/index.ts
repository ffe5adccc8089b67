import { openReply } from '@/shared/api/open-reply'
import type { MediaLoader } from './types'

/** Native views download by themselves but can't renew a token, so a HEAD finds one that works. */
export const mediaLoader: MediaLoader = {
  load: async (path, signal) => (await openReply(path, { method: 'HEAD', signal })).source,
  freshMs: 0,
}
