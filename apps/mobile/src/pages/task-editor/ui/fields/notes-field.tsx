import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { TextField } from '@/shared/ui/form'
import type { FieldProps } from '../../model/schema'

export function NotesField({ control }: FieldProps): ReactNode {
  const notes = useWatch({ control, name: 'notes' })
  const [isInUse, setIsInUse] = useState(false)
  const handleUse = (): void => setIsInUse(true)
  return notes || isInUse ? (
    <TextField
      multiline
      autoFocus={isInUse}
      control={control}
      name="notes"
      label={t('tasks.notes')}
      hint={t('tasks.notesHint')}
      onFocus={handleUse}
    />
  ) : (
    <Button
      variant="plain"
      icon="add"
      label={t('tasks.addNotes')}
      className="-ml-2 self-start"
      onPress={handleUse}
    />
  )
}
