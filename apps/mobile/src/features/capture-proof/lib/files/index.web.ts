import type { DraftFiles } from './types'

export const draftFiles: DraftFiles = {
  sizeBytes: async (uri) => (await (await fetch(uri)).blob()).size,
  discard: (uri) => URL.revokeObjectURL(uri),
}
