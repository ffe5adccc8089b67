import type { ReactNode } from 'react'
import { FamilyGate } from '@/entities/family'
import { useMember } from '@/entities/session'
import { ScreenStack } from '@/shared/ui/screen-stack'

export function ChildLayout(): ReactNode {
  const member = useMember()
  return (
    member?.role === 'child' && (
      <FamilyGate key={member.memberId}>
        <ScreenStack />
      </FamilyGate>
    )
  )
}
