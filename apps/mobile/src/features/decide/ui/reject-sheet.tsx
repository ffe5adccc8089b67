import { rejectionInput } from '@tidyjar/api/inputs/decision'
import type { ReactNode } from 'react'
import type { Occurrence } from '@/entities/occurrence'
import { t } from '@/shared/i18n'
import { useDecide } from '../model/use-decide'
import { MessageSheet } from './message-sheet'

const COMMON_REASONS = ['unfinished', 'missedSpot', 'unclear', 'wrongTask'] as const

interface Props {
  occurrence: Occurrence
  onClose: () => void
  onRejected?: () => void
}

export function RejectSheet({ occurrence, onClose, onRejected = onClose }: Props): ReactNode {
  const { decide } = useDecide()
  return (
    <MessageSheet
      title={t('review.rejection.title')}
      caption={occurrence.title}
      label={t('review.rejection.reason')}
      hint={t('review.rejection.hint')}
      submitLabel={t('review.rejection.submit')}
      quickPicks={COMMON_REASONS.map((key) => t(`review.rejection.common.${key}`))}
      messageSchema={rejectionInput.shape.reason}
      onSubmit={(reason) => decide({ action: 'reject', occurrence, reason }).then(onRejected)}
      onClose={onClose}
    />
  )
}
