import type { ReactNode } from 'react'
import { useOccurrenceAction } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'
import { showError, showToast } from '@/shared/ui/toast'
import type { OpenTask } from '../model/day-list'
import { TaskDetails } from './task-details'

/** An extra job that no child has claimed. */
export function JobCard({ task }: { task: OpenTask }): ReactNode {
  const claim = useOccurrenceAction('claim')
  const isOnline = useOnline()
  const claimButton = (
    <Button
      small
      variant="secondary"
      icon="hand-right"
      label={t('myTasks.jobs.claim')}
      aria-label={t('myTasks.jobs.claimLabel', { title: task.title })}
      loading={claim.isPending}
      disabled={!isOnline}
      onPress={() =>
        claim
          .mutateAsync(task.id)
          .then(() => showToast({ message: t('myTasks.jobs.claimed') }), showError)
      }
    />
  )
  return (
    <Card className="grow">
      <TaskDetails task={task} action={claimButton} />
      {!isOnline && <Text variant="caption">{t('myTasks.jobs.offline')}</Text>}
    </Card>
  )
}
