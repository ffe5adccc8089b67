/** What a camera or the gallery gave, before it is checked and compressed. */
export type Capture =
  | { mediaType: 'photo'; uri: string; width: number; height: number }
  | { mediaType: 'video'; uri: string; durationSec?: number }

/** At this rate a minute of 720p takes about 23 MB. A recorder's default would pass the limit. */
export const VIDEO_BITS_PER_SEC = 3_000_000

/** Its message is for the child. */
export class CaptureProblem extends Error {}
