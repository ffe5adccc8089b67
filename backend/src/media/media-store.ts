import type { Readable } from 'node:stream'

/** Holds sealed files by key. It never sees a picture in the clear. */
export interface MediaStore {
  /** Stores all of the content, durably, or none of it. */
  put: (key: string, content: Readable) => Promise<void>
  /** Reads from `start` to `end`, both included. */
  read: (key: string, start: number, end: number) => Promise<Readable>
  /** Succeeds also when the file is already gone. */
  remove: (key: string) => Promise<void>
}
