import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import type { Task } from '@/entities/task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { DateTimeField } from '@/shared/ui/date-time'
import type { FieldProps } from '../../model/schema'

/** The date of a one-off, or the start and end of a repeating task. */
export function DateFields({ control, task }: FieldProps & { task?: Task }): ReactNode {
  const { today } = useFormat()
  const isOnce = useWatch({ control, name: 'recurrence' }) === 'once'
  return (
    <View className="flex-row flex-wrap gap-3">
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t(isOnce ? 'tasks.date' : 'tasks.startDate')}
        hint={isOnce && task ? t('tasks.onceHint') : undefined}
        firstDay={!isOnce && task && task.startDate < today ? task.startDate : today}
        className="min-w-52 flex-1 web:min-w-[min(13rem,100%)]"
      />
      {!isOnce && (
        <DateTimeField
          optional
          control={control}
          name="endDate"
          mode="date"
          label={t('tasks.endDate')}
          firstDay={today}
          className="min-w-52 flex-1 web:min-w-[min(13rem,100%)]"
        />
      )}
    </View>
  )
}
