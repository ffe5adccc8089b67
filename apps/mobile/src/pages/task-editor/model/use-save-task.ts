import { shiftDay } from '@tidyjar/dates'
import { useCreateTask, useEditTask, type Task } from '@/entities/task'
import { listDueChildIds, useChooseStart } from '@/features/assign-task'
import { useFormat } from '@/shared/lib/format'
import { getChangedFields, type TaskDraft } from './schema'

/** Creates a task, or changes and restores this one. Gives false if the parent backed out. */
export function useSaveTask(task: Task | undefined): (draft: TaskDraft) => Promise<boolean> {
  const { today } = useFormat()
  const chooseStart = useChooseStart()
  const create = useCreateTask()
  const edit = useEditTask()

  return async (input) => {
    const dueBefore = task ? listDueChildIds(task, today) : []
    const added = listDueChildIds(input, today).filter((id) => !dueBefore.includes(id))
    const start = await chooseStart(added, input.dueTime)
    if (!start) return false

    // Moving a running task's start would also take it from those who already have it today.
    const movesStart = start === 'tomorrow' && (!task || input.recurrence === 'once')
    const draft = movesStart ? { ...input, startDate: shiftDay(today, 1) } : input
    await (task
      ? edit.mutateAsync({
          id: task.id,
          ...getChangedFields(task, draft),
          // Without `monthDay`, the server resets it when `recurrence` changes.
          ...(draft.recurrence !== task.recurrence && { monthDay: draft.monthDay }),
          archived: false,
          addsFromTomorrow: added.length > 0 ? start === 'tomorrow' : undefined,
        })
      : create.mutateAsync(draft))
    return true
  }
}
