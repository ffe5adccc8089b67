import { payoutInput, type PayoutMethod } from '@tidyjar/api/inputs/ledger'
import { handleField } from '@tidyjar/api/inputs/payment-handles'
import { limitCentsOf, type Jar } from '@tidyjar/money'
import { useEffect } from 'react'
import type { Child } from '@/entities/child'
import { useHandles, useRecordPayout, useSaveHandles } from '@/entities/ledger'
import { t } from '@/shared/i18n'
import { amountField, useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { confirm } from '@/shared/ui/dialog'
import { typedAmount } from '@/shared/ui/keypad'
import { showError, showToast } from '@/shared/ui/toast'
import { startPayment } from './start-payment'

interface Fields<Amount> {
  amountCents: Amount
  note?: string | null
  handle: string
}

/** The form's initial values, and the goal or request that the payout closes. */
export interface PayoutPreset {
  amountCents: number
  note: string
  jar: Jar
  goalId?: string
  requestId?: string
}

/** Records cash at once. Any other method opens its app and leaves a question to answer. */
export function usePayoutForm(
  child: Child,
  { method, jar, preset }: { method: PayoutMethod; jar: Jar; preset?: PayoutPreset },
  onRecorded: () => void,
): ReturnType<typeof useZodForm<Fields<string>, Fields<number>>> {
  const { id: childId, displayName: name, balanceCents } = child
  const { currency, amount } = useFormat()
  const recordPayout = useRecordPayout()
  const saveHandles = useSaveHandles(childId)
  const handles = useHandles(childId).data
  const savedHandle = (method !== 'cash' && handles?.[method]) || ''

  function confirmAdvance(amountCents: number): Promise<boolean> {
    return confirm({
      title: t('payout.advance.title'),
      message: t('payout.advance.message', { name, after: amount(balanceCents - amountCents) }),
      label: t('payout.advance.confirm'),
    })
  }

  const { form, submit } = useZodForm<Fields<string>, Fields<number>>({
    schema: payoutInput.pick({ note: true }).extend({
      amountCents: amountField(currency, { limitCents: balanceCents + limitCentsOf(currency) }),
      handle: handleField,
    }),
    defaultValues: {
      amountCents: preset ? typedAmount(preset.amountCents, currency) : '',
      note: preset?.note ?? '',
      handle: '',
    },
    async onSubmit({ amountCents, note, handle }) {
      const advance = amountCents > balanceCents
      if (advance && !(await confirmAdvance(amountCents))) return
      const payout = {
        childId,
        amountCents,
        advance,
        jar,
        goalId: preset?.goalId,
        requestId: preset?.requestId,
      }
      if (method === 'cash') {
        await recordPayout.mutateAsync({ ...payout, method, note })
        onRecorded()
        showToast({ message: t('payout.recorded', { name, amount: amount(amountCents) }) })
      } else if (payout.requestId && payout.requestId !== child.payoutRequest?.id) {
        // The server would refuse the payout only after the money had been sent in the other app.
        form.setError('root', { message: t('payoutRequests.noLongerPending') })
      } else {
        // Not awaited: a browser blocks a window that opens long after the tap.
        if (handle !== savedHandle) saveHandles.mutate({ [method]: handle }, { onError: showError })
        await startPayment({ ...payout, method, handle }, currency)
      }
    },
  })

  const { resetField } = form
  useEffect(() => {
    resetField('handle', { defaultValue: savedHandle })
  }, [resetField, savedHandle, childId, method])

  return { form, submit }
}
