import { PAYOUT_METHODS, type PayoutMethod } from '@tidyjar/api/inputs/ledger'
import { readAmount, type Jar } from '@tidyjar/money'
import { useState, type PropsWithChildren, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { Child } from '@/entities/child'
import { JarPicker } from '@/entities/savings'
import { LOCALE, t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { Chip } from '@/shared/ui/chip'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { KeypadField, typedAmount } from '@/shared/ui/keypad'
import { Pressable } from '@/shared/ui/pressable'
import { Segmented } from '@/shared/ui/segmented'
import { Sheet } from '@/shared/ui/sheet'
import { describePayout } from '../model/describe-payout'
import { PAYMENT_APPS } from '../model/payment-apps'
import { usePayoutForm, type PayoutPreset } from '../model/use-payout-form'

type Props = PropsWithChildren<{ child: Child; preset?: PayoutPreset; onClose: () => void }>

export function PayoutForm({ child, preset, onClose, children }: Props): ReactNode {
  const format = useFormat()
  const { currency, amount } = format
  const [jar, setJar] = useState<Jar>(preset?.jar ?? 'spend')
  const [method, setMethod] = useState<PayoutMethod>('cash')
  const { form, submit } = usePayoutForm(child, { method, jar, preset }, onClose)
  const { control } = form
  const { cents = 0 } = readAmount(useWatch({ control, name: 'amountCents' }), currency, LOCALE)

  function handlePayAll(): void {
    form.setValue('amountCents', typedAmount(child.balanceCents, currency), {
      shouldValidate: true,
    })
  }

  return (
    <Sheet
      title={t('payout.title', { name: child.displayName })}
      caption={t('ledger.balance', { amount: amount(child.balanceCents) })}
      leading={<Avatar person={child} size={40} />}
      action={
        child.balanceCents > 0 && (
          <Pressable className="min-h-11 justify-center" onPress={handlePayAll}>
            <Chip label={t('payout.payAll')} />
          </Pressable>
        )
      }
      onClose={useCloseGuard(control, onClose)}
    >
      {children}
      <KeypadField
        control={control}
        name="amountCents"
        {...describePayout(child, cents, jar, format)}
        onSubmit={submit}
      >
        {child.jars && <JarPicker jars={child.jars} value={jar} onChange={setJar} />}
        <Segmented
          label={t('payout.method')}
          options={PAYOUT_METHODS.map((value) => ({ value, label: t(`payout.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      </KeypadField>
      {method === 'cash' && (
        <TextField
          control={control}
          name="note"
          label={t('payout.note')}
          onSubmitEditing={submit}
        />
      )}
      {method !== 'cash' && (
        <TextField
          control={control}
          name="handle"
          label={t(`payout.handles.${method}`)}
          hint={t(PAYMENT_APPS[method].about(currency))}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      <SubmitButton
        control={control}
        icon={method === 'cash' ? 'cash-outline' : 'open-outline'}
        label={t(method === 'cash' ? 'payout.recordCash' : 'payout.open', {
          app: t(`payout.methods.${method}`),
        })}
        onPress={submit}
      />
    </Sheet>
  )
}
