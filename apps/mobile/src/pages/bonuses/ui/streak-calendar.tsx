import { dayRange, mondayOf, shiftDay, type Day } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { dayLabel, DayMark, type DayState, type Streak } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'

const LEGEND: DayState[] = ['done', 'waiting', 'open', 'missed', 'neutral']

function weekFrom(monday: Day): Day[] {
  return dayRange(monday, shiftDay(monday, 6))
}

/** A day still to come has no state. */
function CalendarDay({ day, state }: { day: Day; state?: DayState }): ReactNode {
  const format = useFormat()
  return (
    <View
      accessible
      role="img"
      aria-label={dayLabel(format, day, state)}
      className={twMerge(
        'flex-1 items-center rounded-2xl border-2 pt-0.5 pb-1',
        day === format.today ? 'border-primary' : 'border-transparent',
      )}
    >
      <Text variant="tiny" tone="soft">
        {Number(day.slice(8))}
      </Text>
      {state && <DayMark state={state} size={30} />}
    </View>
  )
}

export function StreakCalendar({ days }: Pick<Streak, 'days'>): ReactNode {
  const format = useFormat()
  const states = new Map(days.map(({ day, state }) => [day, state]))
  // The weeks before a child's first task would only be rows of days off.
  const lived = days.slice(days.findIndex(({ state }) => state !== 'neutral'))
  const mondays = [...new Set(lived.map(({ day }) => mondayOf(day)))]
  return (
    // Focusable, because a keyboard needs a focused element to scroll the screen.
    <Card tabIndex={0} className="gap-0.5 px-3">
      <View aria-hidden className="flex-row pb-1">
        {weekFrom(mondayOf(format.today)).map((day) => (
          <Text key={day} variant="label" className="flex-1 text-center">
            {format.day(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday} className="flex-row">
          {weekFrom(monday).map((day) => (
            <CalendarDay key={day} day={day} state={states.get(day)} />
          ))}
        </View>
      ))}
      <View
        aria-hidden
        className="mt-2 flex-row flex-wrap justify-center gap-x-3 gap-y-1.5 border-t border-line pt-3"
      >
        {LEGEND.filter((state) => lived.some((day) => day.state === state)).map((state) => (
          <View key={state} className="flex-row items-center gap-1.5">
            <DayMark state={state} size={22} />
            <Text variant="caption">{t(`streaks.states.${state}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
