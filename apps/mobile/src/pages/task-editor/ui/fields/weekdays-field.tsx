import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { toggleItem } from '@/shared/lib/toggle-item'
import { Field } from '@/shared/ui/form'
import { WeekdayPicker } from '@/shared/ui/weekday-picker'
import type { FieldProps } from '../../model/schema'

export function WeekdaysField({ control }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'weekdays' })
  return (
    <Field label={t('tasks.days')} error={fieldState.error?.message}>
      <WeekdayPicker
        label={t('tasks.days')}
        value={field.value}
        onPress={(weekday) => field.onChange(toggleItem(field.value, weekday))}
      />
    </Field>
  )
}
