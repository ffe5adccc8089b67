import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Pressable } from '../pressable'
import { Text } from '../text'

interface Props<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  disabled?: boolean
  onChange: (value: Value) => void
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  disabled,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl bg-muted p-0.5"
    >
      {options.map((option) => {
        const checked = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            className={twMerge(
              'min-h-11 min-w-11 grow items-center justify-center rounded-[14px] border-[1.5px] px-1.5',
              checked ? 'border-primary bg-card' : 'border-transparent',
            )}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" tone={checked ? 'primary' : 'soft'}>
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
