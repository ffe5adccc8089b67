import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { DateTimeField } from '@/shared/ui/date-time'
import type { FieldProps } from '../../model/schema'

export function StartField({ control, task }: FieldProps & { task?: Task }): ReactNode {
  const { today } = useFormat()
  const isOnce = useWatch({ control, name: 'recurrence' }) === 'once'
  return (
    <DateTimeField
      control={control}
      name="startDate"
      mode="date"
      label={t(isOnce ? 'tasks.date' : 'tasks.startDate')}
      hint={isOnce && task ? t('tasks.onceHint') : undefined}
      firstDay={!isOnce && task && task.startDate < today ? task.startDate : today}
    />
  )
}
