import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTask } from '@/entities/task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { toFormValues } from '../model/schema'
import { TaskForm } from './task-form'

export function EditTaskScreen(): ReactNode {
  const query = useTask(useLocalSearchParams<{ id: string }>().id)
  const format = useFormat()
  const task = query.data
  if (!task) {
    return (
      <Screen exit="close" title={t('tasks.edit')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    )
  }
  const values = toFormValues(task, format)
  // A one-off happens once however it is edited, so one that is over becomes the start of a new task.
  return task.recurrence === 'once' && task.startDate < format.today ? (
    <TaskForm title={t('tasks.again')} values={{ ...values, startDate: format.today }} />
  ) : (
    <TaskForm title={t('tasks.edit')} values={values} task={task} />
  )
}
