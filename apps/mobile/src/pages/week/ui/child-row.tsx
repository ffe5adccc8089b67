import type { Day } from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import type { WeekCell } from '@/entities/week'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'
import { getProgress } from '../model/cell-state'
import { DayColumns } from './day-columns'
import { GridCell } from './grid-cell'

interface Props {
  child: Child
  cells: WeekCell[]
  lastPlannedDay: Day
  onOpen: (day: Day) => void
}

export function ChildRow({ child, cells, lastPlannedDay, onOpen }: Props): ReactNode {
  const progress = getProgress(cells)
  return (
    <Card role="group" aria-label={child.displayName} className="gap-1.5 px-0 py-3">
      <View className="flex-row items-center gap-2 px-3">
        <Avatar person={child} size={28} />
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {child.displayName}
        </Text>
        {progress.dueCount > 0 && <Text variant="caption">{t('week.progress', progress)}</Text>}
      </View>
      <DayColumns>
        {cells.map((cell) =>
          cell.day > lastPlannedDay ? (
            <View key={cell.day} className="flex-1" />
          ) : (
            <GridCell
              key={cell.day}
              cell={cell}
              childName={child.displayName}
              onPress={() => onOpen(cell.day)}
            />
          ),
        )}
      </DayColumns>
    </Card>
  )
}
