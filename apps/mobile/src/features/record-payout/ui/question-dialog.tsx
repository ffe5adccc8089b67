import type { PayoutInput } from '@tidyjar/api/inputs/ledger'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { useRecordPayout } from '@/entities/ledger'
import { t } from '@/shared/i18n'
import { errorText, hasCode } from '@/shared/lib/error-text'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { Dialog } from '@/shared/ui/dialog'
import { showToast } from '@/shared/ui/toast'
import { keepQuestion, postponedKey, type PayoutQuestion } from '../model/payout-question'
import { AppHelp } from './app-help'
import { PaymentDetails } from './payment-details'

/** The money has already been sent, so each of these refusals offers a way to record it. */
const RETRIES = [
  { code: 'EXCEEDS_BALANCE', label: 'asAdvance', overrides: { advance: true } },
  { code: 'REQUEST_CLOSED', label: 'asSeparate', overrides: { requestId: null } },
  { code: 'GOAL_CLOSED', label: 'asSeparate', overrides: { goalId: null } },
  { code: 'NOT_FOUND', label: 'asSeparate', overrides: { goalId: null } },
] as const

interface Props {
  question: PayoutQuestion
  /** The payout was recorded, or the question put off. After a no, the parent may try again. */
  onDone?: () => void
}

export function QuestionDialog({ question, onDone }: Props): ReactNode {
  const { handle: _handle, ...payout } = question
  const { key, childId, amountCents } = payout
  const format = useFormat()
  const isOnline = useOnline()
  const { mutate, variables: lastTry, error, isPending } = useRecordPayout()
  const name = useFamily().children.find(({ id }) => id === childId)?.displayName
  // A deleted child has no balance left to pay from.
  useEffect(() => {
    if (!name) void keepQuestion(null)
  }, [name])
  if (!name) return null

  const handleRecorded = async (): Promise<void> => {
    await keepQuestion(null)
    onDone?.()
    showToast({ message: t('payout.recorded', { name, amount: format.amount(amountCents) }) })
  }

  function recordPayout(overrides: Partial<PayoutInput>): void {
    mutate({ ...payout, ...lastTry, ...overrides }, { onSuccess: handleRecorded })
  }

  function handleLater(): void {
    postponedKey.set(key)
    onDone?.()
  }

  const retry = RETRIES.find(({ code }) => hasCode(error, code))
  return (
    <Dialog
      title={t('payout.question.title')}
      message={t('payout.question.message', { name })}
      onClose={handleLater}
    >
      <PaymentDetails question={question} />
      <AppHelp
        question={question}
        canRecord={isOnline && !isPending}
        onCash={() => recordPayout({ method: 'cash' })}
      />
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      {isOnline && error && <Banner tone="danger" message={errorText(error)} />}
      <Button
        label={t(`payout.question.${retry?.label ?? 'yes'}`)}
        disabled={!isOnline}
        loading={isPending}
        onPress={() => recordPayout(retry?.overrides ?? { method: question.method })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="secondary"
          className="grow"
          label={t('payout.question.no')}
          disabled={isPending}
          onPress={() => keepQuestion(null)}
        />
        <Button
          small
          variant="secondary"
          className="grow"
          label={t('payout.question.later')}
          disabled={isPending}
          onPress={handleLater}
        />
      </View>
    </Dialog>
  )
}
