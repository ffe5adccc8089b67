import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Icon } from '@/shared/ui/icon'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import type { Checklist } from '../model/use-checklist'
import { ChecklistCard } from './checklist-card'

interface Props extends PropsWithChildren {
  occurrence: Occurrence
  checklist?: Checklist
  problem?: string
  controls?: ReactNode
}

/** The task around a stage, which holds the viewfinder or what was taken. */
export function TaskFrame({
  occurrence,
  checklist,
  problem,
  controls,
  children,
}: Props): ReactNode {
  const { title, notes, rewardCents, rejectReason } = occurrence
  const format = useFormat()
  return (
    <Screen
      exit="back"
      title={title}
      pageTitle={t('capture.title')}
      action={rewardCents > 0 && <Chip tone="success" label={format.change(rewardCents)} />}
      footer={
        <>
          {problem ? <Banner tone="danger" message={problem} /> : null}
          {controls}
        </>
      }
    >
      <View className="min-h-60 grow justify-center overflow-hidden rounded-3xl bg-muted">
        {children}
      </View>
      {rejectReason ? (
        <Banner
          tone="warning"
          icon="chatbubble-ellipses"
          message={t('capture.rejected', { reason: rejectReason })}
        />
      ) : null}
      {checklist && <ChecklistCard items={checklist.items} />}
      {notes ? (
        <Card className="flex-row">
          <Icon name="document-text" tone="primary" />
          <Text className="flex-1">{notes}</Text>
        </Card>
      ) : null}
    </Screen>
  )
}
