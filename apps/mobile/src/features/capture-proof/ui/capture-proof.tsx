import { lazy, Suspense, useEffect, type ReactNode } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { Spinner } from '@/shared/ui/spinner'
import { resumePick } from '../model/recovered-pick'
import { TaskFrame } from './task-frame'

// The camera, the player and the image tools stay out of the browser's first download.
const loadSteps = (): Promise<typeof import('./steps')> => import('./steps')
const Steps = lazy(loadSteps)

/** The whole screen on which a child takes or picks a task's proof, looks at it and sends it. */
export function CaptureProof({ occurrence }: { occurrence: Occurrence }): ReactNode {
  return (
    <Suspense
      fallback={
        <TaskFrame occurrence={occurrence}>
          <Spinner large />
        </TaskFrame>
      }
    >
      <Steps occurrence={occurrence} />
    </Suspense>
  )
}

/** For when a child's app starts: fetches the camera's code while online, and resumes a pick. */
export function useCaptureStartup(): void {
  useEffect(() => void Promise.allSettled([loadSteps(), resumePick()]), [])
}
