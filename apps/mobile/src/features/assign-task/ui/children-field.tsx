import type { ReactNode } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { View } from 'react-native'
import { ChildPill } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { toggleItem } from '@/shared/lib/toggle-item'
import { Button } from '@/shared/ui/button'
import { Field } from '@/shared/ui/form'

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string[]>
}

export function ChildrenField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): ReactNode {
  const { children } = useFamily()
  const { field, fieldState } = useController({ control, name })
  const stopped = children.find(({ id, active }) => !active && field.value.includes(id))
  return (
    <Field
      label={t('tasks.who')}
      hint={stopped && t('tasks.stopped', { name: stopped.displayName })}
      error={fieldState.error?.message}
    >
      <View role="group" aria-label={t('tasks.who')} className="flex-row flex-wrap gap-2">
        {children.map((child) => (
          <ChildPill
            key={child.id}
            child={child}
            role="checkbox"
            checked={field.value.includes(child.id)}
            onPress={() => field.onChange(toggleItem(field.value, child.id))}
          />
        ))}
        {children.length > 2 && (
          <Button
            variant="plain"
            icon="people"
            label={t('tasks.everyone')}
            onPress={() => field.onChange(children.map(({ id }) => id))}
          />
        )}
      </View>
    </Field>
  )
}
