import { MAX_BULK_APPROVALS } from '@tidyjar/api/inputs/decision'
import { useState } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { toggleItem } from '@/shared/lib/toggle-item'

export interface Selection {
  isActive: boolean
  selected: Occurrence[]
  /** Turns the selection mode on, with `occurrences` selected. */
  select: (occurrences: Occurrence[]) => void
  toggle: (occurrence: Occurrence) => void
  close: () => void
}

/** Includes `submittedAt`, so that a resubmission counts as another item. */
export function getSubmissionKey({ id, submittedAt }: Occurrence): string {
  return `${id} ${submittedAt}`
}

/** A submission that arrives or is replaced after `select` stays unselected. */
export function useSelection(queue: Occurrence[]): Selection {
  const [keys, setKeys] = useState<string[] | null>(null)
  if (keys && queue.length === 0) setKeys(null)
  return {
    isActive: keys !== null,
    selected: queue.filter((occurrence) => keys?.includes(getSubmissionKey(occurrence))),
    select: (occurrences) =>
      setKeys(occurrences.slice(0, MAX_BULK_APPROVALS).map(getSubmissionKey)),
    toggle: (occurrence) => setKeys(toggleItem(keys ?? [], getSubmissionKey(occurrence))),
    close: () => setKeys(null),
  }
}
