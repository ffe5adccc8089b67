import { profileInput } from '@tidyjar/api/inputs/auth'
import type { ReactNode } from 'react'
import { useEditProfile } from '@/entities/account'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { SubmitButton, TextField } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'

interface Props {
  displayName: string
  onClose: () => void
}

export function NameSheet({ displayName, onClose }: Props): ReactNode {
  const edit = useEditProfile()
  const { form, submit } = useZodForm({
    schema: profileInput,
    defaultValues: { displayName },
    onSubmit: (profile) => edit.mutateAsync(profile).then(onClose),
  })
  return (
    <Sheet title={t('account.name.title')} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.signUp.name')}
        autoComplete="given-name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('common.save')} onPress={submit} />
    </Sheet>
  )
}
