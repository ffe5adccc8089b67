import { getNextPauseRange } from '@tidyjar/dates'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { usePauses, type Pause } from '@/entities/pause'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import { useRouteChild } from '../model/use-route-child'
import { PauseCard } from './pause-card'

function PauseSection({ title, pauses }: { title: string; pauses: Pause[] }): ReactNode {
  if (pauses.length === 0) return null
  return (
    <Section title={title}>
      {pauses.map((pause) => (
        <PauseCard key={pause.id} pause={pause} />
      ))}
    </Section>
  )
}

function PauseList({ pauses }: { pauses: Pause[] }): ReactNode {
  const { today } = useFormat()
  if (pauses.length === 0) {
    return (
      <EmptyState
        icon="pause-circle"
        title={t('pauses.empty.title')}
        message={t('pauses.empty.message')}
      />
    )
  }
  const hasEnded = (pause: Pause): boolean => getNextPauseRange(pause, today) === undefined
  return (
    <>
      <Text tone="soft">{t('pauses.explained')}</Text>
      <PauseSection
        title={t('pauses.planned')}
        pauses={pauses.filter((pause) => !hasEnded(pause))}
      />
      <PauseSection title={t('pauses.ended')} pauses={pauses.filter(hasEnded).reverse()} />
    </>
  )
}

/** With `?childId=`, shows that child's pauses and the whole family's. */
export function PausesScreen(): ReactNode {
  const child = useRouteChild()
  const isShown = ({ childId }: Pause): boolean => !child || !childId || childId === child.id
  const addButton = (
    <Button
      icon="add"
      label={t('pauses.add')}
      onPress={() => router.push(child ? `/pauses/new?childId=${child.id}` : '/pauses/new')}
    />
  )
  return (
    <Screen exit="back" eyebrow={child?.displayName} title={t('pauses.title')} footer={addButton}>
      <QueryState query={usePauses()}>
        {(pauses) => <PauseList pauses={pauses.filter(isShown)} />}
      </QueryState>
    </Screen>
  )
}
