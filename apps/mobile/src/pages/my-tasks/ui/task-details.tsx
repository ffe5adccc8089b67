import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StatusChip, statusTone } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useFormat, type Format } from '@/shared/lib/format'
import { Chip } from '@/shared/ui/chip'
import { IconTile } from '@/shared/ui/icon-tile'
import { Text } from '@/shared/ui/text'
import type { OpenTask } from '../model/day-list'

function formatDue({ dueDate, dueTime }: OpenTask, format: Format): string | null {
  if (dueDate < format.today) return format.relativeDay(dueDate)
  if (dueDate > format.today) return t('myTasks.dueOn', { day: format.relativeDay(dueDate) })
  return dueTime && t('tasks.dueBy', { time: format.time(dueTime) })
}

export function TaskDetails({ task, action }: { task: OpenTask; action: ReactNode }): ReactNode {
  const format = useFormat()
  const { status, rewardCents } = task
  const facts = [rewardCents > 0 && format.amount(rewardCents), formatDue(task, format)].filter(
    Boolean,
  )
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile name={task.icon} tone={statusTone(status)} />
        <View className="flex-1">
          <Text variant="strong">{task.title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
            {status === 'rejected' && <StatusChip occurrence={task} />}
            {task.assignment === 'rotate' && <Chip icon="sync" label={t('myTasks.yourTurn')} />}
            {task.claimedAt !== null && (
              <Chip icon="star" tone="success" label={t('myTasks.jobs.chip')} />
            )}
            {task.isLate && <Chip icon="alarm" tone="warning" label={t('myTasks.late')} />}
          </View>
        </View>
        {action}
      </View>
      {task.notes ? <Text variant="caption">{task.notes}</Text> : null}
      {task.rejectReason ? (
        <View className="rounded-2xl bg-muted px-3 py-2">
          <Text>{t('myTasks.reason', { reason: task.rejectReason })}</Text>
        </View>
      ) : null}
    </>
  )
}
