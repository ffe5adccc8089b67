import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Pressable } from '../pressable'
import { Row } from '../row'

interface Props {
  label: string
  caption?: string
  value: boolean
  disabled?: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the switch, so that it is easy to hit. */
export function Toggle({ label, caption, value, disabled, onChange }: Props): ReactNode {
  const track = (
    <View
      className={twMerge(
        'h-8 w-13 justify-center rounded-full px-1',
        value ? 'items-end bg-primary' : 'bg-line',
      )}
    >
      <View className={twMerge('size-6 rounded-full', value ? 'bg-on-primary' : 'bg-soft')} />
    </View>
  )
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row title={label} caption={caption} trailing={track} />
    </Pressable>
  )
}
