import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { StatusChip, statusTone, type Occurrence } from '@/entities/occurrence'
import { ProofPreview } from '@/entities/proof'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Icon } from '@/shared/ui/icon'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

interface Props {
  occurrence: Occurrence
  child: Child
  onPress: () => void
}

export function OccurrenceRow({ occurrence, child, onPress }: Props): ReactNode {
  const format = useFormat()
  const { title, proofId, proofType } = occurrence
  return (
    <View className="flex-row items-center gap-3">
      {proofId !== null && (
        <View className="size-11 overflow-hidden rounded-2xl bg-muted">
          <ProofPreview
            proofId={proofId}
            proofType={proofType}
            label={t('review.proofLabel', { name: child.displayName, title })}
          />
        </View>
      )}
      <Pressable className="min-h-11 flex-1 flex-row items-center gap-3" onPress={onPress}>
        {proofId === null && (
          <IconTile name={occurrence.icon} tone={statusTone(occurrence.status)} />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption">{format.amount(occurrence.rewardCents)}</Text>
            <StatusChip occurrence={occurrence} />
          </View>
        </View>
        <Icon name="chevron-forward" tone="soft" size={18} />
      </Pressable>
    </View>
  )
}
