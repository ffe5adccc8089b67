import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

/** For a `Pressable` that is a card. */
export const CARD = 'gap-3 rounded-3xl bg-card p-4 shadow-card'

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={twMerge(CARD, className)} {...props} />
}
