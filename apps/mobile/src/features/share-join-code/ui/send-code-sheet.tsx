import { phoneField } from '@tidyjar/api/inputs/child'
import { emailField } from '@tidyjar/api/inputs/fields'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { useSendJoinCode } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useZodForm } from '@/shared/lib/form'
import { KEYBOARDS, SubmitButton, TextField } from '@/shared/ui/form'
import { Sheet } from '@/shared/ui/sheet'
import { showToast } from '@/shared/ui/toast'

const CHANNELS = {
  email: { schema: z.object({ email: emailField }), keyboard: KEYBOARDS.email },
  phone: { schema: z.object({ phone: phoneField }), keyboard: { inputMode: 'tel' } },
} as const

export type Channel = keyof typeof CHANNELS

type Address = Partial<Record<Channel, string>>

interface Props {
  childId: string
  code: string
  channel: Channel
  onClose: () => void
}

export function SendCodeSheet({ childId, code, channel, onClose }: Props): ReactNode {
  const delivery = useSendJoinCode(childId)
  const { schema, keyboard } = CHANNELS[channel]
  const { form, submit } = useZodForm<Address, Address>({
    schema,
    defaultValues: { [channel]: '' },
    async onSubmit(address) {
      await delivery.mutateAsync({ code, ...address })
      onClose()
      showToast({ message: t('children.send.sent', { to: address[channel] ?? '' }) })
    },
  })
  return (
    <Sheet title={t(`children.send.${channel}.title`)} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name={channel}
        label={t(`children.send.${channel}.label`)}
        hint={t(`children.send.${channel}.hint`)}
        {...keyboard}
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={t('children.send.submit')} onPress={submit} />
    </Sheet>
  )
}
