import type { Day } from '@tidyjar/dates'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useFamily } from '@/entities/family'
import type { Week } from '@/entities/week'
import { t } from '@/shared/i18n'
import { Chip } from '@/shared/ui/chip'
import { useBottomSpace } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { CELL_STYLES, LEGEND_STATES } from '../model/cell-state'
import { ChildRow } from './child-row'
import { DayHeader } from './day-header'
import { DaySheet } from './day-sheet'

export function WeekGrid({ week, lastPlannedDay }: { week: Week; lastPlannedDay: Day }): ReactNode {
  const paddingBottom = useBottomSpace()
  const [opened, setOpened] = useState<{ childId: string; day: Day } | null>(null)
  const rows = useFamily().children.map((child) => ({
    child,
    cells: week.rows.find(({ childId }) => childId === child.id)?.cells ?? [],
  }))
  const openedRow = rows.find(({ child }) => child.id === opened?.childId)
  const openedCell = openedRow?.cells.find(({ day }) => day === opened?.day)
  return (
    <>
      <DayHeader days={week.days} />
      <ScrollView contentContainerClassName="px-5">
        {/* On the narrowest phones the rows extend into the margins. */}
        <View className="w-full min-w-77 gap-2.5 self-center pt-1.5" style={{ paddingBottom }}>
          {rows.map(({ child, cells }) => (
            <ChildRow
              key={child.id}
              child={child}
              cells={cells}
              lastPlannedDay={lastPlannedDay}
              onOpen={(day) => setOpened({ childId: child.id, day })}
            />
          ))}
          {week.days.some((day) => day > lastPlannedDay) && (
            <Text variant="caption" className="text-center">
              {t('week.planningHorizon')}
            </Text>
          )}
          <View aria-hidden className="mt-2 flex-row flex-wrap justify-center gap-2">
            {LEGEND_STATES.map((state) => (
              <Chip key={state} {...CELL_STYLES[state]} label={t(`week.states.${state}`)} />
            ))}
          </View>
        </View>
      </ScrollView>
      {openedRow && openedCell && (
        <DaySheet child={openedRow.child} cell={openedCell} onClose={() => setOpened(null)} />
      )}
    </>
  )
}
