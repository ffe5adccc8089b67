import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { Icon } from '@/shared/ui/icon'
import { Text } from '@/shared/ui/text'

interface Props {
  leftSec: number
  isRecording: boolean
}

export function Countdown({ leftSec, isRecording }: Props): ReactNode {
  const tone = isRecording ? 'onPrimary' : 'ink'
  return (
    <View className="absolute inset-x-3 top-3 items-center">
      <View
        role="timer"
        className={twMerge(
          'flex-row items-center gap-1.5 rounded-full px-3.5 py-1.5',
          isRecording ? 'bg-danger' : 'bg-card',
        )}
      >
        <Icon name={isRecording ? 'radio-button-on' : 'timer'} tone={tone} size={18} />
        <Text variant="strong" tone={tone} className="tabular-nums">
          {t(isRecording ? 'capture.secondsLeft' : 'capture.upTo', { count: leftSec })}
        </Text>
      </View>
    </View>
  )
}
