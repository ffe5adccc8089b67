import { useState, type ReactNode } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '../../i18n'
import { Field } from '../form'
import { IconButton } from '../icon-button'
import { Picker } from './picker'
import type { PickerProps } from './types'

interface Props<Values extends FieldValues, Output> extends Pick<
  PickerProps,
  'mode' | 'label' | 'firstDay'
> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  hint?: string
  /** Offers to clear the field. */
  optional?: boolean
  className?: string
}

/** A calendar day or a time on the wall clock. Neither belongs to a zone. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  optional,
  className,
  ...picker
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  // A browser's input keeps a half-typed value unless it is made anew.
  const [timesCleared, setTimesCleared] = useState(0)

  function handleClear(): void {
    field.onChange('')
    setTimesCleared(timesCleared + 1)
  }

  return (
    <Field label={picker.label} hint={hint} error={fieldState.error?.message} className={className}>
      <View
        className={twMerge(
          'min-h-13 flex-row items-center rounded-2xl border bg-card',
          fieldState.invalid ? 'border-danger' : 'border-field-border',
        )}
      >
        <Picker
          key={timesCleared}
          {...picker}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChange={field.onChange}
        />
        {optional && field.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="soft"
            label={t('dateTime.clear', { label: picker.label })}
            className="-ml-3"
            onPress={handleClear}
          />
        )}
      </View>
    </Field>
  )
}
