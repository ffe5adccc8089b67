import { ASSIGNMENTS } from '@tidyjar/api/inputs/task'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { Segmented } from '@/shared/ui/segmented'
import { Text } from '@/shared/ui/text'
import type { FieldProps } from '../../model/schema'

export function AssignmentField({ control }: FieldProps): ReactNode {
  const { children } = useFamily()
  // `deps` clears the error about a rotation of one child when another assignment is chosen.
  const { value, onChange } = useController({
    control,
    name: 'assignment',
    rules: { deps: 'childIds' },
  }).field
  const childIds = useWatch({ control, name: 'childIds' })
  if (childIds.length < 2 && value === 'each') return null

  const names = childIds.flatMap(
    (id) => children.find((child) => child.id === id)?.displayName ?? [],
  )
  return (
    <View className="gap-1.5">
      <Segmented
        label={t('tasks.assignment')}
        options={ASSIGNMENTS.map((option) => ({
          value: option,
          label: t(`tasks.assignments.${option}`),
        }))}
        value={value}
        onChange={onChange}
      />
      {value !== 'each' && (
        <Text variant="caption">
          {t(`tasks.assignmentHints.${value}`, { names: names.join(', ') })}
        </Text>
      )}
    </View>
  )
}
