export interface MediaSource {
  uri: string
  headers?: Record<string, string>
}

/** Turns an API path into something that an image or a player can show. */
export interface MediaLoader {
  load: (path: string, signal: AbortSignal) => Promise<MediaSource>
  release?: (source: MediaSource) => void
  /** How long a source can be used again without loading it anew. */
  freshMs: number
}
