import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon, type IconName } from '../icon'
import { Text } from '../text'
import { TONES, type Tone } from '../tone'

export function Chip({
  label,
  icon,
  tone = 'primary',
}: {
  label: string
  icon?: IconName
  tone?: Tone
}): ReactNode {
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 rounded-3xl px-2.5 py-0.5',
        TONES[tone].tint,
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  )
}
