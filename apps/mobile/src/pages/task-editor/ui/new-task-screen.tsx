import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { EmptyState } from '@/shared/ui/empty-state'
import { Screen } from '@/shared/ui/screen'
import { newValues } from '../model/schema'
import { TaskForm } from './task-form'

export function NewTaskScreen(): ReactNode {
  const { childId } = useLocalSearchParams<{ childId?: string }>()
  const ids = useFamily().children.map(({ id }) => id)
  const format = useFormat()
  const title = t('common.tabs.newTask')
  if (ids.length > 0) {
    const chosen = ids.length === 1 ? ids : ids.filter((id) => id === childId)
    return <TaskForm title={title} values={newValues(chosen, format)} />
  }
  return (
    <Screen exit="close" title={title}>
      <EmptyState
        icon="people"
        title={t('tasks.noChildren.title')}
        message={t('tasks.noChildren.message')}
        action={{
          label: t('children.add.title'),
          icon: 'person-add',
          onPress: () => router.replace('/children/new'),
        }}
      />
    </Screen>
  )
}
