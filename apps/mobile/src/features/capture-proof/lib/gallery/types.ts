import type { MediaType } from '@tidyjar/api/inputs/proof'
import type { Capture } from '../../model/capture'

export interface RecoveredPick {
  occurrenceId: string
  capture: Capture
}

export interface Gallery {
  /** Gives nothing if the child cancels. */
  pick: (mediaType: MediaType, occurrenceId: string) => Promise<Capture | undefined>
  /** What was picked while Android had ended the app to free memory. */
  recoverPick?: () => Promise<RecoveredPick | undefined>
}
