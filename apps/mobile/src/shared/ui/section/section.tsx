import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '../text'

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="section" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}
