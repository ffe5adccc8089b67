import type { ReactNode } from 'react'
import { FamilyGate } from '@/entities/family'
import { useReviews } from '@/entities/review'
import { useMember } from '@/entities/session'
import { ScreenStack } from '@/shared/ui/screen-stack'

function ParentScreens(): ReactNode {
  // Asked for here, so that it loads beside the family and not after it.
  useReviews()
  return (
    <FamilyGate>
      <ScreenStack />
    </FamilyGate>
  )
}

export function ParentLayout(): ReactNode {
  const member = useMember()
  return member?.role === 'parent' && <ParentScreens key={member.memberId} />
}
