import { useEffect, useState } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { getSubmissionKey } from './use-selection'

/** Longer than the gap between the taps of a double tap. */
const PAUSE_MS = 600

/** True for a moment after cards changed places, when a tap was meant for the card that was there. */
export function useJustMoved(queue: Occurrence[]): boolean {
  const order = queue.map(getSubmissionKey).join()
  const [shown, setShown] = useState({ order, justMoved: false })
  // A card that joins at the end moves no other.
  if (order !== shown.order)
    setShown({ order, justMoved: shown.justMoved || !order.startsWith(shown.order) })

  useEffect(() => {
    if (!shown.justMoved) return undefined
    const timer = setTimeout(
      () => setShown((latest) => (latest === shown ? { ...shown, justMoved: false } : latest)),
      PAUSE_MS,
    )
    return () => clearTimeout(timer)
  }, [shown])
  return shown.justMoved
}
