import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import type { Occurrence } from '@/entities/occurrence'
import { ProofPreview } from '@/entities/proof'
import { SubmissionChips } from '@/features/decide'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { CheckboxRow } from '@/shared/ui/checkbox'
import { Icon } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

interface Props {
  occurrence: Occurrence
  checked: boolean
  onToggle: () => void
}

/** A compact card for the selection mode. Its thumbnail still opens the proof. */
export function SelectableCard({ occurrence, checked, onToggle }: Props): ReactNode {
  const format = useFormat()
  const { title, proofId, proofType, submittedAt } = occurrence
  const name = useFamily().children.find(({ id }) => id === occurrence.childId)?.displayName
  if (!name || !submittedAt) return null
  return (
    <Card className="flex-row items-center p-3">
      <View className="size-16 items-center justify-center overflow-hidden rounded-2xl bg-primary-tint">
        {proofType === 'none' ? (
          <Icon name={occurrence.icon} tone="primary" size={28} />
        ) : (
          <ProofPreview
            key={proofId}
            proofId={proofId}
            proofType={proofType}
            label={t('review.proofLabel', { name, title })}
          />
        )}
      </View>
      <CheckboxRow checked={checked} className="flex-1 self-stretch" onPress={onToggle}>
        <Row
          title={title}
          caption={t('review.byline', {
            name,
            when: format.relativeDay(format.dayOf(submittedAt)),
          })}
          trailing={<Text variant="strong">{format.amount(occurrence.rewardCents)}</Text>}
        />
        <SubmissionChips occurrence={occurrence} />
      </CheckboxRow>
    </Card>
  )
}
