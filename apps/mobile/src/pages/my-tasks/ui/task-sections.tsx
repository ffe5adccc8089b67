import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import { Columns } from '@/shared/ui/columns'
import { EmptyState } from '@/shared/ui/empty-state'
import { Section } from '@/shared/ui/section'
import type { DayList } from '../model/day-list'
import { SentCard } from './sent-card'
import { ToDoCard } from './to-do-card'

function Cards({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null
  return (
    <Section title={title}>
      <Columns>{children}</Columns>
    </Section>
  )
}

export function TaskSections({ list: { toDo, sent, closed } }: { list: DayList }): ReactNode {
  const { today } = useFormat()
  const knowsToday = useFamily().days.some(({ day }) => day === today)
  const isEmpty = toDo.length + sent.length + closed.length === 0
  return (
    <>
      {!knowsToday && (
        <Banner tone="warning" icon="cloud-offline" message={t('myTasks.outOfDate')} />
      )}
      {knowsToday && isEmpty && (
        <EmptyState
          icon="sunny"
          title={t('myTasks.empty.title')}
          message={t('myTasks.empty.message')}
        />
      )}
      {knowsToday && toDo.length === 0 && sent.length > 0 && (
        <Banner tone="success" icon="happy" message={t('myTasks.allDone')} />
      )}
      <Cards title={t('myTasks.toDo')}>
        {toDo.map((task) => (
          <ToDoCard key={task.id} task={task} />
        ))}
      </Cards>
      <Cards title={t('myTasks.sent')}>
        {sent.map((task) => (
          <SentCard key={task.id} task={task} />
        ))}
      </Cards>
      <Cards title={t('myTasks.closed')}>
        {closed.map((task) => (
          <SentCard key={task.id} task={task} />
        ))}
      </Cards>
    </>
  )
}
