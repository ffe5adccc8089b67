import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StatusChip, statusTone } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { IconTile } from '@/shared/ui/icon-tile'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Text } from '@/shared/ui/text'
import type { Sent } from '../model/day-list'

export function SentCard({ task: { title, occurrence, upload } }: { task: Sent }): ReactNode {
  const format = useFormat()
  const status = upload || !occurrence ? 'submitted' : occurrence.status
  const stage = upload?.status
  const isOnItsWay = stage === 'waiting' || stage === 'sending'
  return (
    <Card className="grow justify-center">
      <View className="flex-row items-center gap-3">
        <IconTile
          name={occurrence?.icon ?? 'cloud-upload'}
          tone={isOnItsWay ? 'warning' : statusTone(status)}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="min-w-24 flex-1">
            <Text variant="strong">{title}</Text>
            {occurrence && occurrence.rewardCents > 0 && status !== 'excused' && (
              <Text variant="caption">{format.amount(occurrence.rewardCents)}</Text>
            )}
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
    </Card>
  )
}
