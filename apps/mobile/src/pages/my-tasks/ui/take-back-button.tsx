import type { ReactNode } from 'react'
import { useOccurrenceAction, type Occurrence } from '@/entities/occurrence'
import { cancelUpload, forgetSubmission } from '@/entities/submission'
import { serverNow } from '@/shared/api/server-clock'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { confirm } from '@/shared/ui/dialog'
import { showError } from '@/shared/ui/toast'

interface Props {
  occurrence: Occurrence
  /** The proof is still in the upload queue, so taking it back needs no connection. */
  isQueued?: boolean
}

export function TakeBackButton({ occurrence, isQueued }: Props): ReactNode {
  const { id, title, proofType, expiresAt } = occurrence
  const takeBack = useOccurrenceAction('take-back')
  const isOnline = useOnline()

  async function handlePress(): Promise<void> {
    const hasExpired = new Date(expiresAt) <= serverNow()
    const isConfirmed = await confirm({
      title: t('myTasks.takeBack.title'),
      message: t(hasExpired ? 'myTasks.takeBack.tooLate' : `myTasks.takeBack.inTime.${proofType}`),
      label: t('myTasks.takeBack.action'),
      variant: hasExpired ? 'danger' : 'primary',
    })
    if (!isConfirmed || (await cancelUpload(id))) return
    // The upload queue's receipt would keep showing the reopened task as sent.
    await forgetSubmission(id)
    await takeBack.mutateAsync(id)
  }

  return (
    <Button
      variant="plain"
      icon="arrow-undo"
      label={t('myTasks.takeBack.action')}
      aria-label={t('myTasks.takeBack.actionLabel', { title })}
      className="-mb-4 rounded-none border-t border-line"
      loading={takeBack.isPending}
      disabled={!isOnline && !isQueued}
      onPress={() => handlePress().catch(showError)}
    />
  )
}
