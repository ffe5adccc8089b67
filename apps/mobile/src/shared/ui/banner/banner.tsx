import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon, type IconName } from '../icon'
import { LiveText } from '../text'
import { TONES, type Tone } from '../tone'

interface Props {
  message: string
  tone?: Tone
  icon?: IconName
}

export function Banner({
  message,
  tone = 'primary',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
}: Props): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={twMerge('flex-row items-center gap-2.5 rounded-2xl px-3.5 py-3', TONES[tone].tint)}
    >
      <Icon name={icon} tone={tone} size={20} />
      <LiveText
        announceOnMount={tone === 'danger' || tone === 'success'}
        variant="caption"
        tone={tone}
        className="flex-1 font-label"
      >
        {message}
      </LiveText>
    </View>
  )
}
