import { acceptInviteInput } from '@tidyjar/api/inputs/family'
import type { ReactNode } from 'react'
import { useAcceptInvite } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'

export function AcceptInviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { form, submit } = useZodForm({
    schema: acceptInviteInput,
    defaultValues: { code: '' },
    onSubmit: useAcceptInvite().mutateAsync,
  })
  return (
    <Sheet title={t('coParent.accept.title')} onClose={onClose}>
      <TextField
        large
        control={form.control}
        name="code"
        label={t('coParent.accept.code')}
        hint={t('coParent.accept.hint')}
        {...KEYBOARDS.code}
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('coParent.accept.submit')} onPress={submit} />
    </Sheet>
  )
}
