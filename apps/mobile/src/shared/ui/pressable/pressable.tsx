import type { ReactNode } from 'react'
import { Pressable as NativePressable, type PressableProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

/** A button by default. It dims while pressed, and when disabled. */
export function Pressable({ className, ...props }: PressableProps): ReactNode {
  return (
    <NativePressable
      role="button"
      className={twMerge(props.disabled ? 'opacity-50' : 'active:opacity-70', className)}
      {...props}
    />
  )
}
