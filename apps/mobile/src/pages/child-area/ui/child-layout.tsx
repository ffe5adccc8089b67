import type { ReactNode } from 'react'
import { FamilyGate } from '@/entities/family'
import { useMyOccurrences } from '@/entities/occurrence'
import { useMember } from '@/entities/session'
import { useUploadQueue } from '@/entities/submission'
import { useCaptureStartup } from '@/features/capture-proof'
import { useLiveUpdates } from '@/features/live-updates'
import { ScreenStack } from '@/shared/ui/screen-stack'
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

function ChildArea({ childId }: { childId: string }): ReactNode {
  useUploadQueue()
  useLiveUpdates()
  // Asked for here, so that it loads beside the family and not after it.
  useMyOccurrences(childId)
  return (
    <FamilyGate>
      <ChildScreens />
    </FamilyGate>
  )
}

export function ChildLayout(): ReactNode {
  const member = useMember()
  return member?.role === 'child' && <ChildArea key={member.memberId} childId={member.memberId} />
}
