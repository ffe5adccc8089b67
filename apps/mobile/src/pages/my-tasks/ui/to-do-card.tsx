import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useOccurrenceAction } from '@/entities/occurrence'
import { forgetSubmission, queueSubmission } from '@/entities/submission'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Icon } from '@/shared/ui/icon'
import { IconButton } from '@/shared/ui/icon-button'
import { Pressable } from '@/shared/ui/pressable'
import { showError } from '@/shared/ui/toast'
import type { OpenTask } from '../model/day-list'
import { TaskDetails } from './task-details'

const ACTION = 'size-12 items-center justify-center rounded-full bg-primary'
const BODY = 'grow gap-3 rounded-3xl p-4'
const SUBMIT_ICONS = { photo: 'camera', video: 'videocam', none: 'list' } as const

interface Props {
  task: OpenTask
}

function TaskBody({ task }: Props): ReactNode {
  const { id, title, proofType, checklist } = task
  // This submits without another step, so only the button does it and not the whole card.
  if (proofType === 'none' && checklist.length === 0) {
    const doneButton = (
      <IconButton
        icon="checkmark"
        tone="onPrimary"
        label={t('myTasks.markDone', { title })}
        className={ACTION}
        onPress={() => queueSubmission({ occurrenceId: id, title }).catch(showError)}
      />
    )
    return (
      <View className={BODY}>
        <TaskDetails task={task} action={doneButton} />
      </View>
    )
  }
  const submitIcon = (
    <View role="img" aria-label={t(`myTasks.needs.${proofType}`)} className={ACTION}>
      <Icon name={SUBMIT_ICONS[proofType]} tone="onPrimary" size={24} />
    </View>
  )
  return (
    <Pressable className={BODY} onPress={() => router.push(`/submit/${id}`)}>
      <TaskDetails task={task} action={submitIcon} />
    </Pressable>
  )
}

function GiveBackButton({ task: { id, title } }: Props): ReactNode {
  const giveBack = useOccurrenceAction('give-back')
  const isOnline = useOnline()

  async function handlePress(): Promise<void> {
    // The receipt of a rejected attempt would show the reopened job as sent.
    await forgetSubmission(id)
    await giveBack.mutateAsync(id)
  }

  return (
    <Button
      variant="plain"
      icon="arrow-undo"
      label={t('myTasks.jobs.giveBack')}
      aria-label={t('myTasks.jobs.giveBackLabel', { title })}
      className="mx-4 rounded-none border-t border-line"
      loading={giveBack.isPending}
      disabled={!isOnline}
      onPress={() => handlePress().catch(showError)}
    />
  )
}

export function ToDoCard({ task }: Props): ReactNode {
  return (
    <Card className="grow gap-0 p-0">
      <TaskBody task={task} />
      {task.claimedAt !== null && <GiveBackButton task={task} />}
    </Card>
  )
}
