import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { useEditChild, type Child } from '@/entities/child'
import { ChildFields, childFieldsSchema } from '@/features/child-details'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { SubmitButton } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'

export function ProfileSheet({ child, onClose }: { child: Child; onClose: () => void }): ReactNode {
  const edit = useEditChild(child.id)
  const { form, submit } = useZodForm({
    schema: childFieldsSchema,
    defaultValues: { displayName: child.displayName, avatarColor: child.avatarColor },
    onSubmit: (profile) => edit.mutateAsync(profile).then(onClose),
  })
  return (
    <Sheet title={t('children.settings.profile')} onClose={onClose}>
      <FormProvider {...form}>
        <ChildFields onSubmit={submit} />
      </FormProvider>
      <SubmitButton control={form.control} label={t('common.save')} onPress={submit} />
    </Sheet>
  )
}
