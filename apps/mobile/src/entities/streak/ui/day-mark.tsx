import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon, type IconName } from '@/shared/ui/icon'
import { TONES, type Tone } from '@/shared/ui/tone'
import type { DayState } from '../model/use-streak'

const LOOKS: Record<DayState, { name: IconName; tone: Tone }> = {
  done: { name: 'flame', tone: 'warning' },
  waiting: { name: 'time', tone: 'primary' },
  open: { name: 'ellipse-outline', tone: 'primary' },
  missed: { name: 'close', tone: 'soft' },
  neutral: { name: 'remove', tone: 'soft' },
}

/** How a day went. Each state has a shape of its own, so color is not needed to read it. */
export function DayMark({ state, size }: { state: DayState; size: number }): ReactNode {
  const look = LOOKS[state]
  return (
    <View
      className={twMerge(
        'items-center justify-center rounded-full',
        state !== 'neutral' && TONES[look.tone].tint,
      )}
      style={{ width: size, height: size }}
    >
      <Icon {...look} size={size * 0.58} />
    </View>
  )
}
