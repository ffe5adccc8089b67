import { dayField } from '@tidyjar/api/inputs/fields'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { NoChildren, useDefaultChildIds } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Screen } from '@/shared/ui/screen'
import { createDefaultValues } from '../model/schema'
import { TaskForm } from './task-form'

export function NewTaskScreen(): ReactNode {
  const { childId, day } = useLocalSearchParams<{ childId?: string; day?: string }>()
  const hasChildren = useFamily().children.length > 0
  const defaults = createDefaultValues(useDefaultChildIds(), useFormat())
  const startDate = dayField.safeParse(day).data
  const values = startDate ? { ...defaults, recurrence: 'once' as const, startDate } : defaults
  const title = t('common.tabs.newTask')
  if (!hasChildren) {
    return (
      <Screen exit="close" title={title}>
        <NoChildren />
      </Screen>
    )
  }
  const action = (
    <Button
      variant="plain"
      label={t('ideas.title')}
      onPress={() => router.replace({ pathname: '/ideas', params: { childId } })}
    />
  )
  return <TaskForm title={title} values={values} action={action} />
}
