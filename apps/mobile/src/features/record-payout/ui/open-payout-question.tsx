import { useEffect, type ReactNode } from 'react'
import { useStore } from '@/shared/lib/store'
import { isSheetOpen, openQuestion, postponedKey, restoreQuestion } from '../model/payout-question'
import { QuestionDialog } from './question-dialog'

/** Asks about a payment that was left unanswered, over whichever screen is open. */
export function OpenPayoutQuestion(): ReactNode {
  const question = useStore(openQuestion)
  const isAskedInSheet = useStore(isSheetOpen)
  const postponed = useStore(postponedKey)
  useEffect(() => void restoreQuestion(), [])
  if (!question || isAskedInSheet || question.key === postponed) return null
  return <QuestionDialog key={question.key} question={question} />
}
