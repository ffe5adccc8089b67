import { shiftDay } from '@tidyjar/dates'
import { useCreateTask, useEditTask, type Task } from '@/entities/task'
import { listDueChildIds, useChooseStart } from '@/features/assign-task'
import { useFormat } from '@/shared/lib/format'
import { changesTo, type TaskDraft } from './schema'

/** Creates a task, or changes and restores this one. Gives false if the parent backed out. */
export function useSaveTask(task: Task | undefined): (draft: TaskDraft) => Promise<boolean> {
  const { today } = useFormat()
  const chooseStart = useChooseStart()
  const create = useCreateTask()
  const edit = useEditTask()

  return async (typed) => {
    const dueBefore = task ? listDueChildIds(task, today) : []
    const added = listDueChildIds(typed, today).filter((id) => !dueBefore.includes(id))
    const start = await chooseStart(added, typed.dueTime)
    if (!start) return false

    // Moving a running task's start would also take it from those who already have it today.
    const movesStart = start === 'tomorrow' && (!task || typed.recurrence === 'once')
    const draft = movesStart ? { ...typed, startDate: shiftDay(today, 1) } : typed
    await (task
      ? edit.mutateAsync({
          id: task.id,
          ...changesTo(task, draft),
          archived: false,
          addsFromTomorrow: added.length > 0 ? start === 'tomorrow' : undefined,
        })
      : create.mutateAsync(draft))
    return true
  }
}
