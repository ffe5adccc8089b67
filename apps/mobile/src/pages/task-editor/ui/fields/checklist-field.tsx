import { MAX_CHECKLIST_ITEMS } from '@tidyjar/api/inputs/task'
import type { ReactNode } from 'react'
import { useFieldArray } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Field } from '@/shared/ui/form'
import type { FieldProps } from '../../model/schema'
import { ChecklistItem } from './checklist-item'

export function ChecklistField({ control }: FieldProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' })
  const isFull = fields.length >= MAX_CHECKLIST_ITEMS
  const handleAdd = (): void => append({ text: '' })
  return (
    <Field
      label={t('tasks.checklist.title')}
      hint={
        isFull
          ? t('tasks.checklist.limit', { limit: MAX_CHECKLIST_ITEMS })
          : t('tasks.checklist.hint')
      }
    >
      {fields.map(({ id }, index) => (
        <ChecklistItem
          key={id}
          control={control}
          index={index}
          onNext={index === fields.length - 1 && !isFull ? handleAdd : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      {!isFull && (
        <Button
          variant="plain"
          icon="add"
          label={t('tasks.checklist.add')}
          className="-ml-2 self-start"
          onPress={handleAdd}
        />
      )}
    </Field>
  )
}
