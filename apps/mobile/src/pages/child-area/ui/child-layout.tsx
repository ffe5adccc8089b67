import { useEffect, type ReactNode } from 'react'
import { FamilyGate } from '@/entities/family'
import { useMyOccurrences } from '@/entities/occurrence'
import { useMember } from '@/entities/session'
import { isQueueLoaded } from '@/entities/submission'
import { useCaptureStartup } from '@/features/capture-proof'
import { useLiveUpdates } from '@/features/live-updates'
import { restoredMember } from '@/shared/api/saved-cache'
import { useStore } from '@/shared/lib/store'
import { ScreenStack } from '@/shared/ui/screen-stack'
import { hideToast } from '@/shared/ui/toast'
import { Celebration } from '@/widgets/celebration'

function ChildScreens(): ReactNode {
  useCaptureStartup()
  return (
    <>
      <ScreenStack />
      <Celebration />
    </>
  )
}

/** A separate component, so that an update of its query does not re-render the navigator. */
function ChildSubscriptions({ childId }: { childId: string }): null {
  useLiveUpdates()
  // A toast that is still shown belongs to the parent or sibling who had the device before.
  useEffect(() => hideToast(), [])
  // Asked for here, so that it loads beside the family and not after it.
  useMyOccurrences(childId)
  return null
}

function ChildArea({ childId }: { childId: string }): ReactNode {
  return (
    <>
      <ChildSubscriptions childId={childId} />
      <FamilyGate>
        <ChildScreens />
      </FamilyGate>
    </>
  )
}

export function ChildLayout(): ReactNode {
  const member = useMember()
  // Without this, an offline profile switch would show "No connection" until the cache has loaded.
  const isCacheRestored = useStore(restoredMember) === member
  // Without this, a reload of Submit Proof would open the camera for a task that is already queued.
  const hasQueue = useStore(isQueueLoaded)
  if (member?.role !== 'child' || !isCacheRestored || !hasQueue) return null
  return <ChildArea key={member.memberId} childId={member.memberId} />
}
