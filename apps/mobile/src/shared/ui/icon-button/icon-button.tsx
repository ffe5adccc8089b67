import type { ReactNode } from 'react'
import type { PressableProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon, type IconName } from '../icon'
import { Pressable } from '../pressable'
import type { Tone } from '../tone'

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName
  label: string
  tone?: Tone
}

export function IconButton({ icon, label, tone, className, ...props }: Props): ReactNode {
  return (
    <Pressable
      aria-label={label}
      className={twMerge('size-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Pressable>
  )
}
