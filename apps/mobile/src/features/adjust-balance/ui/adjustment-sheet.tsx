import type { ReactNode } from 'react'
import { useChildPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { AdjustmentForm } from './adjustment-form'

/** Without a `childId`, the sheet lets the parent pick the child. */
export function AdjustmentSheet({
  childId,
  onClose,
}: {
  childId?: string
  onClose: () => void
}): ReactNode {
  const { child, picker } = useChildPicker(useFamily().children, childId)
  return (
    child && (
      <AdjustmentForm child={child} onClose={onClose}>
        {picker}
      </AdjustmentForm>
    )
  )
}
