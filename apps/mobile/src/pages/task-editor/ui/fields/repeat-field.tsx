import type { ReactNode } from 'react'
import type { Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import { Field, KEYBOARDS, TextField } from '@/shared/ui/form'
import { Segmented } from '@/shared/ui/segmented'
import type { FieldProps } from '../../model/schema'
import { REPEAT_MODES, useRepeatMode } from '../../model/use-repeat-mode'
import { DateFields } from './date-fields'
import { IntervalField } from './interval-field'
import { ToggleField } from './toggle-field'
import { WeekdaysField } from './weekdays-field'

const FREQUENCIES = ['daily', 'weekdays', 'monthly'] as const

export function RepeatField({ control, task }: FieldProps & { task?: Task }): ReactNode {
  const { mode, recurrence, setMode, setRecurrence } = useRepeatMode(control)
  const isAdvanced = mode === 'more'
  return (
    <>
      <Field label={t('tasks.repeat')}>
        <Segmented
          label={t('tasks.repeat')}
          options={REPEAT_MODES.map((value) => ({ value, label: t(`tasks.recurrences.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </Field>
      {isAdvanced && (
        <Field label={t('tasks.frequency')}>
          <Segmented
            label={t('tasks.frequency')}
            options={FREQUENCIES.map((value) => ({
              value,
              label: t(`tasks.frequencies.${value}`),
            }))}
            value={recurrence}
            onChange={setRecurrence}
          />
          {recurrence === 'weekdays' && <IntervalField control={control} />}
        </Field>
      )}
      {recurrence === 'weekdays' && <WeekdaysField control={control} />}
      {recurrence === 'monthly' && (
        <TextField
          selectTextOnFocus
          control={control}
          name="monthDay"
          label={t('tasks.monthDay')}
          hint={t('tasks.monthDayHint')}
          {...KEYBOARDS.digits}
        />
      )}
      {(isAdvanced || mode === 'once') && <DateFields control={control} task={task} />}
      {recurrence !== 'daily' && <ToggleField control={control} name="allowEarly" />}
    </>
  )
}
