import { MAX_VIDEO_SEC } from '@tidyjar/api/inputs/proof'
import { useEffect, useState } from 'react'

/** The seconds that a recording has left. The recorder itself stops at the limit. */
export function useCountdown(isRecording: boolean): number {
  const [elapsedSec, setElapsedSec] = useState(0)
  useEffect(() => {
    if (!isRecording) return undefined
    const startedAt = Date.now()
    const timer = setInterval(() => setElapsedSec(Math.floor((Date.now() - startedAt) / 1000)), 250)
    return () => {
      clearInterval(timer)
      setElapsedSec(0)
    }
  }, [isRecording])
  return Math.max(MAX_VIDEO_SEC - elapsedSec, 0)
}
