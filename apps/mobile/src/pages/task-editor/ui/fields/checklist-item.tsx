import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { IconButton } from '@/shared/ui/icon-button'
import { Input } from '@/shared/ui/input'
import { LiveText } from '@/shared/ui/text'
import type { FieldProps } from '../../model/schema'

interface Props extends FieldProps {
  index: number
  /** Called by the keyboard's return key, unless the item is blank. */
  onNext?: () => void
  onRemove: () => void
}

export function ChecklistItem({ control, index, onNext, onRemove }: Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `checklist.${index}.text` })
  const number = index + 1
  return (
    <>
      <View className="justify-center">
        <Input
          ref={ref}
          autoComplete="off"
          enterKeyHint={onNext ? 'next' : 'done'}
          aria-label={t('tasks.checklist.step', { number })}
          aria-invalid={Boolean(error)}
          placeholder={t('tasks.checklist.step', { number })}
          value={value}
          className={twMerge('pr-13', error && 'border-danger focus:border-danger')}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={value ? onNext : undefined}
        />
        <IconButton
          icon="close-circle"
          tone="soft"
          label={t('tasks.checklist.remove', { number })}
          className="absolute right-1"
          onPress={onRemove}
        />
      </View>
      {error?.message !== undefined && (
        <LiveText role="alert" variant="caption" tone="danger">
          {error.message}
        </LiveText>
      )}
    </>
  )
}
