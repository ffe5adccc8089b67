/** The temporary files of a photo or video that hasn't been sent yet. */
export interface DraftFiles {
  sizeBytes: (uri: string) => Promise<number>
  discard: (uri: string) => void
  /** Gives a smaller copy. Only a phone can make one. */
  shrinkVideo?: (uri: string, onProgress: (share: number) => void) => Promise<string>
}
