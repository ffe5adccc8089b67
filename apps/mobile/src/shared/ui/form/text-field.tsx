import { useState, type ReactNode } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { View, type TextInputProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '../../i18n'
import { IconButton } from '../icon-button'
import { Input } from '../input'
import { Field } from './field'

/** Props that give a field the right keyboard and autofill. */
export const KEYBOARDS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: {
    secureTextEntry: true,
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  newPassword: {
    secureTextEntry: true,
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  code: { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false },
  amount: { inputMode: 'decimal', autoComplete: 'off', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  hint?: string
  /** Big, spaced and centered, for a code. */
  large?: boolean
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  large,
  secureTextEntry,
  className,
  ...input
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <Field label={label} hint={hint} error={error?.message} className={className}>
      <View className="justify-center">
        <Input
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          secureTextEntry={secureTextEntry && !isRevealed}
          className={twMerge(
            secureTextEntry && 'pr-13',
            large && 'px-13 text-center font-display text-2xl tracking-widest web:uppercase',
            input.multiline && 'min-h-24 align-top',
            error && 'border-danger focus:border-danger',
          )}
          onChangeText={onChange}
          onBlur={onBlur}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            tone="soft"
            label={t(isRevealed ? 'common.hideTyped' : 'common.showTyped')}
            className="absolute right-1"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  )
}
