export const MEDIA_TYPES = ['photo', 'video'] as const

export type MediaType = (typeof MEDIA_TYPES)[number]

export const MEGABYTE = 1024 ** 2
export const MAX_MEDIA_MB: Record<MediaType, number> = { photo: 10, video: 50 }
export const MAX_VIDEO_SEC = 60

/** Recorders overshoot, so a video counts as 60 s until it reaches 61. */
export function isVideoTooLong(durationSec: number): boolean {
  return durationSec >= MAX_VIDEO_SEC + 1
}
