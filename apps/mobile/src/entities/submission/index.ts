export {
  forgetSubmission,
  isQueueLoaded,
  queueSubmission,
  unsentCount,
  watchQueue,
} from './model/queue'
export { cancelUpload } from './model/runner'
export type { ProofFile } from './model/submission'
export { useQueuedSubmissions, useUploadQueue, type QueuedSubmission } from './model/use-queue'
export { RefusedSubmissions } from './ui/refused-submissions'
