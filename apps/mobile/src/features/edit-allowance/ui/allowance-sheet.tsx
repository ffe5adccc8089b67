import { FREQUENCIES } from '@tidyjar/api/inputs/allowance'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useSetAllowance, type AllowanceRule } from '@/entities/allowance'
import type { Child } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { KEYBOARDS, SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { KeypadField } from '@/shared/ui/keypad'
import { Segmented } from '@/shared/ui/segmented'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'
import { Toggle } from '@/shared/ui/toggle'
import { WeekdayPicker } from '@/shared/ui/weekday-picker'
import { allowanceSchema, allowanceValues } from '../model/allowance-form'

interface Props {
  child: Child
  rule: AllowanceRule | undefined
  onClose: () => void
}

export function AllowanceSheet({ child, rule, onClose }: Props): ReactNode {
  const format = useFormat()
  const setAllowance = useSetAllowance(child.id)
  const { form, submit } = useZodForm({
    schema: allowanceSchema(format.currency),
    defaultValues: allowanceValues(rule, format.currency),
    async onSubmit(input) {
      const { nextDay } = await setAllowance.mutateAsync(input)
      onClose()
      const day = nextDay && format.relativeDay(nextDay)
      const noPaydayKey = input.enabled ? 'allowance.savedPaused' : 'allowance.savedOff'
      showToast({ message: day ? t('allowance.saved', { day }) : t(noPaydayKey) })
    },
  })
  const { control } = form
  const frequency = useController({ control, name: 'frequency' }).field
  const weekday = useController({ control, name: 'weekday' }).field
  const enabled = useController({ control, name: 'enabled' }).field
  return (
    <Sheet
      title={t('allowance.editTitle', { name: child.displayName })}
      leading={<Avatar person={child} size={40} />}
      onClose={useCloseGuard(control, onClose)}
    >
      <KeypadField
        control={control}
        name="amountCents"
        caption={t(enabled.value ? `allowance.once.${frequency.value}` : 'allowance.off')}
        onSubmit={submit}
      />
      <Segmented
        label={t('allowance.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`allowance.frequencies.${value}`),
        }))}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {frequency.value === 'weekly' ? (
        <WeekdayPicker
          label={t('allowance.weekday')}
          value={weekday.value}
          onPress={weekday.onChange}
        />
      ) : (
        <TextField
          selectTextOnFocus
          control={control}
          name="monthDay"
          label={t('allowance.monthDay')}
          {...KEYBOARDS.digits}
          onSubmitEditing={submit}
        />
      )}
      <Toggle label={t('allowance.enabled')} value={enabled.value} onChange={enabled.onChange} />
      <SubmitButton control={control} label={t('allowance.save')} onPress={submit} />
    </Sheet>
  )
}
