import { praiseField } from '@tidyjar/api/inputs/decision'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { MessageSheet } from './message-sheet'

const QUICK_PICKS = ['greatJob', 'thankYou', 'proud', 'bigHelp'] as const

interface Props {
  caption: string
  onApprove: (praise: string) => Promise<unknown>
  onClose: () => void
}

export function PraiseSheet({ caption, onApprove, onClose }: Props): ReactNode {
  return (
    <MessageSheet
      title={t('review.praise.title')}
      caption={caption}
      label={t('review.praise.label')}
      hint={t('review.praise.hint')}
      submitLabel={t('review.approve')}
      quickPicks={QUICK_PICKS.map((key) => t(`review.praise.quickPicks.${key}`))}
      messageSchema={praiseField}
      onSubmit={(praise) => onApprove(praise).then(onClose)}
      onClose={onClose}
    />
  )
}
