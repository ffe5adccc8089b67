import { useState, type ReactNode } from 'react'
import { ChildPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { AdjustmentForm } from './adjustment-form'

/** Without a `childId`, the sheet lets the parent pick the child. */
export function AdjustmentSheet({
  childId,
  onClose,
}: {
  childId?: string
  onClose: () => void
}): ReactNode {
  const { children } = useFamily()
  const [pickedId, setPickedId] = useState(childId ?? children[0]?.id)
  const child = children.find(({ id }) => id === pickedId)
  return (
    child && (
      <AdjustmentForm child={child} onClose={onClose}>
        {!childId && children.length > 1 && (
          <ChildPicker
            label={t('ledger.child')}
            options={children}
            value={child.id}
            onChange={setPickedId}
          />
        )}
      </AdjustmentForm>
    )
  )
}
