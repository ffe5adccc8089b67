import type { Submission } from '../../model/submission'

interface Transfer {
  url: string
  headers: Record<string, string>
  /** They go ahead of the file, which the server reads as a stream. */
  fields: Record<string, string>
  signal: AbortSignal
  onProgress: (share: number) => void
}

export interface TransferReply {
  status: number
  body: string
  header: (name: string) => string | null
}

/** What the queue needs of a phone or a browser. Files are named by their submission's id. */
export interface Device {
  readQueue: () => Promise<Submission[]>
  writeQueue: (submissions: Submission[]) => Promise<void>
  /** Tells of writes by the browser's other tabs. */
  onOutsideWrite?: (listener: () => void) => void
  saveFile: (id: string, uri: string) => Promise<void>
  hasFile: (id: string) => Promise<boolean>
  deleteFilesExcept: (ids: string[]) => Promise<void>
  /** A multipart POST. It rejects if no answer comes. */
  postFile: (id: string, transfer: Transfer) => Promise<TransferReply>
}
