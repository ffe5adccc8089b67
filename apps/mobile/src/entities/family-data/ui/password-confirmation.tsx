import { deletionInput } from '@tidyjar/api/inputs/privacy'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { showToast } from '@/shared/ui/toast'
import { useDeletion, type Deletable } from '../model/use-deletion'
import { useIsExporting } from './export-button'

export function PasswordConfirmation({ deletes }: { deletes: Deletable }): ReactNode {
  const deletion = useDeletion(deletes)
  const { form, submit } = useZodForm({
    schema: deletionInput,
    defaultValues: { password: '' },
    async onSubmit(body) {
      await deletion.mutateAsync(body)
      showToast({ message: t(`deletion.${deletes}.done`) })
    },
  })
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        label={t('deletion.password')}
        {...KEYBOARDS.password}
      />
      <SubmitButton
        control={form.control}
        variant="danger"
        label={t(`deletion.${deletes}.submit`)}
        disabled={useIsExporting()}
        onPress={submit}
      />
    </>
  )
}
