import { replaceEqualDeep } from '@tanstack/react-query'
import { memo, type ComponentType, type ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Columns } from '@/shared/ui/columns'
import { EmptyState } from '@/shared/ui/empty-state'
import { Section } from '@/shared/ui/section'
import { Spinner } from '@/shared/ui/spinner'
import type { DayList } from '../model/day-list'
import { JobCard } from './job-card'
import { SentCard } from './sent-card'
import { ToDoCard } from './to-do-card'

interface Props {
  list: DayList
  isPaused: boolean
}

/** `buildDayList` creates new `task` objects on each render, so they are compared by value. */
function hasEqualTask(previous: { task: object }, next: { task: object }): boolean {
  return replaceEqualDeep(previous.task, next.task) === previous.task
}

const MemoizedToDoCard = memo(ToDoCard, hasEqualTask)
const MemoizedSentCard = memo(SentCard, hasEqualTask)

function CardSection<Task extends { id: string }>({
  title,
  tasks,
  card: TaskCard,
}: {
  title: string
  tasks: Task[]
  card: ComponentType<{ task: Task }>
}): ReactNode {
  if (tasks.length === 0) return null
  return (
    <Section title={title}>
      <Columns>
        {tasks.map((task) => (
          <TaskCard key={task.id} task={task} />
        ))}
      </Columns>
    </Section>
  )
}

function DaySummary({ list, isPaused }: Props): ReactNode {
  const { today } = useFormat()
  const { toDo, early, jobs, sent, closed } = list
  const isCalendarCurrent = useFamily().days.some(({ day }) => day === today)
  const isOnline = useOnline()
  // Online, the current calendar is already being fetched.
  if (!isCalendarCurrent && isOnline) return <Spinner large />
  if (!isCalendarCurrent)
    return <Banner tone="warning" icon="cloud-offline" message={t('myTasks.outOfDate')} />
  if (toDo.length > 0) return null
  if (isPaused) {
    return (
      <EmptyState
        icon="happy"
        tone="success"
        title={t('myTasks.paused.title')}
        message={t('myTasks.paused.message')}
      />
    )
  }
  if (sent.length > 0) return <Banner tone="success" icon="happy" message={t('myTasks.allDone')} />
  if (early.length + jobs.length + closed.length > 0) return null
  return (
    <EmptyState
      icon="sunny"
      title={t('myTasks.empty.title')}
      message={t('myTasks.empty.message')}
    />
  )
}

export function TaskSections({ list, isPaused }: Props): ReactNode {
  return (
    <>
      <DaySummary list={list} isPaused={isPaused} />
      <CardSection title={t('myTasks.toDo')} tasks={list.toDo} card={MemoizedToDoCard} />
      {!isPaused && (
        <CardSection title={t('myTasks.jobs.title')} tasks={list.jobs} card={JobCard} />
      )}
      <CardSection title={t('myTasks.early')} tasks={list.early} card={MemoizedToDoCard} />
      <CardSection title={t('myTasks.sent')} tasks={list.sent} card={MemoizedSentCard} />
      <CardSection title={t('myTasks.praised')} tasks={list.praised} card={MemoizedSentCard} />
      <CardSection title={t('myTasks.stillWaiting')} tasks={list.waiting} card={MemoizedSentCard} />
      <CardSection title={t('myTasks.closed')} tasks={list.closed} card={MemoizedSentCard} />
    </>
  )
}
