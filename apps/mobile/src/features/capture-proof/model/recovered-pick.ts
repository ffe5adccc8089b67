import { router } from 'expo-router'
import { createStore } from '@/shared/lib/store'
import { gallery } from '../lib/gallery'
import type { RecoveredPick } from '../lib/gallery/types'

/** Waits here until its task's screen takes it. */
export const recoveredPick = createStore<RecoveredPick | undefined>(undefined)

/** Returns to the task whose pick the system cut short. */
export async function resumePick(): Promise<void> {
  const pick = await gallery.recoverPick?.()
  if (!pick) return
  recoveredPick.set(pick)
  router.navigate(`/submit/${pick.occurrenceId}`)
}
