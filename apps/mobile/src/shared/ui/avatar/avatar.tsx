import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '../text'

interface Props {
  person: { displayName: string; avatarColor: string }
  size?: number
}

export function Avatar({ person, size = 48 }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: person.avatarColor }}
    >
      <Text
        variant="heading"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size }}
      >
        {Array.from(person.displayName)[0]?.toUpperCase()}
      </Text>
    </View>
  )
}
