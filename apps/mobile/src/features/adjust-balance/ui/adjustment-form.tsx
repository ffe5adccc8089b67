import { adjustmentInput } from '@tidyjar/api/inputs/ledger'
import { readAmount, type Jar } from '@tidyjar/money'
import { useState, type PropsWithChildren, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { Child } from '@/entities/child'
import { useAdjustBalance } from '@/entities/ledger'
import { JarPicker } from '@/entities/savings'
import { LOCALE, t } from '@/shared/i18n'
import { amountField, useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { KeypadField } from '@/shared/ui/keypad'
import { Segmented } from '@/shared/ui/segmented'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'

const DIRECTIONS = ['add', 'take'] as const

type Props = PropsWithChildren<{ child: Child; onClose: () => void }>

export function AdjustmentForm({ child, onClose, children }: Props): ReactNode {
  const format = useFormat()
  const adjustBalance = useAdjustBalance()
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('add')
  const [jar, setJar] = useState<Jar>('spend')
  const sign = direction === 'add' ? 1 : -1
  const name = child.displayName
  const { form, submit } = useZodForm({
    schema: adjustmentInput
      .pick({ note: true })
      .extend({ amountCents: amountField(format.currency) }),
    defaultValues: { amountCents: '', note: '' },
    async onSubmit({ amountCents, note }) {
      await adjustBalance.mutateAsync({
        childId: child.id,
        amountCents: sign * amountCents,
        note,
        jar,
      })
      onClose()
      const amount = format.amount(amountCents)
      showToast({ message: t(`ledger.adjust.saved.${direction}`, { amount, name }) })
    },
  })
  const { control } = form
  const { cents = 0 } = readAmount(
    useWatch({ control, name: 'amountCents' }),
    format.currency,
    LOCALE,
  )
  return (
    <Sheet
      title={t('ledger.adjust.title', { name })}
      caption={t('ledger.balance', { amount: format.amount(child.balanceCents) })}
      leading={<Avatar person={child} size={40} />}
      onClose={useCloseGuard(control, onClose)}
    >
      {children}
      <KeypadField
        control={control}
        name="amountCents"
        caption={t('ledger.adjust.after', {
          amount: format.amount(child.balanceCents + sign * cents),
        })}
        onSubmit={submit}
      >
        <Segmented
          label={t('ledger.adjust.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`ledger.adjust.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
        {child.jars && <JarPicker jars={child.jars} value={jar} onChange={setJar} />}
      </KeypadField>
      <TextField
        control={control}
        name="note"
        label={t('ledger.adjust.note')}
        placeholder={t('ledger.adjust.notePlaceholder')}
        onSubmitEditing={submit}
      />
      <SubmitButton control={control} label={t('ledger.adjust.submit')} onPress={submit} />
    </Sheet>
  )
}
