import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { canSubmitOn, useMyOccurrences, type Occurrence } from '@/entities/occurrence'
import { useMember } from '@/entities/session'
import { useQueuedSubmissions, type QueuedSubmission } from '@/entities/submission'
import { CaptureProof } from '@/features/capture-proof'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { goBack } from '@/shared/lib/go-back'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'

const CLOSED = {
  sent: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'cloud-upload', tone: 'warning' },
  gone: { icon: 'calendar', tone: 'primary' },
} as const

function standingOf(
  occurrence: Occurrence | undefined,
  queued: QueuedSubmission | undefined,
  today: string,
): keyof typeof CLOSED | 'open' {
  if (queued && queued.status !== 'refused') return queued.status === 'sent' ? 'sent' : 'waiting'
  if (!occurrence) return 'gone'
  const { status } = occurrence
  if (status === 'submitted' || status === 'approved') return 'sent'
  return canSubmitOn(occurrence, today) ? 'open' : 'gone'
}

export function SubmitProofScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useMyOccurrences(useMember()?.memberId ?? '')
  const listed = query.data?.find((occurrence) => occurrence.id === id)
  const standing = standingOf(listed, useQueuedSubmissions(query.data).get(id), useFormat().today)

  // Once the camera is open it stays, so that no refetch can take a photo from the child.
  const [opened, setOpened] = useState<Occurrence>()
  if (standing === 'open' && opened !== listed) setOpened(listed)
  if (opened?.id === id) return <CaptureProof key={id} occurrence={opened} />

  return (
    <Screen exit="back" title={listed?.title ?? t('capture.title')} pageTitle={t('capture.title')}>
      <QueryState query={query}>
        {() =>
          standing !== 'open' && (
            <EmptyState
              {...CLOSED[standing]}
              title={t(`capture.closed.${standing}.title`)}
              message={t(`capture.closed.${standing}.message`)}
              action={{ label: t('capture.closed.action'), onPress: goBack }}
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
