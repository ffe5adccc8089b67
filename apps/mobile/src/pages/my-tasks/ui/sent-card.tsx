import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StatusChip, statusTone } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Icon } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Text } from '@/shared/ui/text'
import type { Sent } from '../model/day-list'
import { TakeBackButton } from './take-back-button'

function Praise({ praise }: { praise: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-success-tint px-3 py-2">
      <Icon name="heart" tone="success" size={20} />
      <Text className="flex-1">{t('myTasks.praise', { praise })}</Text>
    </View>
  )
}

export function SentCard({ task: { title, occurrence, upload } }: { task: Sent }): ReactNode {
  const format = useFormat()
  const status = upload || !occurrence ? 'submitted' : occurrence.status
  const stage = upload?.status
  const isOnItsWay = stage === 'waiting' || stage === 'sending'
  const facts = [
    occurrence &&
      occurrence.rewardCents > 0 &&
      status !== 'excused' &&
      format.amount(occurrence.rewardCents),
    occurrence && occurrence.dueDate !== format.today && format.relativeDay(occurrence.dueDate),
  ].filter(Boolean)
  return (
    <Card className="grow justify-center">
      <View className="flex-row items-center gap-3">
        <IconTile
          name={occurrence?.icon ?? 'cloud-upload'}
          tone={isOnItsWay ? 'warning' : statusTone(status)}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="min-w-[6rem] flex-1">
            <Text variant="strong">{title}</Text>
            {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
          </View>
          {isOnItsWay ? (
            <Chip icon="cloud-upload" tone="warning" label={t(`myTasks.upload.${stage}`)} />
          ) : (
            <StatusChip occurrence={{ status }} />
          )}
        </View>
      </View>
      {upload && upload.progress > 0 && (
        <ProgressBar share={upload.progress} label={t('myTasks.upload.sending')} />
      )}
      {occurrence?.praise ? <Praise praise={occurrence.praise} /> : null}
      {occurrence?.status === 'submitted' && !upload && <TakeBackButton occurrence={occurrence} />}
      {occurrence && occurrence.proofType !== 'none' && stage === 'waiting' && (
        <TakeBackButton isQueued occurrence={occurrence} />
      )}
    </Card>
  )
}
