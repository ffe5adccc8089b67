import type { PayoutMethod } from '@tidyjar/api/inputs/ledger'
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

interface Props {
  question: PayoutQuestion
  /** The payout was recorded, or the question put off. After a no, the parent may try again. */
  onDone?: () => void
}

export function QuestionDialog({ question, onDone }: Props): ReactNode {
  const { key, childId, amountCents } = question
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

  function record(method: PayoutMethod, advance = lastTry?.advance ?? question.advance): void {
    mutate({ key, childId, amountCents, method, advance }, { onSuccess: handleRecorded })
  }

  function handleLater(): void {
    postponedKey.set(key)
    onDone?.()
  }

  const needsAdvance = lastTry && hasCode(error, 'EXCEEDS_BALANCE')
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
        onCash={() => record('cash')}
      />
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline" message={t('common.needsConnection')} />
      )}
      {isOnline && error && <Banner tone="danger" message={errorText(error)} />}
      <Button
        label={t(needsAdvance ? 'payout.question.asAdvance' : 'payout.question.yes')}
        disabled={!isOnline}
        loading={isPending}
        onPress={() => (needsAdvance ? record(lastTry.method, true) : record(question.method))}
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
