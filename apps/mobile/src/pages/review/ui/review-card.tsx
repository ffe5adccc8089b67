import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import type { Occurrence } from '@/entities/occurrence'
import { ProofPreview } from '@/entities/proof'
import { ReviewButtons, SubmissionChips } from '@/features/decide'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Avatar } from '@/shared/ui/avatar'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'

export type ReviewAction = 'approve' | 'praise' | 'reject'

interface Props {
  occurrence: Occurrence
  onAction: (action: ReviewAction, occurrence: Occurrence) => void
}

/** Memoized, so that a decision on one card does not render the others. */
export const ReviewCard = memo(function ReviewCard({ occurrence, onAction }: Props): ReactNode {
  const format = useFormat()
  const isOnline = useOnline()
  const { title, proofId, proofType, submittedAt } = occurrence
  const child = useFamily().children.find(({ id }) => id === occurrence.childId)
  if (!child || !submittedAt) return null

  const name = child.displayName
  return (
    <Card role="group" aria-label={title} className="gap-0 p-0">
      {proofType !== 'none' && (
        <View className="aspect-[6/5] w-full overflow-hidden rounded-t-3xl bg-muted">
          {/* The list reuses cards, and one must never show the picture of the last. */}
          <ProofPreview
            key={proofId}
            proofId={proofId}
            proofType={proofType}
            label={t('review.proofLabel', { name, title })}
          />
        </View>
      )}
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Avatar person={child} size={40} />
          <View className="min-w-[6rem] flex-1">
            <Text variant="strong" className="text-lg leading-snug">
              {title}
            </Text>
            <Text variant="caption">
              {t('review.byline', { name, when: format.instant(submittedAt) })}
            </Text>
          </View>
          <Text variant="strong" className="text-lg">
            {format.amount(occurrence.rewardCents)}
          </Text>
        </View>
        <SubmissionChips occurrence={occurrence} />
        <ReviewButtons
          disabled={!isOnline}
          onApprove={() => onAction('approve', occurrence)}
          onPraise={() => onAction('praise', occurrence)}
          onReject={() => onAction('reject', occurrence)}
        />
      </View>
    </Card>
  )
})
