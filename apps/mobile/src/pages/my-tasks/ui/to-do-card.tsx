import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { StatusChip, statusTone } from '@/entities/occurrence'
import { queueSubmission } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card, CARD } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Icon } from '@/shared/ui/icon'
import { IconButton } from '@/shared/ui/icon-button'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { showError } from '@/shared/ui/toast'
import type { DayList } from '../model/day-list'

const ACTION = 'size-12 items-center justify-center rounded-full bg-primary'

interface Props {
  task: DayList['toDo'][number]
}

function Details({ task, action }: Props & { action: ReactNode }): ReactNode {
  const format = useFormat()
  const { status, dueDate, dueTime, rewardCents } = task
  const facts = [
    rewardCents > 0 && format.amount(rewardCents),
    dueDate === format.today
      ? dueTime && t('tasks.dueBy', { time: format.time(dueTime) })
      : format.relativeDay(dueDate),
  ].filter(Boolean)
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile name={task.icon} tone={statusTone(status)} />
        <View className="flex-1">
          <Text variant="strong">{task.title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
            {status === 'rejected' && <StatusChip occurrence={task} />}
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

export function ToDoCard({ task }: Props): ReactNode {
  const { id, title, proofType } = task
  // Sending can't be taken back, so a stray tap on the card must not do it.
  if (proofType === 'none') {
    const done = (
      <IconButton
        icon="checkmark"
        tone="onPrimary"
        label={t('myTasks.markDone', { title })}
        className={ACTION}
        onPress={() => queueSubmission({ occurrenceId: id, title }).catch(showError)}
      />
    )
    return (
      <Card className="grow">
        <Details task={task} action={done} />
      </Card>
    )
  }
  const camera = (
    <View role="img" aria-label={t(`myTasks.needs.${proofType}`)} className={ACTION}>
      <Icon name={proofType === 'photo' ? 'camera' : 'videocam'} tone="onPrimary" size={24} />
    </View>
  )
  return (
    <Pressable className={twMerge(CARD, 'grow')} onPress={() => router.push(`/submit/${id}`)}>
      <Details task={task} action={camera} />
    </Pressable>
  )
}
