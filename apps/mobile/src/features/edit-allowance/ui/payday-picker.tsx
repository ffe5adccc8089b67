import { WEEKDAYS, weekdayText } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { LOCALE, t } from '@/shared/i18n'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

interface Props {
  value: number
  onChange: (weekday: number) => void
}

export function PaydayPicker({ value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('allowance.weekday')} className="flex-row justify-center">
      {WEEKDAYS.map((weekday) => (
        <Pressable
          key={weekday}
          role="radio"
          aria-checked={weekday === value}
          aria-label={weekdayText(weekday, 'weekday', LOCALE)}
          className="min-h-11 min-w-11 flex-1 p-0.5"
          onPress={() => onChange(weekday)}
        >
          <View
            className={twMerge(
              'min-h-10 items-center justify-center rounded-full',
              weekday === value ? 'bg-primary' : 'bg-muted',
            )}
          >
            <Text variant="label" tone={weekday === value ? 'onPrimary' : 'ink'} numberOfLines={1}>
              {weekdayText(weekday, 'weekdayShort', LOCALE)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  )
}
