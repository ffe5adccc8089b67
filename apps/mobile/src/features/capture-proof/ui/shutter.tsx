import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'

const LOOKS = {
  photo: { icon: 'camera', ring: 'border-primary', fill: 'bg-primary' },
  video: { icon: 'videocam', ring: 'border-primary', fill: 'bg-primary' },
  stop: { icon: 'stop', ring: 'border-danger', fill: 'bg-danger' },
} as const

interface Props {
  action: keyof typeof LOOKS
  disabled: boolean
  onPress: () => void
}

export function Shutter({ action, ...props }: Props): ReactNode {
  const { icon, ring, fill } = LOOKS[action]
  return (
    <Pressable
      aria-label={t(`capture.shutter.${action}`)}
      className={twMerge('size-20 rounded-full border-4 p-1', ring)}
      {...props}
    >
      <View className={twMerge('flex-1 items-center justify-center rounded-full', fill)}>
        <Icon name={icon} tone="onPrimary" size={30} />
      </View>
    </Pressable>
  )
}
