import type { MediaType } from '@tidyjar/api/inputs/proof'

/** A photo or video that is ready to send. */
export interface ProofFile {
  uri: string
  mediaType: MediaType
}

/** What the device keeps of a submission. Any run of the app can go on from it. */
export interface Submission {
  /** Also the name of its saved file. */
  id: string
  memberId: string
  occurrenceId: string
  title: string
  proofType: MediaType | 'none'
  completedAt: string
  uploadKey: string
  submitKey: string
  /** Set once the server has the file. */
  proofId?: string
  /** Set once the server has the submission. What stays is a receipt, without its file. */
  submittedAt?: string
  refusal?: string
}

export function isPending({ submittedAt, refusal }: Submission): boolean {
  return submittedAt === undefined && refusal === undefined
}
