import { mondayOf, shiftDay } from '@tidyjar/dates'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { useWeek } from '@/entities/week'
import { NoChildren } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { IconButton } from '@/shared/ui/icon-button'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { LiveText } from '@/shared/ui/text'
import { WeekGrid } from './week-grid'

export function WeekScreen(): ReactNode {
  const format = useFormat()
  const { children, days } = useFamily()
  const [weekOffset, setWeekOffset] = useState(0)
  const monday = shiftDay(mondayOf(format.today), 7 * weekOffset)
  const sunday = shiftDay(monday, 6)
  const lastPlannedDay = days.at(-1)?.day ?? format.today
  const query = useWeek(monday)

  if (children.length === 0) {
    return (
      <Screen exit="back" title={t('week.title')}>
        <NoChildren />
      </Screen>
    )
  }
  return (
    <Screen
      exit="back"
      scroll={false}
      title={t('week.title')}
      action={
        weekOffset !== 0 && (
          <Button variant="plain" label={t('week.current')} onPress={() => setWeekOffset(0)} />
        )
      }
    >
      <View className="flex-row items-center px-5 pb-1">
        <IconButton
          icon="arrow-back"
          tone="primary"
          label={t('week.previous')}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <LiveText role="heading" aria-level={2} variant="section" className="flex-1 text-center">
          {t('week.range', { from: format.day(monday, 'short'), to: format.day(sunday, 'short') })}
        </LiveText>
        <IconButton
          icon="arrow-forward"
          tone="primary"
          label={t('week.next')}
          disabled={sunday >= lastPlannedDay}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </View>
      <QueryState query={query}>
        {(week) => <WeekGrid week={week} lastPlannedDay={lastPlannedDay} />}
      </QueryState>
    </Screen>
  )
}
