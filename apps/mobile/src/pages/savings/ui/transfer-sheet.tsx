import { JARS, type Jar, type JarBalances } from '@tidyjar/money'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'
import type { Child } from '@/entities/child'
import { JarPicker, useTransferBetweenJars } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { amountField, useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { Field, SubmitButton, useCloseGuard } from '@/shared/ui/form'
import { KeypadField } from '@/shared/ui/keypad'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'

interface Props {
  child: Child
  jars: JarBalances
  onClose: () => void
}

export function TransferSheet({ child, jars, onClose }: Props): ReactNode {
  const format = useFormat()
  const transfer = useTransferBetweenJars(child.id)
  const [from, setFrom] = useState<Jar>('spend')
  const [to, setTo] = useState<Jar>('save')
  const names = { from: t(`jars.names.${from}`), to: t(`jars.names.${to}`) }
  const { form, submit } = useZodForm({
    // The only upper limit is the source jar's balance, which the server checks.
    schema: z.object({
      amountCents: amountField(format.currency, { limitCents: Number.MAX_SAFE_INTEGER }),
    }),
    defaultValues: { amountCents: '' },
    async onSubmit({ amountCents }) {
      await transfer.mutateAsync({ from, to, amountCents })
      onClose()
      const amount = format.amount(amountCents)
      showToast({ message: t('jars.transfer.saved', { amount, jar: names.to }) })
    },
  })
  const { control } = form

  function handleFromChange(jar: Jar): void {
    if (jar === to) setTo(from)
    setFrom(jar)
    form.clearErrors()
  }

  return (
    <Sheet
      title={t('jars.transfer.title', { name: child.displayName })}
      leading={<Avatar person={child} size={40} />}
      onClose={useCloseGuard(control, onClose)}
    >
      <KeypadField
        control={control}
        name="amountCents"
        caption={t('jars.direction', names)}
        onSubmit={submit}
      >
        <Field label={t('jars.transfer.from')}>
          <JarPicker
            label={t('jars.transfer.from')}
            jars={jars}
            value={from}
            onChange={handleFromChange}
          />
        </Field>
        <Field label={t('jars.transfer.to')}>
          <JarPicker
            label={t('jars.transfer.to')}
            jars={jars}
            options={JARS.filter((jar) => jar !== from)}
            value={to}
            onChange={setTo}
          />
        </Field>
      </KeypadField>
      <SubmitButton
        control={control}
        icon="swap-horizontal"
        label={t('jars.transfer.submit', { jar: names.to })}
        onPress={submit}
      />
    </Sheet>
  )
}
