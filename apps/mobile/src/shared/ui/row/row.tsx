import type { ReactNode } from 'react'
import { PixelRatio, View } from 'react-native'
import { Icon } from '../icon'
import { Pressable } from '../pressable'
import { Text } from '../text'
import type { Tone } from '../tone'

const ROW = 'min-h-11 flex-row items-center gap-3'
/** 6.5rem. When the title would be narrower, `trailing` wraps below it. */
const MIN_TITLE_WIDTH = 104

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
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
        <View
          className="shrink grow web:basis-[6.5rem]!"
          style={{ flexBasis: MIN_TITLE_WIDTH * PixelRatio.getFontScale() }}
        >
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-forward" tone="soft" size={18} />}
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
