import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Chip } from '@/shared/ui/chip'

/** Whatever is unusual about a submission. Renders nothing for an ordinary one. */
export function SubmissionChips({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const format = useFormat()
  const { submittedAt, dueDate, arrivedLate, samePhoto, proofType } = occurrence
  if (!submittedAt) return null
  const showsDueDate = arrivedLate || dueDate !== format.dayOf(submittedAt)
  if (!showsDueDate && !samePhoto) return null
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {samePhoto && proofType !== 'none' && (
        <Chip icon="copy" tone="warning" label={t(`review.sentBefore.${proofType}`)} />
      )}
      {arrivedLate && <Chip icon="time" tone="warning" label={t('review.arrivedLate')} />}
      {showsDueDate && (
        <Chip
          icon="calendar"
          tone="soft"
          label={t('review.dueOn', { day: format.relativeDay(dueDate) })}
        />
      )}
    </View>
  )
}
