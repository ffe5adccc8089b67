import { pinField } from '@tidyjar/api/inputs/auth'
import { unusedColor, type ChildInput } from '@tidyjar/api/inputs/child'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { useFamily } from '@/entities/family'
import { ChildFields, childFieldsSchema } from '@/features/child-details'
import { t } from '@/shared/i18n'
import { blankOr, useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField, useDiscardGuard } from '@/shared/ui/form'
import { Screen } from '@/shared/ui/screen'

const schema = childFieldsSchema.extend({ pin: blankOr(pinField) })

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
  useDiscardGuard(control)
  return (
    <Screen
      exit="close"
      title={t('children.add.title')}
      footer={<SubmitButton control={control} label={t('children.add.submit')} onPress={submit} />}
    >
      <FormProvider {...form}>
        <ChildFields autoFocus onSubmit={submit} />
      </FormProvider>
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
