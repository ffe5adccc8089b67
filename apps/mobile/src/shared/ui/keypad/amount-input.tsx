import type { ReactNode, Ref } from 'react'
import { View, type TextInput, type TextInputProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '../../i18n'
import { Input } from '../input'
import { Text } from '../text'
import type { Notation } from './notation'

const LONG_AMOUNT = 9

interface Props extends TextInputProps {
  ref: Ref<TextInput>
  value: string
  notation: Notation
}

/** A large, centered amount with its currency's sign. It never raises the system's keyboard. */
export function AmountInput({ value, notation, ...input }: Props): ReactNode {
  const bringsItsOwnSign = /[^\d.,\u066b\s-]/.test(value)
  const [before, after] = bringsItsOwnSign ? ['', ''] : [notation.signBefore, notation.signAfter]
  // Fixed sizes: they are already large, and a scaled amount would not fit on one line.
  const size = (before + value + after).length > LONG_AMOUNT ? 'text-[30px]' : 'text-[48px]'
  const type = `font-display ${size} leading-tight`
  const tone = value ? 'ink' : 'soft'
  return (
    <View className="min-h-15 flex-row items-center justify-center pl-4">
      <Text aria-hidden allowFontScaling={false} tone={tone} className={type}>
        {before}
      </Text>
      <View className="min-w-11 shrink">
        {/* An input can't size itself to its text, so this unseen copy does it. */}
        <Text
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          className={twMerge(type, 'pr-4 opacity-0')}
        >
          {value || '0'}
        </Text>
        <Input
          aria-label={t('keypad.amount')}
          inputMode="none"
          allowFontScaling={false}
          autoComplete="off"
          autoCorrect={false}
          placeholder="0"
          value={value}
          className={twMerge(
            type,
            'absolute inset-0 min-h-0 rounded-none border-0 bg-transparent p-0 web:selection:bg-primary-tint',
          )}
          {...input}
        />
      </View>
      <Text aria-hidden allowFontScaling={false} tone={tone} className={type}>
        {after}
      </Text>
    </View>
  )
}
