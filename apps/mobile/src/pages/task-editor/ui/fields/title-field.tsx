import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { t } from '@/shared/i18n'
import { Field } from '@/shared/ui/form'
import { Input } from '@/shared/ui/input'
import type { FieldProps } from '../../model/schema'
import { IconField } from './icon-field'

export function TitleField({ control, autoFocus }: FieldProps & { autoFocus: boolean }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'title' })
  return (
    <Field label={t('tasks.title')} error={error?.message}>
      <View className="justify-center">
        <Input
          ref={ref}
          autoFocus={autoFocus}
          autoComplete="off"
          enterKeyHint="done"
          aria-label={t('tasks.title')}
          aria-invalid={Boolean(error)}
          placeholder={t('tasks.titleExample')}
          value={value}
          className={twMerge(
            'min-h-16 rounded-3xl pl-16 font-strong text-xl',
            error && 'border-danger focus:border-danger',
          )}
          onChangeText={onChange}
          onBlur={onBlur}
        />
        <View className="absolute left-2.5">
          <IconField control={control} title={value} />
        </View>
      </View>
    </Field>
  )
}
