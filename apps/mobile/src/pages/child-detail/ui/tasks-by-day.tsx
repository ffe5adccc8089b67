import { dayRange, mondayOf, shiftDay, type Day } from '@tidyjar/dates'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { useOccurrences } from '@/entities/occurrence'
import { OccurrenceRow, OccurrenceSheet } from '@/features/decide'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconButton } from '@/shared/ui/icon-button'
import { QueryState } from '@/shared/ui/query-state'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { WeekStrip } from './week-strip'

export function TasksByDay({ child }: { child: Child }): ReactNode {
  const { today, relativeDay } = useFormat()
  const lastPlannedDay = useFamily().days.at(-1)?.day ?? today
  const [chosenDay, setChosenDay] = useState<Day | null>(null)
  const [openId, setOpenId] = useState<string | null>(null)

  const day = chosenDay ?? today
  const monday = mondayOf(day)
  const sunday = shiftDay(monday, 6)
  const week = useOccurrences(child.id, monday, sunday)
  const due = week.data?.filter(({ dueDate }) => dueDate === day) ?? []
  const open = week.data?.find(({ id }) => id === openId)

  function handleNewTask(): void {
    const params = day > today ? { childId: child.id, day } : { childId: child.id }
    router.push({ pathname: '/tasks/new', params })
  }

  const paging = (
    <View className="-mr-2.5 flex-row">
      {day !== today && (
        <Button variant="plain" label={t('common.today')} onPress={() => setChosenDay(null)} />
      )}
      <IconButton
        icon="chevron-back"
        tone="primary"
        label={t('childDetail.earlierWeek')}
        onPress={() => setChosenDay(shiftDay(monday, -1))}
      />
      <IconButton
        icon="chevron-forward"
        tone="primary"
        label={t('childDetail.laterWeek')}
        disabled={sunday >= lastPlannedDay}
        onPress={() => setChosenDay(shiftDay(sunday, 1))}
      />
    </View>
  )
  return (
    <Section title={t('childDetail.tasks')} action={paging}>
      <WeekStrip
        days={dayRange(monday, sunday)}
        occurrences={week.data}
        chosen={day}
        lastPlannedDay={lastPlannedDay}
        onChoose={setChosenDay}
      />
      <Card>
        <Text variant="label" tone="soft">
          {relativeDay(day)}
        </Text>
        <QueryState compact query={week}>
          {() =>
            due.length > 0 ? (
              due.map((occurrence) => (
                <OccurrenceRow
                  key={occurrence.id}
                  occurrence={occurrence}
                  child={child}
                  onPress={() => setOpenId(occurrence.id)}
                />
              ))
            ) : (
              <>
                <Text>{t('childDetail.nothingDue')}</Text>
                {day >= today && (
                  <Button
                    small
                    variant="secondary"
                    icon="add"
                    label={t('common.tabs.newTask')}
                    onPress={handleNewTask}
                  />
                )}
              </>
            )
          }
        </QueryState>
      </Card>
      {open && <OccurrenceSheet occurrence={open} child={child} onClose={() => setOpenId(null)} />}
    </Section>
  )
}
