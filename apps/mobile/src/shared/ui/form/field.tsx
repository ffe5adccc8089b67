import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { LiveText, Text } from '../text'

interface Props {
  label: string
  hint?: string
  error?: string
  className?: string
  children: ReactNode
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, className, children }: Props): ReactNode {
  return (
    <View className={twMerge('gap-1.5', className)}>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      {children}
      {error ? (
        <LiveText role="alert" variant="caption" tone="danger">
          {error}
        </LiveText>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}
