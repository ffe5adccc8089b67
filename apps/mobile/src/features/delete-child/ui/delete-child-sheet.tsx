import type { ReactNode } from 'react'
import { z } from 'zod'
import { useDeleteChild, type Child } from '@/entities/child'
import { Consequences, DeletionSheet, useIsExporting } from '@/entities/family-data'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { useFormat } from '@/shared/lib/format'
import { SubmitButton, TextField } from '@/shared/ui/form'
import { showToast } from '@/shared/ui/toast'

/** Case, accents, spacing, punctuation and emoji need not match, unless the name has nothing else. */
function comparable(name: string): string {
  return (
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, '') || name.trim()
  )
}

interface Props {
  child: Child
  onClose: () => void
  onDeleted?: () => void
}

export function DeleteChildSheet({ child, onClose, onDeleted = onClose }: Props): ReactNode {
  const deletion = useDeleteChild(child.id)
  const name = child.displayName
  const balance = useFormat().amount(child.balanceCents)
  const { form, submit } = useZodForm({
    schema: z.object({
      name: z
        .string()
        .refine((typed) => comparable(typed) === comparable(name), t('deletion.child.mismatch')),
    }),
    defaultValues: { name: '' },
    async onSubmit() {
      await deletion.mutateAsync()
      onDeleted()
      showToast({ message: t('deletion.child.done', { name }) })
    },
  })
  return (
    <DeletionSheet title={t('deletion.child.title', { name })} onClose={onClose}>
      <Consequences
        items={[
          { icon: 'person', text: t('deletion.child.profile', { name }) },
          { icon: 'images', text: t('deletion.child.media') },
          { icon: 'wallet', text: t('deletion.child.money', { balance }) },
        ]}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('deletion.child.field', { name })}
        autoComplete="off"
        autoCorrect={false}
      />
      <SubmitButton
        control={form.control}
        variant="danger"
        label={t('deletion.child.submit')}
        disabled={useIsExporting()}
        onPress={submit}
      />
    </DeletionSheet>
  )
}
