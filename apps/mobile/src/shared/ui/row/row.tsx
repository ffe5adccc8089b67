import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '../icon'
import { Pressable } from '../pressable'
import { Text } from '../text'
import type { Tone } from '../tone'

const ROW = 'min-h-11 flex-row items-center gap-3'

interface Props {
  title: string
  caption?: string
  tone?: Tone
  leading?: ReactNode
  /** A chevron by default, if the row can be pressed. */
  trailing?: ReactNode
  disabled?: boolean
  onPress?: () => void
}

export function Row({
  title,
  caption,
  tone,
  leading,
  trailing,
  disabled,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="soft" size={18} />)}
    </>
  )
  return onPress ? (
    <Pressable className={ROW} disabled={disabled} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  )
}
