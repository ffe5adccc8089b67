import { useEffect, type ReactNode } from 'react'
import { useChildPicker } from '@/entities/child'
import { useFamily } from '@/entities/family'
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

  const { child, picker } = useChildPicker(useFamily().children, childId)
  return (
    child && (
      <PayoutForm child={child} preset={preset} onClose={onClose}>
        {picker}
        {question && <QuestionDialog key={question.key} question={question} onDone={onClose} />}
      </PayoutForm>
    )
  )
}
