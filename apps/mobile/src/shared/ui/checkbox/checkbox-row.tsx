import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon } from '../icon'
import { Pressable } from '../pressable'

interface Props {
  checked: boolean
  disabled?: boolean
  className?: string
  children: ReactNode
  onPress: () => void
}

/** The whole row is the checkbox, so that it is easy to hit. */
export function CheckboxRow({ checked, className, children, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      className={twMerge('min-h-11 flex-row items-center gap-3', className)}
      {...props}
    >
      <View className="flex-1 gap-1">{children}</View>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={checked ? 'primary' : 'soft'}
        size={28}
      />
    </Pressable>
  )
}
