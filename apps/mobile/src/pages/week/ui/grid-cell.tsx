import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import type { WeekCell } from '@/entities/week'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { TONES } from '@/shared/ui/tone'
import { CELL_STYLES, getCellState, getProgress } from '../model/cell-state'

interface Props {
  cell: WeekCell
  childName: string
  onPress: () => void
}

export function GridCell({ cell, childName, onPress }: Props): ReactNode {
  const format = useFormat()
  const state = getCellState(cell)
  const { icon, tone } = CELL_STYLES[state]
  const progress = getProgress([cell])
  const hasProgress = progress.dueCount > 0
  const label = t(hasProgress ? 'week.cellLabelWithProgress' : 'week.cellLabel', {
    ...progress,
    name: childName,
    day: format.day(cell.day, 'full'),
    state: t(`week.states.${state}`),
  })
  return (
    <Pressable aria-label={label} className="flex-1" onPress={onPress}>
      <View
        className={twMerge(
          'm-0.5 min-h-12 grow items-center justify-center rounded-xl',
          state !== 'empty' && TONES[tone].tint,
        )}
      >
        <Icon name={icon} tone={tone} size={18} />
        {hasProgress && (
          <Text variant="tiny" tone={tone} className="font-strong">
            {t('week.fraction', progress)}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
