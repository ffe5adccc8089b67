import { useState, type ReactNode } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { Icon } from '../icon'
import { Pressable } from '../pressable'
import { Sheet } from '../sheet'
import { Text } from '../text'
import { Field } from './field'
import { OptionSearch, type Option } from './option-search'

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  hint?: string
  disabled?: boolean
  options: Option[]
}

/** One choice out of a long list, which opens in a sheet with a search box. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
  options,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const shown = options.find((option) => option.value === field.value)?.label ?? String(field.value)

  function handlePick(value: string): void {
    field.onChange(value)
    setIsOpen(false)
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Pressable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        className="min-h-13 flex-row items-center gap-2 rounded-2xl border border-field-border bg-card px-4 py-2"
        onPress={() => setIsOpen(true)}
      >
        <Text className="flex-1 font-label text-[1.0625rem]">{shown}</Text>
        <Icon name="chevron-down" tone="soft" size={18} />
      </Pressable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionSearch options={options} value={field.value} onPick={handlePick} />
        </Sheet>
      )}
    </Field>
  )
}
