import { pinInput } from '@tidyjar/api/inputs/auth'
import type { ReactNode } from 'react'
import { useEditChild, type Child } from '@/entities/child'
import { t } from '@/shared/i18n'
import { errorText } from '@/shared/lib/error-text'
import { useZodForm } from '@/shared/lib/form'
import { useOnline } from '@/shared/lib/use-online'
import { Button } from '@/shared/ui/button'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'

export function PinSheet({ child, onClose }: { child: Child; onClose: () => void }): ReactNode {
  const isOnline = useOnline()
  const edit = useEditChild(child.id)

  async function save({ pin }: { pin: string | null }): Promise<void> {
    await edit.mutateAsync({ pin })
    onClose()
    showToast({ message: t(pin ? 'children.pinSheet.saved' : 'children.pinSheet.removed') })
  }

  const { form, submit } = useZodForm({
    schema: pinInput,
    defaultValues: { pin: '' },
    onSubmit: save,
  })

  function handleRemove(): void {
    save({ pin: null }).catch((error: unknown) =>
      form.setError('root', { message: errorText(error) }),
    )
  }

  return (
    <Sheet
      title={t(child.hasPin ? 'children.pinSheet.change' : 'children.pinSheet.set')}
      caption={t('children.pinSheet.caption')}
      onClose={onClose}
    >
      <TextField
        large
        autoFocus
        control={form.control}
        name="pin"
        label={t('children.pinSheet.field')}
        hint={t('children.pinHint')}
        {...KEYBOARDS.digits}
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('children.pinSheet.save')} onPress={submit} />
      {child.hasPin && (
        <Button
          variant="plain"
          label={t('children.pinSheet.remove')}
          disabled={!isOnline || edit.isPending}
          onPress={handleRemove}
        />
      )}
    </Sheet>
  )
}
