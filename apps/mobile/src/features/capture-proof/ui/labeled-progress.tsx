import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Text } from '@/shared/ui/text'

export function LabeledProgress({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" className="shrink">
          {label}
        </Text>
        <Text variant="caption">{t('capture.percent', { percent: Math.round(share * 100) })}</Text>
      </View>
      <ProgressBar label={label} share={share} />
    </View>
  )
}
