import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '../../i18n'
import { Icon } from '../icon'
import { Pressable } from '../pressable'
import { Text } from '../text'

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', 'mark', '0', 'erase']
const TALL_SCREEN = 800

export function Keys({ mark, onKey }: { mark: string; onKey: (key: string) => void }): ReactNode {
  const isTall = useWindowDimensions().height >= TALL_SCREEN
  return (
    <View className="-my-2 flex-row flex-wrap">
      {KEYS.map((key) =>
        key === 'mark' && !mark ? (
          <View key={key} className="w-1/3" />
        ) : (
          <Pressable
            key={key}
            aria-label={key === 'mark' || key === 'erase' ? t(`keypad.${key}`) : key}
            // A real keyboard types into the field, so Tab skips these.
            tabIndex={-1}
            className={twMerge(
              'w-1/3 items-center justify-center rounded-2xl select-none active:bg-muted',
              isTall ? 'min-h-13' : 'min-h-11',
            )}
            onPress={() => onKey(key)}
          >
            {key === 'erase' ? (
              <Icon name="backspace-outline" size={26} />
            ) : (
              <Text
                maxFontSizeMultiplier={1.4}
                className="font-label text-[1.625rem] leading-tight web:text-[min(1.625rem,36px)]"
              >
                {key === 'mark' ? mark : key}
              </Text>
            )}
          </Pressable>
        ),
      )}
    </View>
  )
}
