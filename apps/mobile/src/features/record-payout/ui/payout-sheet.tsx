import { useEffect, useState, type ReactNode } from 'react'
import { ChildPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useStore } from '@/shared/lib/store'
import { isSheetOpen, openQuestion } from '../model/payout-question'
import type { PayoutPreset } from '../model/use-payout-form'
import { PayoutForm } from './payout-form'
import { QuestionDialog } from './question-dialog'

/** Without a `childId`, the sheet lets the parent pick the child. */
export function PayoutSheet({
  childId,
  preset,
  onClose,
}: {
  childId?: string
  preset?: PayoutPreset
  onClose: () => void
}): ReactNode {
  const question = useStore(openQuestion)
  useEffect(() => {
    isSheetOpen.set(true)
    return () => isSheetOpen.set(false)
  }, [])

  const { children } = useFamily()
  const [pickedId, setPickedId] = useState(childId ?? children[0]?.id)
  const child = children.find(({ id }) => id === pickedId)
  return (
    child && (
      <PayoutForm child={child} preset={preset} onClose={onClose}>
        {!childId && children.length > 1 && (
          <ChildPicker
            label={t('ledger.child')}
            options={children}
            value={child.id}
            onChange={setPickedId}
          />
        )}
        {question && <QuestionDialog key={question.key} question={question} onDone={onClose} />}
      </PayoutForm>
    )
  )
}
