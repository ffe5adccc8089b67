import type { ReactNode } from 'react'
import { useEditTask, type Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { showError, showToast } from '@/shared/ui/toast'

export function ArchiveButton({
  task: { id },
  onArchived,
}: {
  task: Task
  onArchived: () => void
}): ReactNode {
  const edit = useEditTask()
  const isOnline = useOnline()

  async function archive(): Promise<void> {
    await edit.mutateAsync({ id, archived: true })
    showToast({
      icon: 'archive',
      message: t('tasks.archivedNow'),
      action: {
        label: t('tasks.undo'),
        onPress: () => edit.mutateAsync({ id, archived: false }).catch(showError),
      },
    })
    onArchived()
  }

  return (
    <Button
      variant="plain"
      icon="archive-outline"
      label={t('tasks.archive')}
      loading={edit.isPending}
      disabled={!isOnline}
      onPress={() => archive().catch(showError)}
    />
  )
}
