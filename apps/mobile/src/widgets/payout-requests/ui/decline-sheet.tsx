import { declineInput } from '@tidyjar/api/inputs/payout-request'
import type { ReactNode } from 'react'
import { useDeclineRequest } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { SubmitButton, TextField, useCloseGuard } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'
import type { PendingRequest } from '../model/use-pending-requests'

export function DeclineSheet({
  request,
  onClose,
}: {
  request: PendingRequest
  onClose: () => void
}): ReactNode {
  const name = request.child.displayName
  const declineRequest = useDeclineRequest(request.id)
  const { form, submit } = useZodForm({
    schema: declineInput,
    defaultValues: { reason: '' },
    async onSubmit(input) {
      await declineRequest.mutateAsync(input)
      onClose()
      showToast({ message: t('payoutRequests.decline.saved', { name }) })
    },
  })
  const { control } = form
  return (
    <Sheet
      title={t('payoutRequests.decline.title', { name })}
      caption={request.note}
      onClose={useCloseGuard(control, onClose)}
    >
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('payoutRequests.decline.reason', { name })}
        placeholder={t('payoutRequests.decline.placeholder')}
      />
      <SubmitButton control={control} label={t('payoutRequests.decline.submit')} onPress={submit} />
    </Sheet>
  )
}
