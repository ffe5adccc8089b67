import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { ApproveButtons } from './approve-buttons'

interface Props {
  disabled: boolean
  onReject: () => void
  onApprove: () => void
  onPraise: () => void
}

export function ReviewButtons({ disabled, onReject, ...handlers }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="danger"
        label={t('review.reject')}
        disabled={disabled}
        className="grow px-2"
        onPress={onReject}
      />
      <ApproveButtons label={t('review.approve')} disabled={disabled} {...handlers} />
    </View>
  )
}
