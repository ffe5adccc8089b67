import { MAX_INTERVAL_WEEKS } from '@tidyjar/api/inputs/task'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { IconButton } from '@/shared/ui/icon-button'
import { LiveText } from '@/shared/ui/text'
import type { FieldProps } from '../../model/schema'

export function IntervalField({ control }: FieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'intervalWeeks' }).field
  return (
    <View className="flex-row items-center rounded-2xl border border-field-border bg-card p-0.5">
      <IconButton
        icon="remove"
        tone="primary"
        label={t('tasks.interval.decrease')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <LiveText variant="strong" className="flex-1 text-center">
        {t('tasks.interval.label', { count: value })}
      </LiveText>
      <IconButton
        icon="add"
        tone="primary"
        label={t('tasks.interval.increase')}
        disabled={value >= MAX_INTERVAL_WEEKS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
