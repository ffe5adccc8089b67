import {
  daysBetween,
  getTurnChildId,
  isPausedOn,
  listDueDays,
  type Day,
  type Rotation,
} from '@tidyjar/dates'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { usePauses } from '@/entities/pause'
import { t } from '@/shared/i18n'
import { useFormat, type Format } from '@/shared/lib/format'
import { Text } from '@/shared/ui/text'

const TURN_COUNT = 2

function formatTurn(name: string, day: Day, format: Format): string {
  const dayOffset = daysBetween(format.today, day)
  if (dayOffset === 0) return t('tasks.turn.today', { name })
  if (dayOffset === 1) return t('tasks.turn.tomorrow', { name })
  return t('tasks.turn.onDay', { name, day: format.day(day, dayOffset < 7 ? 'weekday' : 'short') })
}

/** `Next: Maya on Friday, Theo on Monday` */
export function NextTurns({
  rotation,
  className,
}: {
  rotation: Rotation
  className?: string
}): ReactNode {
  const format = useFormat()
  const pauses = usePauses().data ?? []
  const children = useFamily().children.filter(({ active }) => active)
  const childIds = rotation.childIds.filter((id) => children.some((child) => child.id === id))
  const turns = listDueDays(rotation, format.today, TURN_COUNT).flatMap((day) => {
    const childId = getTurnChildId({ ...rotation, childIds }, day, pauses)
    const child = children.find(({ id }) => id === childId)
    return child && !isPausedOn(pauses, child.id, day)
      ? formatTurn(child.displayName, day, format)
      : []
  })
  if (turns.length === 0) return null
  return (
    <Text variant="caption" className={className}>
      {t('tasks.nextTurns', { turns: turns.join(', ') })}
    </Text>
  )
}
