import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { StatusChip, statusTone, type Occurrence } from '@/entities/occurrence'
import { ProofPreview } from '@/entities/proof'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { IconTile } from '@/shared/ui/icon-tile'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'
import { OccurrenceActions } from './occurrence-actions'
import { SubmissionChips } from './submission-chips'

interface Props {
  occurrence: Occurrence
  child: Child
  onClose: () => void
}

/** One task on one day, for a parent: its proof, its state and what can be done about it. */
export function OccurrenceSheet({ occurrence, child, onClose }: Props): ReactNode {
  const format = useFormat()
  const { title, status, proofType, submittedAt, decidedAt, decidedBy } = occurrence
  const message = status === 'rejected' ? occurrence.rejectReason : occurrence.praise
  const name = child.displayName
  return (
    <Sheet
      title={title}
      caption={t('review.byline', { name, when: format.relativeDay(occurrence.dueDate) })}
      leading={<IconTile name={occurrence.icon} tone={statusTone(status)} />}
      onClose={onClose}
    >
      {proofType !== 'none' && submittedAt !== null && (
        <View className="h-64 overflow-hidden rounded-3xl bg-muted">
          <ProofPreview
            canDelete
            proofId={occurrence.proofId}
            proofType={proofType}
            label={t('review.proofLabel', { name, title })}
          />
        </View>
      )}
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="heading" className="grow">
            {format.amount(occurrence.rewardCents)}
          </Text>
          <StatusChip occurrence={occurrence} />
        </View>
        <SubmissionChips occurrence={occurrence} />
        {submittedAt !== null && (
          <Text variant="caption">{t('review.sentAt', { when: format.instant(submittedAt) })}</Text>
        )}
        {decidedAt !== null && (
          <Text variant="caption">
            {t(decidedBy ? 'review.decidedAt' : 'review.autoApprovedAt', {
              when: format.instant(decidedAt),
            })}
          </Text>
        )}
      </View>
      {message !== null && (
        <Text className="rounded-2xl bg-muted px-3.5 py-2.5">
          {t('review.quotedReason', { reason: message })}
        </Text>
      )}
      <OccurrenceActions occurrence={occurrence} onDone={onClose} />
    </Sheet>
  )
}
