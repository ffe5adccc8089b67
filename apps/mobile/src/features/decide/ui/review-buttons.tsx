import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'

interface Props {
  disabled: boolean
  onReject: () => void
  onApprove: () => void
}

export function ReviewButtons({ disabled, onReject, onApprove }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="danger"
        label={t('review.reject')}
        disabled={disabled}
        className="grow"
        onPress={onReject}
      />
      <Button
        icon="checkmark"
        label={t('review.approve')}
        disabled={disabled}
        className="grow-2"
        onPress={onApprove}
      />
    </View>
  )
}
