import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { View, type TextInput } from 'react-native'
import { useFormat } from '../../lib/format'
import { LiveText } from '../text'
import type { Tone } from '../tone'
import { AmountInput } from './amount-input'
import { Keys } from './keys'
import { afterKey, notationOf } from './notation'

// A browser would scroll to the field, which moves the keys from under the finger.
const IN_PLACE = { preventScroll: true }

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** The line under the amount. An error takes its place. */
  caption: string
  captionTone?: Tone
  /** Goes between the amount and the keys. */
  children?: ReactNode
  onSubmit: () => void
}

export function KeypadField<Values extends FieldValues, Output>({
  control,
  name,
  caption,
  captionTone,
  children,
  onSubmit,
}: Props<Values, Output>): ReactNode {
  const notation = notationOf(useFormat().currency)
  const {
    field,
    fieldState: { error },
  } = useController({ control, name })
  const input = useRef<TextInput & { focus: (options: typeof IN_PLACE) => void }>(null)
  useEffect(() => input.current?.focus(IN_PLACE), [])
  const [lastTyped, setLastTyped] = useState('')
  // Typing replaces an amount that the form filled in.
  const isFilledIn = field.value !== lastTyped

  function handleText(text: string): void {
    setLastTyped(text)
    field.onChange(text)
  }

  function handleKey(key: string): void {
    handleText(afterKey(isFilledIn && key !== 'erase' ? '' : field.value, key, notation))
    input.current?.focus(IN_PLACE)
  }

  return (
    <>
      <View className="-my-1">
        <AmountInput
          ref={input}
          aria-invalid={Boolean(error)}
          notation={notation}
          value={field.value}
          selectTextOnFocus={isFilledIn}
          onChangeText={handleText}
          onSubmitEditing={onSubmit}
        />
        <LiveText
          role={error && 'alert'}
          variant="caption"
          tone={error ? 'danger' : captionTone}
          className="text-center"
        >
          {error?.message ?? caption}
        </LiveText>
      </View>
      {children}
      <Keys mark={notation.mark} onKey={handleKey} />
    </>
  )
}
