import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { TextField } from '@/shared/ui/form'
import type { FieldProps } from '../../model/schema'
import { ChecklistField } from './checklist-field'

export function NotesField({ control }: FieldProps): ReactNode {
  const [notes, checklist] = useWatch({ control, name: ['notes', 'checklist'] })
  const hasContent = notes !== '' || checklist.length > 0
  const [isExpanded, setIsExpanded] = useState(hasContent)
  if (!isExpanded && !hasContent) {
    return (
      <Button
        variant="plain"
        icon="add"
        label={t('tasks.addNotes')}
        className="-ml-2 self-start"
        onPress={() => setIsExpanded(true)}
      />
    )
  }
  return (
    <>
      <TextField
        multiline
        autoFocus={!hasContent}
        control={control}
        name="notes"
        label={t('tasks.notes')}
        hint={t('tasks.notesHint')}
      />
      <ChecklistField control={control} />
    </>
  )
}
