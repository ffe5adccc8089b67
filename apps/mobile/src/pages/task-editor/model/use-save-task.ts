import { shiftDay, timeAt } from '@tidyjar/dates'
import { useFamily } from '@/entities/family'
import { useCreateTask, useEditTask, type Task } from '@/entities/task'
import { serverNow } from '@/shared/api/server-clock'
import { useFormat } from '@/shared/lib/format'
import { chooseStart, newlyDue } from './bedtime'
import { changesTo, type TaskDraft } from './schema'

/** Creates a task, or changes and restores this one. Gives false if the parent backed out. */
export function useSaveTask(task: Task | undefined): (draft: TaskDraft) => Promise<boolean> {
  const { children } = useFamily()
  const { today, timeZone } = useFormat()
  const create = useCreateTask()
  const edit = useEditTask()

  return async (typed) => {
    const added = newlyDue(children, typed, task, today)
    const start = await chooseStart(added, typed, timeAt(serverNow(), timeZone))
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
