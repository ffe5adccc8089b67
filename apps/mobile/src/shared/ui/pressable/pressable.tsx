import type { ComponentProps, ReactNode } from 'react'
import { Pressable as NativePressable } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { KEYBOARD_PROPS } from './keyboard-props'

/** A button by default. It dims while pressed, and when disabled. */
export function Pressable({
  className,
  ...props
}: ComponentProps<typeof NativePressable>): ReactNode {
  return (
    <NativePressable
      role="button"
      className={twMerge(props.disabled ? 'opacity-50' : 'active:opacity-70', className)}
      {...KEYBOARD_PROPS}
      {...props}
    />
  )
}
