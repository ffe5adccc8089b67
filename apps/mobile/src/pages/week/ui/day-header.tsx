import { getMonthDay, type Day } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { useFormat } from '@/shared/lib/format'
import { Text } from '@/shared/ui/text'
import { DayColumns } from './day-columns'

/** Hidden from screen readers, because each cell's label names its day. */
export function DayHeader({ days }: { days: Day[] }): ReactNode {
  const format = useFormat()
  return (
    <View aria-hidden className="px-5 pb-1">
      <DayColumns>
        {days.map((day) => {
          const isToday = day === format.today
          return (
            <View
              key={day}
              className={twMerge(
                'mx-0.5 flex-1 items-center rounded-xl py-1',
                isToday && 'bg-primary',
              )}
            >
              <Text variant="tiny" tone={isToday ? 'onPrimary' : 'soft'} numberOfLines={1}>
                {format.day(day, 'weekdayShort')}
              </Text>
              <Text variant="strong" tone={isToday ? 'onPrimary' : 'ink'}>
                {getMonthDay(day)}
              </Text>
            </View>
          )
        })}
      </DayColumns>
    </View>
  )
}
