import { payoutRequestInput } from '@tidyjar/api/inputs/payout-request'
import type { Jar } from '@tidyjar/money'
import { useState, type ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { JarPicker, useRequestPayout, type Goal } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { amountField, useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { KeypadField, typedAmount } from '@/shared/ui/keypad'
import { Sheet } from '@/shared/ui/sheet'

interface Props {
  child: Child
  /** The reached goal that the request is for, which prefills the form. */
  goal?: Goal
  onClose: () => void
}

export function RequestSheet({ child, goal, onClose }: Props): ReactNode {
  const { currency, amount } = useFormat()
  const requestPayout = useRequestPayout()
  const [jar, setJar] = useState<Jar>(goal ? 'save' : 'spend')
  const { form, submit } = useZodForm({
    // The only upper limit is the balance, which the server checks.
    schema: payoutRequestInput.pick({ note: true }).extend({
      amountCents: amountField(currency, { limitCents: Number.MAX_SAFE_INTEGER }),
    }),
    defaultValues: {
      amountCents: goal ? typedAmount(goal.priceCents, currency) : '',
      note: goal?.name ?? '',
    },
    onSubmit: (input) =>
      requestPayout.mutateAsync({ ...input, jar, goalId: goal?.id }).then(onClose),
  })
  const { control } = form
  return (
    <Sheet
      title={t('payoutRequests.ask')}
      caption={t('payoutRequests.available', { amount: amount(child.balanceCents) })}
      onClose={useCloseGuard(control, onClose)}
    >
      <KeypadField
        control={control}
        name="amountCents"
        caption={t('payoutRequests.askCaption')}
        onSubmit={submit}
      >
        {child.jars && <JarPicker jars={child.jars} value={jar} onChange={setJar} />}
      </KeypadField>
      <TextField
        control={control}
        name="note"
        label={t('payoutRequests.note')}
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={control}
        icon="paper-plane"
        label={t('payoutRequests.submit')}
        onPress={submit}
      />
    </Sheet>
  )
}
