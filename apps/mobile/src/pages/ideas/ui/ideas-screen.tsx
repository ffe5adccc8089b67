import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { useTasks } from '@/entities/task'
import { NoChildren } from '@/features/assign-task'
import { t } from '@/shared/i18n'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { IdeasForm } from './ideas-form'

export function IdeasScreen(): ReactNode {
  const hasChildren = useFamily().children.length > 0
  const tasks = useTasks('current')
  if (hasChildren && tasks.data) return <IdeasForm currentTasks={tasks.data} />
  return (
    <Screen exit="close" title={t('ideas.title')}>
      {hasChildren ? <QueryState query={tasks}>{() => null}</QueryState> : <NoChildren />}
    </Screen>
  )
}
