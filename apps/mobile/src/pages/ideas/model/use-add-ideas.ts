import { shiftDay } from '@tidyjar/dates'
import { useCreateTasks, type Task } from '@/entities/task'
import { listDueChildIds, useChooseStart } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { goBack } from '@/shared/lib/go-back'
import { showToast } from '@/shared/ui/toast'
import { buildTask, listUnassignedChildIds } from './build-task'
import type { Idea } from './ideas'

/** Creates one task per idea in a single call, for the children who lack it, and closes the screen. */
export function useAddIdeas(
  currentTasks: Task[],
): (ideas: Idea[], childIds: string[]) => Promise<void> {
  const format = useFormat()
  const chooseStart = useChooseStart()
  const createTasks = useCreateTasks().mutateAsync

  return async (ideas, childIds) => {
    const tasks = ideas.map((idea) =>
      buildTask(idea, listUnassignedChildIds(idea, childIds, currentTasks), format),
    )
    const start = await chooseStart(tasks.flatMap((task) => listDueChildIds(task, format.today)))
    if (!start) return

    const startDate = start === 'tomorrow' ? shiftDay(format.today, 1) : format.today
    await createTasks(tasks.map((task) => ({ ...task, startDate })))
    showToast({ message: t('ideas.added', { count: tasks.length }) })
    goBack()
  }
}
