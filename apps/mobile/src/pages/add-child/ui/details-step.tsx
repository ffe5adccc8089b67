import { pinField } from '@tidyjar/api/inputs/auth'
import { childInput, unusedColor, type ChildInput } from '@tidyjar/api/inputs/child'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { blankOr, useZodForm } from '@/shared/lib/form'
import { Avatar } from '@/shared/ui/avatar'
import { KEYBOARDS, SubmitButton, TextField, useDiscardGuard } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'
import { ColorPicker } from './color-picker'

const schema = childInput.extend({ avatarColor: z.string(), pin: blankOr(pinField) })

export function DetailsStep({
  onSubmit,
}: {
  onSubmit: (child: ChildInput) => Promise<unknown>
}): ReactNode {
  const { form, submit } = useZodForm({
    schema,
    defaultValues: { displayName: '', avatarColor: unusedColor(useFamily().children), pin: '' },
    onSubmit,
  })
  const { control } = form
  const [displayName, avatarColor] = useWatch({ control, name: ['displayName', 'avatarColor'] })
  useDiscardGuard(control)
  return (
    <Screen
      exit="close"
      title={t('children.add.title')}
      footer={<SubmitButton control={control} label={t('children.add.submit')} onPress={submit} />}
    >
      <View className="items-center py-2">
        <Avatar person={{ displayName: displayName.trim() || '?', avatarColor }} size={88} />
      </View>
      <TextField
        autoFocus
        control={control}
        name="displayName"
        label={t('children.name')}
        hint={t('children.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <ColorPicker value={avatarColor} onChange={(color) => form.setValue('avatarColor', color)} />
      <TextField
        control={control}
        name="pin"
        label={t('children.pin')}
        hint={t('children.pinHint')}
        {...KEYBOARDS.digits}
        onSubmitEditing={submit}
      />
    </Screen>
  )
}
