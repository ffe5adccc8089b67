import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { Child } from '@/entities/child'
import { formatRate, useSetInterest, type InterestRule } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { KeypadField, typedAmount } from '@/shared/ui/keypad'
import { Sheet } from '@/shared/ui/sheet'
import { Toggle } from '@/shared/ui/toggle'
import { createInterestSchema } from '../model/schemas'

interface Props {
  child: Child
  rule: InterestRule | null
  onClose: () => void
}

export function InterestSheet({ child, rule, onClose }: Props): ReactNode {
  const { currency } = useFormat()
  const setInterest = useSetInterest(child.id)
  const { form, submit } = useZodForm({
    schema: createInterestSchema(currency),
    defaultValues: {
      rateBasisPoints: rule ? formatRate(rule.rateBasisPoints) : '',
      capCents: rule ? typedAmount(rule.capCents, currency) : '',
      enabled: rule?.enabled ?? true,
    },
    onSubmit: (input) => setInterest.mutateAsync(input).then(onClose),
  })
  const { control } = form
  const enabled = useController({ control, name: 'enabled' }).field
  return (
    <Sheet
      title={t('interest.editTitle', { name: child.displayName })}
      caption={t(child.jars ? 'interest.basis.jars' : 'interest.basis.balance')}
      leading={<Avatar person={child} size={40} />}
      onClose={useCloseGuard(control, onClose)}
    >
      <TextField
        selectTextOnFocus
        control={control}
        name="rateBasisPoints"
        label={t('interest.rate')}
        inputMode="decimal"
      />
      <KeypadField
        control={control}
        name="capCents"
        caption={t('interest.cap')}
        onSubmit={submit}
      />
      <Toggle label={t('interest.enabled')} value={enabled.value} onChange={enabled.onChange} />
      <SubmitButton control={control} label={t('interest.submit')} onPress={submit} />
    </Sheet>
  )
}
