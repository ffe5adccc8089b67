import { RECURRENCES } from '@tidyjar/api/inputs/task'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Field } from '@/shared/ui/form'
import { Segmented } from '@/shared/ui/segmented'
import type { FieldProps, TaskValues } from '../../model/schema'
import { WeekdaysField } from './weekdays-field'

export function RepeatField({ control }: FieldProps): ReactNode {
  const { today } = useFormat()
  const { field } = useController({ control, name: 'recurrence' })
  const start = useController({ control, name: 'startDate' }).field

  function handleChange(recurrence: TaskValues['recurrence']): void {
    field.onChange(recurrence)
    if (recurrence === 'once' && start.value < today) start.onChange(today)
  }

  return (
    <>
      <Field label={t('tasks.repeat')}>
        <Segmented
          label={t('tasks.repeat')}
          options={RECURRENCES.map((value) => ({ value, label: t(`tasks.recurrences.${value}`) }))}
          value={field.value}
          onChange={handleChange}
        />
      </Field>
      {field.value === 'weekdays' && <WeekdaysField control={control} />}
    </>
  )
}
