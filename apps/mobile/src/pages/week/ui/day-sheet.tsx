import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { useOccurrences } from '@/entities/occurrence'
import type { WeekCell } from '@/entities/week'
import { OccurrenceRow, OccurrenceSheet } from '@/features/decide'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { QueryState } from '@/shared/ui/query-state'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'

interface Props {
  child: Child
  cell: WeekCell
  onClose: () => void
}

/** One child's tasks on one day. Each opens with the decisions that apply to it. */
export function DaySheet({ child, cell, onClose }: Props): ReactNode {
  const { day, paused } = cell
  const unfinishedCount = cell.todo + cell.missed
  const format = useFormat()
  const query = useOccurrences(child.id, day, day)
  const [openedId, setOpenedId] = useState<string | null>(null)
  const opened = query.data?.find(({ id }) => id === openedId)
  const name = child.displayName

  function openForm(pathname: '/tasks/new' | '/pauses/new'): void {
    onClose()
    router.push({ pathname, params: { childId: child.id, day } })
  }

  return (
    <Sheet
      title={name}
      caption={format.day(day, 'full')}
      leading={<Avatar person={child} size={44} />}
      onClose={onClose}
    >
      {paused && <Banner tone="soft" icon="pause" message={t('week.pausedDay', { name })} />}
      <QueryState query={query}>
        {(occurrences) =>
          occurrences.length === 0 ? (
            <Text tone="soft">{t('week.emptyDay')}</Text>
          ) : (
            occurrences.map((occurrence) => (
              <OccurrenceRow
                key={occurrence.id}
                occurrence={occurrence}
                child={child}
                onPress={() => setOpenedId(occurrence.id)}
              />
            ))
          )
        }
      </QueryState>
      {day >= format.today && !paused && (
        <Button
          variant="secondary"
          icon="add"
          label={t('week.addTask')}
          onPress={() => openForm('/tasks/new')}
        />
      )}
      {unfinishedCount > 0 && !paused && (
        <Button
          variant="plain"
          icon="pause"
          label={t('week.pauseDay')}
          onPress={() => openForm('/pauses/new')}
        />
      )}
      {opened && (
        <OccurrenceSheet occurrence={opened} child={child} onClose={() => setOpenedId(null)} />
      )}
    </Sheet>
  )
}
