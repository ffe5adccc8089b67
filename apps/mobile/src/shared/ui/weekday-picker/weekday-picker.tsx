import { WEEKDAYS, weekdayText } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { getLanguageTag } from '../../i18n'
import { Pressable } from '../pressable'
import { Text } from '../text'

interface Props {
  label: string
  /** One weekday makes the days radio buttons, and a list makes them checkboxes. */
  value: number | number[]
  onPress: (weekday: number) => void
}

export function WeekdayPicker({ label, value, onPress }: Props): ReactNode {
  const isList = Array.isArray(value)
  return (
    <View
      role={isList ? 'group' : 'radiogroup'}
      aria-label={label}
      className="flex-row justify-center"
    >
      {WEEKDAYS.map((weekday) => {
        const checked = isList ? value.includes(weekday) : value === weekday
        return (
          <Pressable
            key={weekday}
            role={isList ? 'checkbox' : 'radio'}
            aria-checked={checked}
            aria-label={weekdayText(weekday, 'weekday', getLanguageTag())}
            className="min-h-11 min-w-11 flex-1 items-center justify-center"
            onPress={() => onPress(weekday)}
          >
            <View
              className={twMerge(
                'size-10.5 items-center justify-center rounded-full',
                checked ? 'bg-primary' : 'bg-muted',
              )}
            >
              <Text variant="strong" tone={checked ? 'onPrimary' : 'ink'}>
                {weekdayText(weekday, 'weekdayNarrow', getLanguageTag())}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
