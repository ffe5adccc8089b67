import { after, DAY_MS } from '@tidyjar/dates'
import { removeFiles } from '../media/proof-files'
import { endLapsedHolds, forgetFiles, listDiscardedFiles } from '../repository/media-files'
import {
  deleteExpiredProofs,
  extendWaitingProofs,
  listFamiliesWithExpiredProofs,
} from '../repository/proofs'
import type { Context } from './context'
import { changeEachFamily } from './sweep-batches'

export async function expireMedia(context: Context): Promise<void> {
  const familyIds = await listFamiliesWithExpiredProofs(context, context.now)
  await changeEachFamily(context, familyIds, async (change) => {
    // A submission waits for as long as it takes, also after an undo. Its decision sets the date.
    await extendWaitingProofs(change, change.now, after(change.now, 7 * DAY_MS))
    for (const { childId } of await deleteExpiredProofs(change, change.now))
      change.touched.add(childId)
  })
}

/** For files that no proof has. If the store fails, their row stays and the sweep tries again. */
export async function eraseFiles(context: Context, storageKey: string): Promise<void> {
  try {
    await removeFiles(context.runtime.mediaStore, storageKey)
    await forgetFiles(context, storageKey)
  } catch (err) {
    context.runtime.logger.error({ err, storageKey }, 'media not removed')
  }
}

export async function removeDiscardedMedia(context: Context): Promise<void> {
  await endLapsedHolds(context, context.now)
  for (const storageKey of await listDiscardedFiles(context)) await eraseFiles(context, storageKey)
}
