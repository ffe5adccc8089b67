import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon, type IconName } from '../icon'
import { TONES, type Tone } from '../tone'

interface Props {
  name: IconName
  tone?: Tone
  large?: boolean
}

export function IconTile({ name, tone = 'primary', large }: Props): ReactNode {
  return (
    <View
      className={twMerge(
        'items-center justify-center',
        large ? 'size-20 rounded-3xl' : 'size-11 rounded-2xl',
        TONES[tone].tint,
      )}
    >
      <Icon name={name} tone={tone} size={large ? 38 : 22} />
    </View>
  )
}
