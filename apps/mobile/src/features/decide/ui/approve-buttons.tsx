import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { IconButton } from '@/shared/ui/icon-button'

interface Props {
  label: string
  disabled: boolean
  loading?: boolean
  onApprove: () => void
  onPraise: () => void
}

/** Approves in one tap, or with praise through the heart. */
export function ApproveButtons({
  label,
  disabled,
  loading,
  onApprove,
  onPraise,
}: Props): ReactNode {
  return (
    <View className="max-w-full grow-2 flex-row gap-2">
      <Button
        icon="checkmark"
        label={label}
        disabled={disabled}
        loading={loading}
        className="shrink grow gap-1 px-1"
        onPress={onApprove}
      />
      <IconButton
        icon="heart"
        tone="primary"
        label={t('review.praise.open')}
        disabled={disabled || loading}
        className="size-13 rounded-2xl bg-primary-tint"
        onPress={onPraise}
      />
    </View>
  )
}
