import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from '../button'
import type { IconName } from '../icon'
import { IconTile } from '../icon-tile'
import { Text } from '../text'
import type { Tone } from '../tone'

interface Props {
  icon: IconName
  tone?: Tone
  title: string
  message: string
  action?: ButtonProps
}

export function EmptyState({ icon, tone, title, message, action }: Props): ReactNode {
  return (
    <View className="w-full max-w-88 grow items-center justify-center gap-2 self-center px-3 py-8">
      <IconTile large name={icon} tone={tone} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="soft" className="text-center">
        {message}
      </Text>
      {action && <Button className="mt-4 px-6" {...action} />}
    </View>
  )
}
