import type { Day } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import type { Occurrence } from '@/entities/occurrence'
import { DayMark, dayLabel } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { dayStateOf } from '../model/day-state'

interface Props {
  days: Day[]
  /** Undefined while the week loads. */
  occurrences: Occurrence[] | undefined
  chosen: Day
  lastPlannedDay: Day
  onChoose: (day: Day) => void
}

export function WeekStrip({
  days,
  occurrences,
  chosen,
  lastPlannedDay,
  onChoose,
}: Props): ReactNode {
  const format = useFormat()
  return (
    // On the narrowest phones it reaches into the margins, so that each day stays 44 px wide.
    <View
      role="radiogroup"
      aria-label={t('childDetail.week')}
      className="w-full min-w-77 flex-row self-center"
    >
      {days.map((day) => {
        const checked = day === chosen
        const due =
          day <= format.today ? occurrences?.filter(({ dueDate }) => dueDate === day) : undefined
        const state = due && dayStateOf(due)
        return (
          <Pressable
            key={day}
            role="radio"
            aria-checked={checked}
            aria-label={dayLabel(format, day, state)}
            disabled={day > lastPlannedDay}
            className={twMerge(
              'flex-1 items-center rounded-2xl border-2 py-1.5',
              checked ? 'border-primary bg-card' : 'border-transparent',
            )}
            onPress={() => onChoose(day)}
          >
            <Text variant="tiny" tone="soft">
              {format.day(day, 'weekdayShort')}
            </Text>
            <Text variant="strong" tone={day === format.today ? 'primary' : 'ink'}>
              {Number(day.slice(8))}
            </Text>
            <View className="mt-0.5 h-6.5">{state && <DayMark state={state} size={26} />}</View>
          </Pressable>
        )
      })}
    </View>
  )
}
