import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { useHardwareKeys } from '../model/use-hardware-keys'

const PIN_PAD_LAYOUT = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', 'Backspace'],
]

interface Props {
  disabled: boolean
  onKey: (key: string) => void
}

function PadKey({ value, disabled, onKey }: Props & { value: string }): ReactNode {
  if (!value) return <View className="flex-1" />
  const isDigit = value !== 'Backspace'
  return (
    <Pressable
      aria-label={isDigit ? value : t('sharedDevice.pin.erase')}
      disabled={disabled}
      className={twMerge(
        'flex-1 items-center justify-center rounded-3xl select-none',
        isDigit && 'bg-card shadow-card',
      )}
      onPress={() => onKey(value)}
    >
      {isDigit ? <Text variant="title">{value}</Text> : <Icon name="backspace-outline" size={34} />}
    </Pressable>
  )
}

/** Its rows grow with the available height, from 56 to 88 px. */
export function PinPad(props: Props): ReactNode {
  useHardwareKeys(props.onKey)
  return (
    <View className="max-h-97 grow gap-3">
      {PIN_PAD_LAYOUT.map((row) => (
        <View key={row.join()} className="min-h-14 grow flex-row gap-3">
          {row.map((value) => (
            <PadKey key={value} value={value} {...props} />
          ))}
        </View>
      ))}
    </View>
  )
}
