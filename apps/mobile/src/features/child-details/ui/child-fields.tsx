import { childInput } from '@tidyjar/api/inputs/child'
import type { ReactNode } from 'react'
import { useController, useFormContext, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { TextField } from '@/shared/ui/form'
import { ColorPicker } from './color-picker'

export const childFieldsSchema = z.object({
  displayName: childInput.shape.displayName,
  avatarColor: z.string(),
})

/** A child's name and color, inside the `FormProvider` of a form that has both. */
export function ChildFields({
  autoFocus,
  onSubmit,
}: {
  autoFocus?: boolean
  onSubmit: () => void
}): ReactNode {
  const { control } = useFormContext<z.input<typeof childFieldsSchema>>()
  const displayName = useWatch({ control, name: 'displayName' })
  const {
    field: { value: avatarColor, onChange },
  } = useController({ control, name: 'avatarColor' })
  return (
    <>
      <View className="items-center py-2">
        <Avatar person={{ displayName: displayName.trim() || '?', avatarColor }} size={88} />
      </View>
      <TextField
        autoFocus={autoFocus}
        control={control}
        name="displayName"
        label={t('children.name')}
        hint={t('children.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <ColorPicker value={avatarColor} onChange={onChange} />
    </>
  )
}
