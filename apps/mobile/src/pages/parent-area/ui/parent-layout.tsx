import type { ReactNode } from 'react'
import { FamilyGate } from '@/entities/family'
import { usePushNotices } from '@/entities/notification'
import { useReviews } from '@/entities/review'
import { useMember } from '@/entities/session'
import { useLiveUpdates } from '@/features/live-updates'
import { OpenPayoutQuestion } from '@/features/record-payout'
import { ScreenStack } from '@/shared/ui/screen-stack'

/** A separate component, so that an update of its queries does not re-render the navigator. */
function ParentSubscriptions(): null {
  useLiveUpdates()
  usePushNotices()
  // Asked for here, so that it loads beside the family and not after it.
  useReviews()
  return null
}

function ParentScreens(): ReactNode {
  return (
    <>
      <ParentSubscriptions />
      <FamilyGate>
        <ScreenStack />
        <OpenPayoutQuestion />
      </FamilyGate>
    </>
  )
}

export function ParentLayout(): ReactNode {
  const member = useMember()
  return member?.role === 'parent' && <ParentScreens key={member.memberId} />
}
